import type { SiteImportPreview } from '@/api/types';

import { buildPickup } from '../fakes/builders';

import { MANAGED_COMPANY } from './cargoData';
import { setOnline, test } from './fixtures';

const companies = [MANAGED_COMPANY];

const VALID_IMPORT: Partial<SiteImportPreview> = {
  createdCount: 128,
  updatedCount: 14,
  unchangedCount: 1203,
  sampleRows: [
    {
      orgId: '82345678900015',
      address: '8 rue des Forges, 77190 Dammarie-les-Lys',
      position: { latitude: 48.5172, longitude: 2.6401 },
      accessNote: 'Portail B, sonner deux fois',
    },
    {
      orgId: '83456789000027',
      address: '12 avenue des Tilleuls, 77000 Melun',
      position: null,
      accessNote: 'Quai 3',
    },
  ],
};

const INVALID_IMPORT: Partial<SiteImportPreview> = {
  importId: null,
  errorCount: 3,
  errors: [
    { code: 'SIRET_ROUNDED', rowNumber: 4, column: 'SIRET', value: '8,23457E+13' },
    { code: 'COORDINATE_INVALID', rowNumber: 17, column: 'LATITUDE', value: 'voir plan' },
    { code: 'ADDRESS_MISSING', rowNumber: 52, column: 'ADDRESS', value: null },
  ],
};

test('pickup log', async ({ page, launch, capture }) => {
  const signed = buildPickup({ pointName: 'Carrosserie Delaunay' });
  const pickups = [
    { ...signed, slips: signed.slips.map((slip) => ({ ...slip, quantityGrams: 1_240_000 })) },
    buildPickup({ status: 'REFUSED', driverName: 'Sacha Bernard' }),
    buildPickup({ status: 'PARTLY_SIGNED', pointName: 'Imprimerie des Trois Moulins' }),
    buildPickup({ status: 'DISCARDED' }),
  ];
  await launch({
    companies,
    initialUrl: '/pickup-log',
    prepare: (phone) => phone.evaluate(({ api }, value) => void (api.pickups = value), pickups),
  });
  await page.getByText(signed.pointName).click();
  await capture('pickup-log');
});

test('pickup log, empty', async ({ page, launch, capture, t }) => {
  await launch({ initialUrl: '/pickup-log' });
  await page.getByText(t.pickupLog.emptyTitle).waitFor();
  await capture('pickup-log-empty');
});

test('pickup log, offline', async ({ page, launch, capture, t }) => {
  await launch({ initialUrl: '/pickup-log', prepare: (phone) => setOnline(phone, false) });
  await page.getByText(t.pickupLog.loadFailed).waitFor();
  await capture('pickup-log-offline');
});

test('site import', async ({ page, launch, capture, t }) => {
  const phone = await launch({ companies, initialUrl: '/sites' });
  async function chooseFile(buttonLabel: string, preview: Partial<SiteImportPreview>) {
    await phone.evaluate(({ api, device }, overrides) => {
      device.documents.fileToPick = { name: 'sites.csv', sizeBytes: 1, content: new Blob(['x']) };
      api.importPreview = {
        ...api.importPreview,
        importId: 'import',
        errorCount: 0,
        errors: [],
        ...overrides,
      };
    }, preview);
    await page.getByText(buttonLabel).click();
  }
  await page.getByText(t.siteImport.introTitle).waitFor();
  await capture('sites');

  await chooseFile(t.siteImport.chooseFile, INVALID_IMPORT);
  await page.getByText(t.siteImport.errorHint).waitFor();
  await capture('sites-errors');

  await chooseFile(t.siteImport.chooseAnotherFile, VALID_IMPORT);
  await page.getByText(t.siteImport.previewHint).waitFor();
  await capture('sites-preview');

  await page.getByRole('button', { name: t.siteImport.confirm }).click();
  await page.getByText(t.siteImport.importedTitle).waitFor();
  await capture('sites-imported');
});

test('alert address', async ({ page, launch, capture, t }) => {
  await launch({ companies, initialUrl: '/alert-address' });
  await page.getByLabel(t.alertAddress.email).fill('exploitation@valmont.example');
  await page.getByText(t.common.save).click();
  await page.getByText(t.alertAddress.enabled('exploitation@valmont.example')).waitFor();
  await capture('alert-address');
});
