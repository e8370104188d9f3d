import { buildSlips, PRODUCER_CODE } from '../../../test/fakes/builders';
import { advanceTime } from '../../../test/support/appProcess';
import { startApp } from '../../../test/support/startApp';

const CORRECT_CODE = { code: PRODUCER_CODE, isSignedByEcoOrganisme: false };

async function signWithWrongCode() {
  const slips = buildSlips(2);
  const app = await startApp({ slips });
  const corrections = { [slips[0].id]: { quantityGrams: 1_250_000 } };
  return { app, slips, batchId: await app.sign(slips, { code: '9999', corrections }) };
}

async function signWithRefusal(failure) {
  const slips = buildSlips(2);
  const app = await startApp({ slips });
  app.api.refusals.set(slips[1].id, failure);
  const batchId = await app.sign(slips);
  app.api.refusals.clear();
  return { app, slips, batchId };
}

describe('a refused code', () => {
  it('returns the slips to To collect and forgets the code', async () => {
    const { app, slips } = await signWithWrongCode();
    expect(app.getSlip(slips[0])).toMatchObject({
      placement: 'toCollect',
      failure: 'PRODUCER_CODE_REFUSED',
      quantityGrams: 1_000_000,
    });
    expect(app.getStoredCodes()).toEqual([]);
  });

  it('keeps the loads on the load sheet, as they were signed', async () => {
    const { app } = await signWithWrongCode();
    expect(app.getView().onBoard.vehicle.refusedLoads).toMatchObject([
      { quantityGrams: 1_250_000, syncState: 'failed' },
      { quantityGrams: 1_000_000, syncState: 'failed' },
    ]);
  });

  it('takes a new code and keeps the quantities, the names and the time', async () => {
    const { app, batchId } = await signWithWrongCode();
    await advanceTime(60_000);
    const id = await app.actions.resubmitCode(batchId, CORRECT_CODE);
    await advanceTime();
    const [refused, replacement] = app.api.receivedBatches;
    expect(replacement).toEqual({ ...refused, id, replacesBatchId: batchId, producerCode: '1234' });
    expect(app.getBatches()).toMatchObject([{ id, status: 'sent' }]);
  });

  it('makes one replacement of a double tap', async () => {
    const { app, batchId } = await signWithWrongCode();
    const resubmit = () => app.actions.resubmitCode(batchId, CORRECT_CODE);
    const [firstId, secondId] = await Promise.all([resubmit(), resubmit()]);
    await advanceTime();
    expect(secondId).toBe(firstId);
    expect(app.api.receivedBatches).toHaveLength(2);
  });

  it('drops from the refusal a slip that is signed anew', async () => {
    const { app, slips } = await signWithWrongCode();
    await app.sign([slips[0]]);
    expect(app.getBatches()).toMatchObject([
      { status: 'codeRefused', slips: [{ slip: { id: slips[1].id } }] },
      { status: 'sent' },
    ]);
  });
});

describe('retryBatch', () => {
  it('sends only the refused slips, with the kept code, once the office has fixed the cause', async () => {
    const { app, slips, batchId } = await signWithRefusal('RECEIPT_MISSING');
    await app.actions.retryBatch(batchId);
    await advanceTime();
    expect(app.api.receivedBatches[1]).toMatchObject({
      replacesBatchId: batchId,
      slipIds: [slips[1].id],
      producerCode: PRODUCER_CODE,
    });
    expect(app.getStatuses()).toEqual(['sent', 'sent']);
    expect(app.getStoredCodes()).toEqual([]);
  });

  it("takes the current vehicle's plates after a plate refusal", async () => {
    const { app, slips, batchId } = await signWithRefusal('PLATE_INVALID');
    await app.actions.saveVehicle(['GH-456-IJ']);
    await app.actions.retryBatch(batchId);
    await advanceTime();
    expect(app.api.getSlip(slips[1].id).plates).toEqual(['GH-456-IJ']);
  });

  it('keeps the id of a batch that the server never recorded', async () => {
    const slips = buildSlips(1);
    const app = await startApp({ slips });
    app.api.failNext('sendBatch', 'READ_ONLY_ROLE');
    const batchId = await app.sign(slips);
    expect(app.getBatches()).toMatchObject([{ status: 'refused', failure: 'READ_ONLY_ROLE' }]);
    await app.actions.retryBatch(batchId);
    await advanceTime();
    expect(app.getBatches()).toMatchObject([{ id: batchId, status: 'sent' }]);
  });
});

describe('discardBatch', () => {
  it('removes the signature and its code, and reports it once online', async () => {
    const slips = buildSlips(1);
    const app = await startApp({ slips });
    await app.setOnline(false);
    const batchId = await app.sign(slips);
    await app.actions.discardBatch(batchId);
    expect(app.getStoredCodes()).toEqual([]);
    await app.restart();
    await app.setOnline(true);
    await app.refresh();
    expect(app.getSlip(slips[0])).toMatchObject({ placement: 'toCollect', syncState: 'synced' });
    expect(app.api.discardedBatches).toMatchObject([{ id: batchId }]);
    expect(app.api.receivedBatches).toEqual([]);
  });

  it('leaves the signed slips of a partly refused batch on board', async () => {
    const { app, slips, batchId } = await signWithRefusal('PLATFORM_REFUSED');
    await app.actions.discardBatch(batchId);
    expect(slips.map((slip) => app.getSlip(slip).placement)).toEqual(['onBoard', 'toCollect']);
  });

  it('has no effect while the batch is being sent', async () => {
    const slips = buildSlips(1);
    const app = await startApp({ slips });
    app.api.failNext('sendBatch', 'stall');
    await app.actions.discardBatch(await app.sign(slips));
    expect(app.getStatuses()).toEqual(['sending']);
  });
});

describe('dismissConflicts', () => {
  it('removes the notice and the load of a cancelled slip', async () => {
    const slips = buildSlips(1);
    const app = await startApp({ slips });
    app.api.removeSlip(slips[0].id);
    const batchId = await app.sign(slips);
    expect(app.getView().onBoard.vehicle.refusedLoads).toHaveLength(1);
    await app.actions.dismissConflicts(batchId);
    expect(app.getBatches()).toEqual([]);
    expect(app.getSlip(slips[0])).toBeUndefined();
  });
});
