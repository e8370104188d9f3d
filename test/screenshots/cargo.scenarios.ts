import { buildSlip } from '../fakes/builders';

import { GARAGE_SLIP, LONG_SLIP, ON_BOARD_SLIPS, OPEN_SLIPS, PLATES } from './cargoData';
import { seedPickupInPage, setOnline, test } from './fixtures';

const LOADED_TRUCK = { slips: [...ON_BOARD_SLIPS, ...OPEN_SLIPS, GARAGE_SLIP], plates: PLATES };

test('on board and drop-off', async ({ page, launch, capture, t }) => {
  await launch({ ...LOADED_TRUCK, initialUrl: '/on-board' });
  await page.getByText(t.sync.readyOffline).waitFor();
  await capture('on-board');

  await page.getByText(t.onBoard.dropOff).last().click();
  await page.getByText(t.dropOff.handoverTime).waitFor();
  await capture('drop-off');

  await page.getByRole('button', { name: t.dropOff.confirm(2) }).click();
  await page.getByText(t.onBoard.undoDropOff).scrollIntoViewIfNeeded();
  await capture('on-board-awaiting-reception');
});

test('on board, empty', async ({ page, launch, capture, t }) => {
  await launch({ initialUrl: '/on-board' });
  await page.getByText(t.onBoard.emptyTitle).waitFor();
  await capture('on-board-empty');
});

for (const [state, fault] of [
  ['loading', 'stall'],
  ['failed', 'PLATFORM_UNAVAILABLE'],
] as const) {
  test(`on board, first load ${state}`, async ({ page, launch, capture, t }) => {
    await launch({
      initialUrl: '/on-board',
      prepare: (phone) =>
        phone.evaluate(({ api, device }, routeFault) => {
          device.files.entries.clear();
          api.failNext('getRoute', routeFault, 10);
        }, fault),
    });
    await page.getByText(fault === 'stall' ? t.sync.refreshing : t.collect.unavailable).waitFor();
    await capture(`on-board-${state}`);
  });
}

test('on board, stale', async ({ page, launch, capture, t }) => {
  await launch({
    ...LOADED_TRUCK,
    initialUrl: '/on-board',
    async prepare(phone) {
      await setOnline(phone, false);
      await page.clock.setSystemTime(Date.now() + 5 * 60 * 60_000);
    },
  });
  await page.getByText(t.sync.stale).waitFor();
  await capture('on-board-stale');
});

test('offline with an unsent pickup', async ({ page, launch, capture, t }) => {
  await launch({
    slips: [GARAGE_SLIP],
    initialUrl: '/on-board',
    async prepare(phone) {
      await seedPickupInPage(phone, [GARAGE_SLIP]);
      await setOnline(phone, false);
    },
  });
  await page.getByText(t.sync.pendingCount(1)).waitFor();
  await capture('on-board-pending');

  await page.getByText(t.onBoard.showLoadSheet).click();
  await page.getByText(t.roadside.registrations.unsent).waitFor();
  await capture('load-sheet-unsent');

  await page.getByRole('button', { name: t.roadside.loadSheet.showCodes(1), exact: true }).click();
  await page.getByText(t.roadside.pdfOutdated).waitFor();
  await capture('roadside-unsent');
});

test('load sheet and roadside', async ({ page, launch, capture, t }) => {
  await launch({ ...LOADED_TRUCK, initialUrl: '/load-sheet' });
  await page.getByText(t.roadside.slipPosition(1, 3)).waitFor();
  await capture('load-sheet');

  await page
    .getByText(t.roadside.loadSheet.showCode, { exact: true })
    .first()
    .scrollIntoViewIfNeeded();
  await capture('load-sheet-slip');

  await page.getByRole('button', { name: t.roadside.loadSheet.showCodes(3) }).click();
  await page.getByText(t.roadside.openPdf).waitFor();
  await capture('roadside');

  await page.getByRole('radio', { name: t.roadside.codeKinds.inspectionLink }).click();
  await page.getByLabel(t.roadside.linkCodeLabel).waitFor();
  await capture('roadside-inspection-link');
});

test('roadside, missing PDF, in training', async ({ page, launch, capture, t }) => {
  const [slip] = ON_BOARD_SLIPS;
  await launch({
    env: 'sandbox',
    initialUrl: `/roadside/${slip.id}`,
    prepare: (phone) =>
      phone.evaluate(({ api }, addedSlip) => {
        api.setSlips([addedSlip], 'sandbox');
        api.failNext('getSlipPdf', 'stall');
      }, slip),
  });
  await page.getByText(t.roadside.pdfMissing).waitFor();
  await capture('roadside-pdf-missing');
});

test('slip detail', async ({ page, launch, capture, t }) => {
  await launch({ ...LOADED_TRUCK, initialUrl: `/slip/${ON_BOARD_SLIPS[0].id}` });
  await page.getByText(t.slipDetail.roadsideCheck).waitFor();
  await capture('slip-detail');

  await page.getByText(t.slipDetail.fields.acceptanceCertificate).scrollIntoViewIfNeeded();
  await capture('slip-detail-fields');
});

test('slip detail, blocked', async ({ page, launch, capture, t }) => {
  const slip = buildSlip({ blockers: ['RECEIPT_MISSING'] });
  await launch({ slips: [slip], initialUrl: `/slip/${slip.id}` });
  await page.getByText(t.errors.blockers.RECEIPT_MISSING.title).waitFor();
  await capture('slip-detail-blocked');
});

test('slip not found', async ({ page, launch, capture, t }) => {
  await launch({ initialUrl: '/slip/unknown' });
  await page.getByText(t.shell.slipNotFound.title).waitFor();
  await capture('slip-not-found');
});

test('long names and a 750-character ADR mention', async ({ page, launch, capture, t }) => {
  await launch({ slips: [LONG_SLIP], initialUrl: '/on-board' });
  await page.getByText(LONG_SLIP.destination.name).waitFor();
  await capture('on-board-long');

  await page.getByText(LONG_SLIP.wasteCode).click();
  await page.getByText(t.slipDetail.roadsideCheck).waitFor();
  await capture('slip-detail-long');
});
