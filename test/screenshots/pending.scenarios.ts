import { buildDestination } from '../fakes/builders';

import { GARAGE_SLIP, OPEN_SLIPS } from './cargoData';
import { seedPickupInPage, setOnline, test } from './fixtures';

const slips = [...OPEN_SLIPS, GARAGE_SLIP];

test('pending actions, empty', async ({ page, launch, capture, t }) => {
  await launch({ initialUrl: '/pending' });
  await page.getByText(t.pending.emptyTitle).waitFor();
  await capture('pending-empty');
});

test('pending actions, waiting', async ({ page, launch, capture, t }) => {
  await launch({
    slips,
    initialUrl: '/pending',
    async prepare(phone) {
      await seedPickupInPage(phone, [GARAGE_SLIP]);
      await seedPickupInPage(phone, [...OPEN_SLIPS]);
      await setOnline(phone, false);
    },
  });
  await page.getByText(t.pending.waitingHint).first().waitFor();
  await capture('pending-waiting');

  await page.getByText(t.pending.discard.label).first().click();
  await page.getByText(t.pending.discard.title).waitFor();
  await capture('pending-discard');
});

test('refused code', async ({ page, launch, capture, t }) => {
  await launch({
    slips,
    initialUrl: '/on-board',
    prepare: (phone) => seedPickupInPage(phone, [...OPEN_SLIPS], '9999'),
  });
  await page.getByText(t.pending.enterCode).waitFor();
  await capture('on-board-code-refused');

  await page.getByText(t.sync.failedCount(1)).click();
  await page.getByText(t.pending.title).waitFor();
  await capture('pending-code-refused');
});

test('conflict', async ({ page, launch, capture, t }) => {
  const change = {
    id: OPEN_SLIPS[1].id,
    destination: buildDestination({
      name: 'Incinérateur du Gâtinais',
      address: '3 route de Sens, 77140 Nemours',
    }),
  };
  await launch({
    slips,
    initialUrl: '/on-board',
    async prepare(phone) {
      await seedPickupInPage(phone, [...OPEN_SLIPS]);
      await phone.evaluate(
        ({ api }, { id, destination }) =>
          api.updateSlip(id, { destination, contentHash: 'changed' }),
        change,
      );
    },
  });
  await page.getByText(t.sync.showDetails).waitFor();
  await capture('on-board-conflict');

  await page.getByText(t.sync.showDetails).click();
  await page.getByText(t.pending.valueBefore, { exact: true }).waitFor();
  await capture('pending-conflict');
});
