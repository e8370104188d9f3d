import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildCompany, buildPoint, buildSlip, buildSlips } from '../fakes/builders';
import { pressButton } from '../support/interactions';
import { listStopNames } from '../support/pickupSteps';
import { renderApp, advanceAppTime } from '../support/renderApp';
import { expectTargetSizes } from '../support/targetSizes';

const points = [
  buildPoint({ name: 'Atelier', distanceKm: 15 }),
  buildPoint({ name: 'Zinguerie', distanceKm: 2 }),
  buildPoint({ name: 'Émaillerie', distanceKm: 8 }),
];
const route = { points, slips: points.map((point) => buildSlip({ point })) };

describe('order of the stops', () => {
  it('lists the nearest stop first', async () => {
    await renderApp(route);

    expect(listStopNames()).toEqual(['Zinguerie', 'Émaillerie', 'Atelier']);
    const distances = screen.getAllByText(/\d\skm$/).map((text) => text.props.children);
    expect(distances).toEqual(['2\u00a0km', '8\u00a0km', '15\u00a0km']);
  });

  it('sorts alphabetically and says why when location is denied', async () => {
    await renderApp({
      ...route,
      prepare: ({ device }) => void (device.location.isGranted = false),
    });

    expect(listStopNames()).toEqual(['Atelier', 'Émaillerie', 'Zinguerie']);
    expect(screen.getByText('Allow location to see the nearest stop first.')).toBeOnTheScreen();
  });

  it('lists the stops while the location request never returns', async () => {
    await renderApp({ ...route, prepare: ({ device }) => void (device.location.position = null) });

    expect(listStopNames()).toHaveLength(3);
  });

  describe('when the truck moves after the driver touched the list', () => {
    async function renderAndMove() {
      const app = await renderApp(route);
      fireEvent(screen.getByTestId('stop-list'), 'touchStart');
      app.device.location.position = { ...points[0]!.position!, accuracyMeters: 10 };
      await act(() => app.runtime.actions.refreshRoute());
      await advanceAppTime();
      return app;
    }

    it('keeps each card where it is', async () => {
      await renderAndMove();

      expect(screen.getByText('0 m')).toBeOnTheScreen();
      expect(listStopNames()).toEqual(['Zinguerie', 'Émaillerie', 'Atelier']);
    });

    it('sorts again when the driver comes back to the app', async () => {
      const app = await renderAndMove();

      act(() => app.device.lifecycle.emit(true));
      await advanceAppTime();

      expect(listStopNames()).toEqual(['Atelier', 'Émaillerie', 'Zinguerie']);
    });

    it('sorts again at the next refresh', async () => {
      await renderAndMove();

      await pressButton('Refresh the route');
      await advanceAppTime();

      expect(listStopNames()).toEqual(['Atelier', 'Émaillerie', 'Zinguerie']);
    });
  });
});

describe('a long route', () => {
  it('mounts only part of a long list', async () => {
    const slips = Array.from({ length: 200 }, (_, index) =>
      buildSlip({ point: buildPoint({ name: `Atelier ${index}` }) }),
    );

    await renderApp({ slips });

    expect(screen.getByText('200')).toBeOnTheScreen();
    expect(listStopNames().length).toBeLessThan(30);
  });
});

describe('totals', () => {
  it.each([
    ['en', '2 slips · 0.3 t'],
    ['fr', '2 bordereaux · 0,3 t'],
  ] as const)('adds 0.1 t and 0.2 t exactly in %s', async (language, expectedText) => {
    const slips = [buildSlip({ quantityGrams: 100_000 }), buildSlip({ quantityGrams: 200_000 })];

    await renderApp({ slips, language });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('search and filter', () => {
  const roundPoint = buildPoint({ name: 'Imprimerie' });
  const slips = [
    ...buildSlips(8, { point: roundPoint, roundLabel: 'T3' }),
    ...buildSlips(2, { point: roundPoint }),
    ...buildSlips(50, { point: buildPoint({ name: 'Fonderie' }) }),
  ];

  async function renderRound() {
    await renderApp({ slips });
    await pressButton('Search and filter');
    fireEvent.press(screen.getByRole('radio', { name: 'T3' }));
  }

  it('shows the 8 slips of a round among 60', async () => {
    await renderRound();

    expect(listStopNames()).toEqual(['Imprimerie']);
    expect(screen.getByText('8 slips · 8 t')).toBeOnTheScreen();
  });

  it('selects only the slips of that round at the stop', async () => {
    await renderRound();
    await pressButton('Open this stop');

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Select all' }));

    expect(screen.getByRole('button', { name: 'Sign selected (8)' })).toBeOnTheScreen();
    expect(screen.getByText('The filter hides 2 slips here.')).toBeOnTheScreen();
  });

  it('finds a stop by its name, ignoring accents', async () => {
    await renderApp(route);
    await pressButton('Search and filter');

    fireEvent.changeText(screen.getByLabelText('Search'), 'email');

    expect(listStopNames()).toEqual(['Émaillerie']);
  });

  it('offers to clear a search that matches nothing', async () => {
    await renderApp(route);
    await pressButton('Search and filter');
    fireEvent.changeText(screen.getByLabelText('Search'), 'Lyon');

    await pressButton('Clear the filter');

    expect(listStopNames()).toHaveLength(3);
  });

  it('has targets large enough for gloves', async () => {
    await renderRound();

    expectTargetSizes();
  });
});

describe('notices', () => {
  it('says where to fix a missing receipt', async () => {
    await renderApp({ slips: buildSlips(2, { blockers: ['RECEIPT_MISSING'] }) });

    expect(screen.getByText('Transport receipt missing (2 slips)')).toBeOnTheScreen();
    expect(screen.getByText(/company’s profile on Trackdéchets/)).toBeOnTheScreen();
  });

  it('tells a read-only member why they cannot sign', async () => {
    await renderApp({ ...route, companies: [buildCompany({ role: 'READER', canSign: false })] });

    expect(screen.getByText(/Ask the office for the Driver role/)).toBeOnTheScreen();
  });

  it('counts the slips of other families on an empty route', async () => {
    await renderApp({
      prepare: ({ api }) => void (api.otherFamilyCounts = [{ family: 'ASBESTOS', count: 2 }]),
    });

    expect(screen.getByText('Nothing to collect today')).toBeOnTheScreen();
    expect(screen.getByText('2 other slips to sign on Trackdéchets')).toBeOnTheScreen();
  });
});

describe('without stops', () => {
  it('refreshes an empty route with a button', async () => {
    const app = await renderApp();
    app.api.setSlips([buildSlip()]);

    await pressButton('Refresh');
    await advanceAppTime();

    expect(listStopNames()).toEqual(['Garage des Tilleuls']);
  });

  it('does not present a route that never loaded as empty', async () => {
    await renderApp({
      prepare: ({ api, device }) => {
        device.files.entries.clear();
        api.isOffline = true;
      },
    });

    expect(screen.getByText('The route is not on this phone yet')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing to collect today')).toBeNull();
  });
});
