import { buildSlip, buildSlips } from '../../../test/fakes/builders';
import { advanceTime } from '../../../test/support/appProcess';
import { startApp } from '../../../test/support/startApp';

function findRoutePath(app) {
  return [...app.device.files.entries.keys()].find((path) => path.endsWith('route.json'));
}

/** Makes the next route reply, computed now, arrive when the returned function is called. */
function delayNextRoute(api) {
  let deliver;
  const delivery = new Promise((resolve) => (deliver = resolve));
  const getRoute = api.getRoute.bind(api);
  jest.spyOn(api, 'getRoute').mockImplementationOnce(async (credentials) => {
    const snapshot = await getRoute(credentials, null);
    await delivery;
    return snapshot;
  });
  return deliver;
}

describe('the stored route', () => {
  it('opens offline at 3 MB, with the queue intact', async () => {
    const slips = buildSlips(30, { adrMention: 'x'.repeat(100_000) });
    const app = await startApp({ slips });
    await app.setOnline(false);
    await app.sign([slips[0]]);
    await app.restart();
    expect(app.device.files.entries.get(findRoutePath(app)).length).toBeGreaterThan(3_000_000);
    expect(app.getView().slipsById.size).toBe(30);
    expect(app.getStatuses()).toEqual(['waiting']);
  });

  it('is reported when damaged, and copied aside before a refresh replaces it', async () => {
    const app = await startApp({ slips: buildSlips(1) });
    app.device.files.entries.set(findRoutePath(app), '{"version":1,"da');
    await app.restart();
    expect(app.getProblems()).toEqual(['ROUTE_UNREADABLE']);
    expect([...app.device.files.entries.values()]).toContain('{"version":1,"da');
    expect(app.getView().slipsById.size).toBe(1);
  });

  it('is shown when it cannot be written, and written by a later refresh', async () => {
    const app = await startApp();
    app.api.setSlips(buildSlips(1));
    app.device.files.writeError = new Error('No space left on device');
    await app.refresh();
    expect(app.getView().slipsById.size).toBe(1);
    expect(app.getProblems()).toEqual(['WRITE_FAILED']);

    app.device.files.writeError = null;
    await app.refresh();
    await app.setOnline(false);
    await app.restart();
    expect(app.getView().slipsById.size).toBe(1);
  });

  it('stays, with the error and the offline state, when the server times out', async () => {
    const app = await startApp({ slips: buildSlips(1) });
    app.api.failNext('getRoute', 'timeout');
    await app.refresh();
    expect(app.getWorkspace().route.store.getState().error).toBe('TIMEOUT');
    expect(app.runtime.network.store.getState().isOnline).toBe(false);
    expect(app.getView().slipsById.size).toBe(1);
  });
});

describe('a refresh', () => {
  it('keeps the snapshot and updates its time when nothing changed', async () => {
    const app = await startApp({ slips: buildSlips(1) });
    const { route, localData } = app.getWorkspace();
    const { snapshot } = route.store.getState();
    await advanceTime(60_000);
    await app.refresh();
    expect(route.store.getState().snapshot).toBe(snapshot);
    expect(localData.store.getState().refreshedAt).toBe(new Date().toISOString());
  });

  it('does not undo a pickup that was answered after it was requested', async () => {
    const slip = buildSlip();
    const app = await startApp({ slips: [slip] });
    const deliverRoute = delayNextRoute(app.api);
    void app.actions.refreshRoute();
    await advanceTime();
    await app.sign([slip]);
    app.api.isOffline = true;
    deliverRoute();
    await advanceTime();
    await app.restart();
    expect(app.getSlip(slip)).toMatchObject({ placement: 'onBoard', syncState: 'synced' });
  });

  it('keeps an unanswered pickup on board when its slip leaves the route', async () => {
    const slip = buildSlip();
    const app = await startApp({ slips: [slip] });
    app.api.failNext('sendBatch', 'stall');
    await app.sign([slip]);
    app.api.removeSlip(slip.id);
    await app.refresh();
    expect(app.getSlip(slip)).toMatchObject({ placement: 'onBoard', syncState: 'pending' });
    expect(app.getWorkspace().pdfs.getPath(slip.id)).toContain(slip.readableId);
  });

  it('drops a sent slip once it is received, and keeps its point as done', async () => {
    const slip = buildSlip();
    const app = await startApp({ slips: [slip] });
    await app.sign([slip]);
    app.api.removeSlip(slip.id);
    await app.refresh();
    expect(app.getSlip(slip)).toBeUndefined();
    expect(app.getView().stops).toMatchObject([{ status: 'done', collectedGrams: 1_000_000 }]);
  });
});

describe('updates', () => {
  it("removes a colleague's pickup on a live event", async () => {
    const slip = buildSlip();
    const app = await startApp({ slips: [slip] });
    app.api.updateSlip(slip.id, { status: 'SENT', stage: 'ON_BOARD' });
    app.live.emitRouteChanged();
    await advanceTime();
    expect(app.getView().stops).toEqual([]);
  });

  it('makes one request for a burst of live events', async () => {
    const app = await startApp();
    const requestCount = app.api.getCallCount('getRoute');
    Array.from({ length: 10 }, () => app.live.emitRouteChanged());
    await advanceTime();
    expect(app.api.getCallCount('getRoute')).toBe(requestCount + 1);
  });

  it('polls when no live event arrives', async () => {
    const app = await startApp();
    app.api.setSlips(buildSlips(1));
    await advanceTime(5 * 60_000);
    expect(app.getView().slipsById.size).toBe(1);
  });
});
