import {
  buildOnBoardSlip,
  buildPoint,
  buildSlip,
  DEPOT_POSITION,
} from '../../../test/fakes/builders';
import { advanceTime } from '../../../test/support/appProcess';
import { startApp } from '../../../test/support/startApp';

async function startWithDropOff() {
  const slips = [buildOnBoardSlip(), buildOnBoardSlip()];
  const app = await startApp({ slips });
  await app.actions.dropOffSlips([slips[0].id, slips[1].id], new Date());
  return { app, slips };
}

async function startWithStop(pointOverrides = {}) {
  const point = buildPoint(pointOverrides);
  const slip = buildSlip({ point });
  const app = await startApp({ slips: [slip], points: [point] });
  return { app, point, slip, getStop: () => app.getView().stops[0] };
}

describe('drop-off', () => {
  it('survives a refresh and a restart while the platform still says SENT', async () => {
    const { app, slips } = await startWithDropOff();
    app.api.updateSlip(slips[0].id, { customId: 'edited' });
    await app.refresh();
    await app.restart();
    expect(slips.map((slip) => app.getSlip(slip).placement)).toEqual(['delivered', 'delivered']);
  });

  it('is undone for one slip', async () => {
    const { app, slips } = await startWithDropOff();
    await app.actions.undoDropOff([slips[0].id]);
    expect(slips.map((slip) => app.getSlip(slip).placement)).toEqual(['onBoard', 'delivered']);
  });

  it('ends when the facility receives the slips', async () => {
    const { app } = await startWithDropOff();
    app.api.setSlips([]);
    await app.refresh();
    expect(app.getWorkspace().localData.store.getState().dropOffs).toEqual([]);
  });

  it.each([[{ legIndex: 2 }], [{ status: 'RESENT' }]])(
    'does not apply to a later leg (%o)',
    async (nextLeg) => {
      const { app, slips } = await startWithDropOff();
      app.api.updateSlip(slips[0].id, nextLeg);
      await app.refresh();
      expect(app.getSlip(slips[0]).placement).toBe('onBoard');
    },
  );

  it('holds for a slip signed offline once its batch is sent', async () => {
    const { app, slip } = await startWithStop();
    await app.setOnline(false);
    await app.sign([slip]);
    await app.actions.dropOffSlips([slip.id], new Date());
    await app.setOnline(true);
    expect(app.getSlip(slip)).toMatchObject({ placement: 'delivered', syncState: 'synced' });
  });

  it('fails with no change when it cannot be written', async () => {
    const slip = buildOnBoardSlip();
    const app = await startApp({ slips: [slip] });
    app.device.storage.writeError = new Error('No space left on device');
    await expect(app.actions.dropOffSlips([slip.id], new Date())).rejects.toMatchObject({
      code: 'STORAGE_FAILED',
    });
    expect(app.getSlip(slip).placement).toBe('onBoard');
  });
});

describe('skip', () => {
  it('lasts until the next day', async () => {
    const { app, point, getStop } = await startWithStop();
    await app.actions.skipStop(point.id, 'SITE_CLOSED');
    expect(getStop()).toMatchObject({ status: 'skipped', skipReason: 'SITE_CLOSED' });
    jest.setSystemTime(Date.now() + 25 * 60 * 60_000);
    await app.setOnline(false);
    await app.refresh();
    expect(getStop().status).toBe('open');
  });

  it('is undone', async () => {
    const { app, point, getStop } = await startWithStop();
    await app.actions.skipStop(point.id, 'TRUCK_FULL');
    await app.actions.undoSkip(point.id);
    expect(getStop().status).toBe('open');
  });
});

describe('site edit', () => {
  it('shows at once offline, and is sent after a restart', async () => {
    const { app, point, getStop } = await startWithStop();
    await app.setOnline(false);
    await app.actions.editSite(point.id, { position: DEPOT_POSITION, accessNote: ' Gate B ' });
    await app.restart();
    expect(getStop()).toMatchObject({ accessNote: 'Gate B', siteSyncState: 'pending' });
    await app.setOnline(true);
    await app.refresh();
    expect(app.api.siteEdits).toMatchObject([{ position: DEPOT_POSITION, accessNote: 'Gate B' }]);
    expect(getStop()).toMatchObject({ accessNote: 'Gate B', siteSyncState: 'synced' });
  });

  it("gives way to a colleague's later edit", async () => {
    const { app, point, getStop } = await startWithStop();
    await app.actions.editSite(point.id, { position: null, accessNote: 'Gate B' });
    await advanceTime();
    app.api.siteEdits.push({ ...app.api.siteEdits[0], accessNote: 'Gate C' });
    await app.refresh();
    expect(getStop().accessNote).toBe('Gate C');
  });

  it('deletes the note when it is empty, and keeps the position', async () => {
    const { app, point, getStop } = await startWithStop({ accessNote: 'Gate B', distanceKm: 2 });
    await app.actions.editSite(point.id, { position: null, accessNote: '' });
    expect(getStop()).toMatchObject({ accessNote: null, position: point.position });
  });

  it('is kept and marked when the server refuses it', async () => {
    const { app, point, getStop } = await startWithStop();
    app.api.failNext('sendSiteEdit', 'READ_ONLY_ROLE');
    await app.actions.editSite(point.id, { position: null, accessNote: 'Gate B' });
    await advanceTime();
    expect(getStop()).toMatchObject({ accessNote: 'Gate B', siteSyncState: 'failed' });
  });
});
