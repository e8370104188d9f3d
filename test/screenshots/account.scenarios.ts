import { buildCompany } from '../fakes/builders';

import { GARAGE_SLIP, MANAGED_COMPANY, ON_BOARD_SLIPS, PLATES } from './cargoData';
import { seedPickupInPage, setOnline, test } from './fixtures';

test('welcome', async ({ page, launch, capture, t }) => {
  const phone = await launch({ session: 'fresh' });
  await page.getByText(t.welcome.signIn).waitFor();
  await capture('welcome');

  await page.getByRole('radio', { name: t.settings.environment.names.sandbox }).click();
  await page.getByText(t.settings.environment.hints.sandbox).waitFor();
  await capture('welcome-training');

  await phone.evaluate(({ device }) => void (device.authBrowser.decision = 'deny'));
  await page.getByText(t.welcome.signIn).click();
  await page.getByText(t.welcome.signInFailures.refused.title).waitFor();
  await capture('welcome-refused');
});

test('session expired', async ({ page, launch, capture, t }) => {
  await launch({
    slips: [...ON_BOARD_SLIPS],
    prepare: (phone) => phone.evaluate(({ api }) => api.revokeSessions()),
  });
  await page.getByText(t.welcome.expired.title).waitFor();
  await capture('welcome-session-expired');
});

test('company picker', async ({ page, launch, capture, t }) => {
  const companies = [
    buildCompany(),
    buildCompany({
      orgId: '81234567800020',
      name: 'Transports Valmont – Agence de Fontainebleau et du Gâtinais',
      role: 'READER',
      canSign: false,
    }),
    buildCompany({
      orgId: '79876543200018',
      name: 'Bennes du Loing',
      isDormant: true,
      address: '2 chemin du Halage, 77140 Nemours',
    }),
  ];
  await launch({ session: 'fresh', companies });
  await page.getByText(t.welcome.signIn).click();
  await page.getByText('Bennes du Loing').waitFor();
  await capture('companies');
});

test('no company', async ({ page, launch, capture, t }) => {
  await launch({ companies: [] });
  await page.getByText(t.companies.emptyTitle).waitFor();
  await capture('companies-empty');
});

test('companies, loading', async ({ page, launch, capture, t }) => {
  await launch({
    companies: [],
    prepare: (phone) => phone.evaluate(({ api }) => api.failNext('getCompanies', 'stall')),
  });
  await page.getByText(t.companies.title).waitFor();
  await capture('companies-loading');
});

test('companies, offline', async ({ page, launch, capture, t }) => {
  await launch({ companies: [], prepare: (phone) => setOnline(phone, false) });
  await page.getByText(t.companies.loadFailed).waitFor();
  await capture('companies-offline');
});

test('settings', async ({ page, launch, capture, t }) => {
  await launch({ initialUrl: '/settings', companies: [MANAGED_COMPANY], plates: PLATES });
  await page.getByText(t.pickupLog.title).waitFor();
  await capture('settings');

  await page.getByText(t.vehicle.title, { exact: true }).click();
  await page.getByLabel(t.vehicle.truckPlate).waitFor();
  await capture('vehicle');
});

test('sign-out with an unsent pickup', async ({ page, launch, capture, t }) => {
  await launch({
    initialUrl: '/settings',
    slips: [GARAGE_SLIP],
    async prepare(phone) {
      await seedPickupInPage(phone, [GARAGE_SLIP]);
      await setOnline(phone, false);
    },
  });
  await page.getByText(t.settings.signOut.label).scrollIntoViewIfNeeded();
  await capture('settings-environment-blocked');

  await page.getByText(t.settings.signOut.label).click();
  await page.getByText(t.settings.signOut.confirm).waitFor();
  await capture('settings-sign-out');

  await page.getByRole('button', { name: t.settings.signOut.confirm }).click();
  await page.getByText(t.welcome.offline).waitFor();
  await capture('welcome-offline-unsent');
});

test('not found', async ({ page, launch, capture, t }) => {
  await launch({ initialUrl: '/unknown' });
  await page.getByText(t.shell.notFound.title).waitFor();
  await capture('not-found');
});

test('crash', async ({ page, launch, capture, t }) => {
  const slip = { ...ON_BOARD_SLIPS[0], createdAt: 'not a date' };
  await launch({ initialUrl: `/slip/${slip.id}`, slips: [slip] });
  await page.getByText(t.shell.crash.title).waitFor();
  await capture('crash');
});
