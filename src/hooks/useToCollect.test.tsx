import { act, renderHook } from '@testing-library/react-native';

import { RuntimeContext } from '@/contexts/RuntimeContext';

import { buildPoint, buildSlip } from '../../test/fakes/builders';
import { advanceTime } from '../../test/support/appProcess';
import { startApp } from '../../test/support/startApp';

import { useToCollect } from './useToCollect';

const NEAR_POINT = buildPoint({ name: 'Zinguerie', distanceKm: 2 });
const FAR_POINT = buildPoint({ name: 'Atelier', distanceKm: 15 });

async function renderToCollect(prepare = () => {}) {
  const points = [NEAR_POINT, FAR_POINT];
  const app = await startApp({
    points,
    slips: points.map((point) => buildSlip({ point })),
    prepare,
  });
  const { result, rerender } = renderHook(
    (isOrderFrozen) => useToCollect({ search: '', label: null, isOrderFrozen }),
    {
      initialProps: false,
      wrapper: ({ children }) => <RuntimeContext value={app.runtime}>{children}</RuntimeContext>,
    },
  );
  await act(() => advanceTime());
  return { app, rerender, getNames: () => result.current.openStops.map(({ name }) => name) };
}

describe('useToCollect', () => {
  it('lists the stops by name while the location request never returns', async () => {
    const { getNames } = await renderToCollect(({ device }) => (device.location.position = null));
    expect(getNames()).toEqual(['Atelier', 'Zinguerie']);
  });

  it('holds the order while it is frozen, then follows the new position', async () => {
    const { app, rerender, getNames } = await renderToCollect();
    rerender(true);
    app.device.location.position = { ...FAR_POINT.position, accuracyMeters: 10 };
    await act(() => app.refresh());
    expect(getNames()).toEqual(['Zinguerie', 'Atelier']);
    rerender(false);
    expect(getNames()).toEqual(['Atelier', 'Zinguerie']);
  });
});
