import { screen } from 'expo-router/testing-library';

import { buildDestination, buildSlip, buildSlips } from '../fakes/builders';
import { disconnect, openTab, pressAndSettle, renderUnsentPickup } from '../support/cargoSteps';
import { renderApp, advanceAppTime } from '../support/renderApp';

const EMPTY_QUEUE = 'Nothing waiting to be sent';

describe('sync bar', () => {
  it('says that the phone is ready offline once every PDF is stored', async () => {
    await renderApp({ slips: buildSlips(2), initialUrl: '/on-board' });

    expect(screen.getByText('Ready offline')).toBeOnTheScreen();
    expect(screen.getByText('Updated just now')).toBeOnTheScreen();
  });

  it('counts the PDFs while they download', async () => {
    const slips = buildSlips(2);
    await renderApp({
      slips,
      initialUrl: '/on-board',
      prepare({ api }) {
        api.setSlips([...slips, buildSlip()]);
        api.failNext('getSlipPdf', 'stall');
      },
    });

    expect(screen.getByText('PDFs: 2 of 3')).toBeOnTheScreen();
  });

  it('shows the offline badge and flags an old route', async () => {
    await renderApp({ initialUrl: '/on-board', prepare: disconnect });

    await advanceAppTime(5 * 60 * 60_000);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Route out of date')).toBeOnTheScreen();
  });

  it('says why a refresh failed', async () => {
    const app = await renderApp({ initialUrl: '/on-board' });
    app.api.failNext('getRoute', 'NOT_A_MEMBER', 10);

    await pressAndSettle('Refresh the route');

    expect(await screen.findByText(/no longer a member of this company/)).toBeOnTheScreen();
  });

  it('opens the pending actions in one tap', async () => {
    await renderUnsentPickup(buildSlips(2), { initialUrl: '/on-board' });

    await pressAndSettle(/1\spending/);

    expect(screen).toHavePathname('/pending');
  });
});

describe('alerts', () => {
  async function renderRefusedCode() {
    const app = await renderUnsentPickup(buildSlips(2), { code: '9999' });
    await app.setOnline(true);
    return app;
  }

  it('shows a refused code on both tabs, after a restart too', async () => {
    const app = await renderRefusedCode();
    await app.restart();
    expect(screen.getByRole('alert', { name: /Producer code refused/ })).toBeOnTheScreen();

    await openTab('On board');

    expect(screen.getByRole('alert', { name: /Producer code refused/ })).toBeOnTheScreen();
  });

  it('calls the producer', async () => {
    const app = await renderRefusedCode();

    await pressAndSettle('Call the producer');

    expect(app.device.externalApps.calledNumbers).toEqual(['01 99 00 20 20']);
  });

  it('says that the route is not stored when its file is missing, however old it was', async () => {
    await renderApp({
      slips: buildSlips(1),
      prepare(phone) {
        phone.device.files.entries.clear();
        jest.setSystemTime(Date.now() + 24 * 60 * 60_000);
        disconnect(phone);
      },
    });

    expect(screen.getByText('Route not stored')).toBeOnTheScreen();
    expect(screen.queryByText(/^Updated/)).toBeNull();
  });

  it('reports a stored route that cannot be read', async () => {
    await renderApp({
      initialUrl: '/on-board',
      prepare(phone) {
        const { entries } = phone.device.files;
        for (const path of entries.keys()) entries.set(path, '{');
        disconnect(phone);
      },
    });

    expect(screen.getByText(/The stored route could not be read/)).toBeOnTheScreen();
    expect(screen.queryByText('Nothing on board')).toBeNull();
  });
});

describe('conflicts', () => {
  it('names the one slip of 6 that was cancelled offline, and signs the other 5', async () => {
    const slips = buildSlips(6);
    const app = await renderUnsentPickup(slips, { initialUrl: '/on-board' });
    app.api.removeSlip(slips[3]!.id);

    await app.setOnline(true);

    const alert = screen.getByRole('alert', { name: /Slip cancelled/ });
    expect(alert).toHaveTextContent(new RegExp(slips[3]!.readableId));
    expect(screen.getByText('5 slips · 5 t')).toBeOnTheScreen();
  });

  async function renderChangedDestination() {
    const slip = buildSlip();
    const app = await renderUnsentPickup([slip], { initialUrl: '/on-board' });
    const destination = buildDestination({ name: 'Incinérateur du Gâtinais' });
    app.api.updateSlip(slip.id, { destination, contentHash: 'changed' });
    await app.setOnline(true);
    await pressAndSettle('See what to do');
    return { app, slip };
  }

  it('shows the old and new destination of a slip that is left unsigned', async () => {
    const { app, slip } = await renderChangedDestination();

    expect(app.api.getSlip(slip.id)?.status).toBe('SEALED');
    expect(screen.getByText(/^Centre de traitement de la Brie/)).toBeOnTheScreen();
    expect(screen.getByText(/^Incinérateur du Gâtinais/)).toBeOnTheScreen();
  });

  it('leads to the stop, to sign again', async () => {
    const { slip } = await renderChangedDestination();

    await pressAndSettle('Sign again');

    expect(screen).toHavePathname(`/point/${slip.pointId}`);
  });

  it('leaves the list once the driver has read it', async () => {
    await renderChangedDestination();

    await pressAndSettle('Understood');

    expect(screen.getByText(EMPTY_QUEUE)).toBeOnTheScreen();
  });
});

describe('Pending actions', () => {
  const slip = buildSlip();

  function renderPending() {
    return renderUnsentPickup([slip], { initialUrl: '/pending' });
  }

  it('shows a waiting pickup with its slips and its age', async () => {
    await renderPending();

    await advanceAppTime(10.5 * 60_000);

    expect(screen.getByText(slip.readableId)).toBeOnTheScreen();
    expect(screen.getByText(/\(10 min ago\)/)).toBeOnTheScreen();
    expect(screen.getByText(/sent by itself as soon as there is network/)).toBeOnTheScreen();
  });

  it('sends a refused pickup again once its cause is fixed', async () => {
    const app = await renderPending();
    app.api.refusals.set(slip.id, 'RECEIPT_MISSING');
    await app.setOnline(true);
    expect(screen.getByText('Transport receipt missing')).toBeOnTheScreen();
    app.api.refusals.clear();

    await pressAndSettle('Try again');

    expect(app.api.getSlip(slip.id)?.status).toBe('SENT');
    expect(screen.getByText(EMPTY_QUEUE)).toBeOnTheScreen();
  });

  it('quotes the platform on an unknown refusal', async () => {
    const app = await renderPending();
    app.api.refusals.set(slip.id, 'PLATFORM_REFUSED');

    await app.setOnline(true);

    expect(screen.getByText(/Refus de la plateforme/)).toBeOnTheScreen();
  });

  it('says what a discard loses, and keeps the pickup on cancel', async () => {
    const app = await renderPending();
    await pressAndSettle('Discard');
    expect(screen.getByText(/Garage des Tilleuls for 1 slip will be erased/)).toBeOnTheScreen();

    await pressAndSettle('Keep it');
    await app.setOnline(true);

    expect(app.api.getSlip(slip.id)?.status).toBe('SENT');
  });

  it('never sends a discarded pickup', async () => {
    const app = await renderPending();

    await pressAndSettle('Discard');
    await pressAndSettle('Discard the pickup');
    await app.setOnline(true);

    expect(screen.getByText(EMPTY_QUEUE)).toBeOnTheScreen();
    expect(app.api.receivedBatches).toEqual([]);
  });
});
