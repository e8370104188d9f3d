import { AppError } from '@/services/errors';

import { buildPoint, buildSlip, buildSlips, PRODUCER_CODE } from '../../../test/fakes/builders';
import { advanceTime } from '../../../test/support/appProcess';
import { startApp } from '../../../test/support/startApp';

const TOTAL_BACKOFF_MS = 5_000 + 30_000 + 120_000 + 120_000;

async function startWithSlips(count) {
  const slips = buildSlips(count);
  return { slips, app: await startApp({ slips }) };
}

describe('sending', () => {
  it('signs every slip of a batch in one request and forgets the code', async () => {
    const { app, slips } = await startWithSlips(6);
    await app.sign(slips);
    expect(slips.map(({ id }) => app.api.getSlip(id).status)).toEqual(Array(6).fill('SENT'));
    expect(app.api.getCallCount('sendBatch')).toBe(1);
    expect(app.getStoredCodes()).toEqual([]);
  });

  it('sends offline pickups in creation order, each with its own signer, code and quantity', async () => {
    const first = buildSlip({ point: buildPoint({ name: 'Zinguerie' }) });
    const second = buildSlip({ point: buildPoint({ name: 'Atelier' }) });
    const app = await startApp({ slips: [first, second] });
    app.api.producerCodes.set(second.codeHolder.orgId, '5678');
    await app.setOnline(false);
    await app.sign([first], {
      signerName: 'Alex',
      corrections: { [first.id]: { quantityGrams: 25_000 } },
    });
    await app.sign([second], { signerName: 'Dominique', code: '5678' });
    await app.setOnline(true);
    expect(app.api.receivedBatches).toMatchObject([
      { producerSignerName: 'Alex', producerCode: '1234', quantities: { [first.id]: '0.025' } },
      { producerSignerName: 'Dominique', producerCode: '5678' },
    ]);
    expect(app.api.getSlip(second.id).quantityGrams).toBe(1_000_000);
    expect(app.getStatuses()).toEqual(['sent', 'sent']);
  });

  it('registers the time of the signature, not of the upload', async () => {
    const { app, slips } = await startWithSlips(1);
    await app.setOnline(false);
    const signedAt = new Date().toISOString();
    await app.sign(slips);
    jest.setSystemTime(Date.now() + 3.5 * 60 * 60_000);
    await app.setOnline(true);
    expect(app.api.getSlip(slips[0].id).takenOverAt).toBe(signedAt);
  });

  it("corrects a wrong phone clock by the server's last reply, after a restart too", async () => {
    const { app, slips } = await startWithSlips(1);
    app.api.emitClockOffset(3_600_000);
    await app.setOnline(false);
    await app.restart();
    await app.sign(slips);
    expect(Date.parse(app.getBatches()[0].signedAt)).toBe(Date.now() + 3_600_000);
  });

  it('sends on return to the foreground although the phone reports no network', async () => {
    const { app, slips } = await startWithSlips(1);
    await app.setOnline(false);
    await app.sign(slips);
    app.api.isOffline = false;
    app.device.lifecycle.emit(true);
    await advanceTime();
    expect(app.getStatuses()).toEqual(['sent']);
    expect(app.runtime.network.store.getState().isOnline).toBe(true);
  });

  it('sends with no event at all when the server answers again', async () => {
    const { app, slips } = await startWithSlips(1);
    await app.setOnline(false);
    await app.sign(slips);
    app.api.isOffline = false;
    await advanceTime(30_000);
    expect(app.getStatuses()).toEqual(['sent']);
  });

  it('resends the same batch after a kill in the middle of a request', async () => {
    const { app, slips } = await startWithSlips(2);
    app.api.failNext('sendBatch', 'stall');
    const batchId = await app.sign(slips);
    expect(app.getStatuses()).toEqual(['sending']);
    await app.restart();
    expect(app.api.receivedBatches).toMatchObject([{ id: batchId, producerCode: PRODUCER_CODE }]);
  });

  it('signs once when the reply is lost', async () => {
    const { app, slips } = await startWithSlips(1);
    app.api.failNext('sendBatch', 'lostReply');
    await app.sign(slips);
    await advanceTime(5_000);
    expect(app.getStatuses()).toEqual(['sent']);
    expect(app.api.registers.prod.signedSlipIds).toEqual([slips[0].id]);
  });

  it('waits while secure storage is locked, with no attempt used and no sign-out', async () => {
    const { app, slips } = await startWithSlips(1);
    await app.setOnline(false);
    await app.sign(slips);
    app.device.secureStorage.readError = new Error('User interaction is not allowed');
    await app.setOnline(true);
    await app.restart();
    await advanceTime(TOTAL_BACKOFF_MS);
    expect(app.getSession().status).toBe('ready');
    expect(app.getQueue().batches).toMatchObject([{ state: 'queued', attemptCount: 0 }]);

    app.device.secureStorage.readError = null;
    await advanceTime(30_000);
    expect(app.getStatuses()).toEqual(['sent']);
  });
});

describe('retries', () => {
  it('waits 5 s, 30 s, 2 min and 2 min, then gives up', async () => {
    const { app, slips } = await startWithSlips(1);
    app.api.failNext('sendBatch', 'PLATFORM_UNAVAILABLE', 9);
    await app.sign(slips);
    for (const [index, delayMs] of [5_000, 30_000, 120_000, 120_000].entries()) {
      await advanceTime(delayMs - 1);
      expect(app.api.getCallCount('sendBatch')).toBe(index + 1);
      await advanceTime(1);
    }
    await advanceTime(TOTAL_BACKOFF_MS);
    expect(app.api.getCallCount('sendBatch')).toBe(5);
    expect(app.getStatuses()).toEqual(['exhausted']);
  });

  it('keeps an exhausted batch on board with its code, and sends it at the next foreground', async () => {
    const { app, slips } = await startWithSlips(1);
    app.api.failNext('sendBatch', 'INTERNAL_ERROR', 5);
    await app.sign(slips);
    await advanceTime(TOTAL_BACKOFF_MS);
    expect(app.getSlip(slips[0])).toMatchObject({ placement: 'onBoard', syncState: 'failed' });
    app.device.lifecycle.emit(true);
    await advanceTime();
    expect(app.getStatuses()).toEqual(['sent']);
  });

  it('sends an exhausted batch when a refresh shows that the server is back', async () => {
    const { app, slips } = await startWithSlips(1);
    app.api.isOffline = true;
    await app.sign(slips);
    await advanceTime(TOTAL_BACKOFF_MS);
    expect(app.getStatuses()).toEqual(['exhausted']);
    app.api.isOffline = false;
    await advanceTime(5 * 60_000);
    expect(app.getStatuses()).toEqual(['sent']);
  });

  it('uses no attempt while offline', async () => {
    const { app, slips } = await startWithSlips(1);
    await app.setOnline(false);
    await app.sign(slips);
    await advanceTime(2 * TOTAL_BACKOFF_MS);
    expect(app.getQueue().batches).toMatchObject([{ state: 'queued', attemptCount: 0 }]);
  });

  it('waits for Retry-After when it is longer than the backoff', async () => {
    const { app, slips } = await startWithSlips(1);
    const error = new AppError('RATE_LIMITED', 'Too many', { status: 429, retryAfterMs: 20_000 });
    app.api.failNext('sendBatch', error);
    await app.sign(slips);
    await advanceTime(19_999);
    expect(app.getStatuses()).toEqual(['waiting']);
    await advanceTime(1);
    expect(app.getStatuses()).toEqual(['sent']);
  });

  it('treats a lock-out as a delay, not as a wrong code', async () => {
    const { app, slips } = await startWithSlips(1);
    app.api.refusals.set(slips[0].id, 'CODE_LOCKED_OUT');
    await app.sign(slips);
    expect(app.getBatches()).toMatchObject([{ status: 'waiting', failure: 'CODE_LOCKED_OUT' }]);
    app.api.refusals.clear();
    await advanceTime(10_000);
    expect(app.getStatuses()).toEqual(['sent']);
  });

  it('shows the signed slips of a partly retryable batch as synced', async () => {
    const { app, slips } = await startWithSlips(2);
    app.api.refusals.set(slips[1].id, 'SLIP_BUSY');
    await app.sign(slips);
    expect(slips.map((slip) => app.getSlip(slip).syncState)).toEqual(['synced', 'pending']);
  });

  it('does not let a refused batch block a later one', async () => {
    const { app, slips } = await startWithSlips(2);
    await app.setOnline(false);
    await app.sign([slips[0]], { code: '9999' });
    await app.sign([slips[1]]);
    await app.setOnline(true);
    expect(app.getStatuses()).toEqual(['codeRefused', 'sent']);
  });
});

describe('conflicts', () => {
  it('signs the other slips when one was cancelled offline, and names it', async () => {
    const { app, slips } = await startWithSlips(6);
    await app.setOnline(false);
    await app.sign(slips);
    app.api.removeSlip(slips[3].id);
    await app.setOnline(true);
    const [batch] = app.getBatches();
    expect(batch.status).toBe('conflict');
    expect(batch.slips.filter(({ state }) => state !== 'signed')).toMatchObject([
      { slip: { id: slips[3].id }, state: 'conflict', failure: 'SLIP_CANCELED' },
    ]);
    expect(app.getView().onBoard.vehicle.slipCount).toBe(5);
  });

  it("reports a changed destination, and not the driver's own correction", async () => {
    const { app, slips } = await startWithSlips(1);
    const [{ id, destination }] = slips;
    await app.setOnline(false);
    await app.sign(slips, { corrections: { [id]: { quantityGrams: 1_200_000 } } });
    app.api.updateSlip(id, { destination: { ...destination, name: 'Ailleurs' }, contentHash: 'x' });
    await app.setOnline(true);
    expect(app.api.getSlip(id).status).toBe('SEALED');
    expect(app.getBatches()[0].slips[0].change).toMatchObject({
      fields: ['destination'],
      after: { destination: { name: 'Ailleurs' } },
    });
  });

  it('reports the correction when the producer signed another quantity elsewhere', async () => {
    const { app, slips } = await startWithSlips(1);
    const [{ id }] = slips;
    await app.setOnline(false);
    await app.sign(slips, { corrections: { [id]: { quantityGrams: 1_200_000 } } });
    app.api.updateSlip(id, { isLoadEditable: false, codeHolder: null, contentHash: 'x' });
    await app.setOnline(true);
    expect(app.getBatches()[0].slips[0].change).toMatchObject({
      fields: ['quantity'],
      before: { quantityGrams: 1_200_000 },
      after: { quantityGrams: 1_000_000 },
    });
  });
});
