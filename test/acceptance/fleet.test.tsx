import { fireEvent, screen } from 'expo-router/testing-library';

import type { Pickup } from '@/api/types';

import { buildCompany, buildPickup } from '../fakes/builders';
import { disconnect, pressAndSettle } from '../support/cargoSteps';
import { renderApp } from '../support/renderApp';

const companies = [buildCompany({ role: 'ADMIN', isManager: true })];

describe('a driver', () => {
  it('has no fleet section in Settings', async () => {
    await renderApp({ initialUrl: '/settings' });

    expect(screen.getByText('Pickup log')).toBeOnTheScreen();
    expect(screen.queryByText('Sites')).toBeNull();
  });

  it('cannot open a manager’s screen by a link', async () => {
    await renderApp({ initialUrl: '/sites' });

    expect(screen).toHavePathname('/');
  });
});

describe('pickup log', () => {
  function renderLog(pickups: Pickup[]) {
    return renderApp({
      initialUrl: '/pickup-log',
      prepare: ({ api }) => void (api.pickups = pickups),
    });
  }

  it('includes refused and discarded pickups', async () => {
    await renderLog([buildPickup({ status: 'REFUSED' }), buildPickup({ status: 'DISCARDED' })]);

    expect(await screen.findByText('Refused')).toBeOnTheScreen();
    expect(screen.getByText('Discarded')).toBeOnTheScreen();
  });

  it('shows the signer and the quantity before its correction', async () => {
    const pickup = buildPickup();
    await renderLog([{ ...pickup, slips: [{ ...pickup.slips[0]!, quantityGrams: 1_250_000 }] }]);

    await pressAndSettle(/Garage des Tilleuls/);

    expect(screen.getByText('Alex Roux')).toBeOnTheScreen();
    expect(screen.getByText('Corrected from 1 t')).toBeOnTheScreen();
  });

  it('loads older pickups on request', async () => {
    const app = await renderLog(Array.from({ length: 21 }, () => buildPickup()));

    await pressAndSettle('Show older pickups');

    expect(app.api.getCallCount('getPickups')).toBe(2);
    expect(screen.queryByText('Show older pickups')).toBeNull();
  });

  it('exports a CSV file', async () => {
    const app = await renderLog([buildPickup()]);

    await pressAndSettle('Export as CSV');

    expect(app.device.documents.sharedPaths).toEqual([expect.stringMatching(/pickups.*\.csv$/)]);
  });

  it('says that it needs a connection', async () => {
    await renderApp({ initialUrl: '/pickup-log', prepare: disconnect });

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });
});

describe('sites', () => {
  async function renderSites(sizeBytes = 100) {
    const app = await renderApp({ companies, initialUrl: '/settings' });
    app.device.documents.fileToPick = { name: 'sites.csv', sizeBytes, content: new Blob(['a']) };
    await pressAndSettle(/^Sites/);
    return app;
  }

  it('imports only after the preview is confirmed', async () => {
    const app = await renderSites();
    await pressAndSettle('Choose a CSV file');
    expect(await screen.findByText('Nothing changes until you confirm.')).toBeOnTheScreen();
    expect(app.api.getCallCount('confirmSiteImport')).toBe(0);

    await pressAndSettle('Import these sites');

    expect(await screen.findByText('Sites imported')).toBeOnTheScreen();
  });

  it('names the row, column and value of each error, and offers no import', async () => {
    const app = await renderSites();
    app.api.importPreview = {
      ...app.api.importPreview,
      importId: null,
      errorCount: 3,
      errors: [{ code: 'SIRET_ROUNDED', rowNumber: 4, column: 'SIRET', value: '8,23E+13' }],
    };

    await pressAndSettle('Choose a CSV file');

    for (const text of ['Row 4', 'SIRET', '8,23E+13', /rounded this SIRET/, 'And 2 more errors.']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByText('Import these sites')).toBeNull();
  });

  it('names the size limit', async () => {
    await renderSites(6_000_000);

    await pressAndSettle('Choose a CSV file');

    expect(await screen.findByText(/This file is over 5 MB/)).toBeOnTheScreen();
  });

  it('exports a CSV file', async () => {
    const app = await renderSites();

    await pressAndSettle('Export the sites');

    expect(app.device.documents.sharedPaths).toEqual([expect.stringMatching(/sites.*\.csv$/)]);
  });
});

describe('alert address', () => {
  async function typeAddress(text: string) {
    const app = await renderApp({
      companies,
      initialUrl: '/alert-address',
      prepare: ({ api }) => void (api.alertSettings = { email: 'old@valmont.example' }),
    });
    fireEvent.changeText(await screen.findByLabelText('Email address'), text);
    return app;
  }

  it.each([
    [' office@valmont.example ', 'office@valmont.example', 'Alerts go to office@valmont.example.'],
    ['', null, 'Alerts are off.'],
  ])('saves "%s" as %s', async (text, email, confirmation) => {
    const app = await typeAddress(text);

    await pressAndSettle('Save');

    expect(app.api.alertSettings).toEqual({ email });
    expect(await screen.findByText(confirmation)).toBeOnTheScreen();
  });

  it('refuses an invalid address', async () => {
    const app = await typeAddress('office@');

    await pressAndSettle('Save');

    expect(screen.getByText('Enter a valid email address.')).toBeOnTheScreen();
    expect(app.api.getCallCount('saveAlertSettings')).toBe(0);
  });

  it('keeps the typed address when the save fails', async () => {
    const app = await typeAddress('office@valmont.example');
    await app.setOnline(false);

    await pressAndSettle('Save');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('office@valmont.example')).toBeOnTheScreen();
  });
});
