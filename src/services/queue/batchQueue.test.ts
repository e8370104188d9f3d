import { createRuntime } from '@/services/runtime';

import { buildSlips, PRODUCER_CODE } from '../../../test/fakes/builders';
import { advanceTime } from '../../../test/support/appProcess';
import { startApp } from '../../../test/support/startApp';

import { countOtherUsersBatches } from './batchStorage';

async function startOffline(slipCount) {
  const slips = buildSlips(slipCount);
  const app = await startApp({ slips });
  await app.setOnline(false);
  return { app, slips };
}

function listBatchKeys(app) {
  return [...app.device.storage.entries.keys()].filter((key) => key.startsWith('batch/'));
}

describe('adding a batch', () => {
  it('makes one batch of a double tap', async () => {
    const { app, slips } = await startOffline(1);
    app.fillDraft(slips);
    const [firstId, secondId] = await Promise.all([app.submitDraft(), app.submitDraft()]);
    expect(secondId).toBe(firstId);
    expect(await app.submitDraft()).toBe(firstId);
    expect(app.getBatches()).toHaveLength(1);
  });

  it('adds to the stored batches after a cold start', async () => {
    const { app, slips } = await startOffline(3);
    const storedIds = [await app.sign([slips[0]]), await app.sign([slips[1]])];
    await app.restart();
    const thirdId = await app.sign([slips[2]]);
    await app.restart();
    expect(app.getBatches().map(({ id }) => id)).toEqual([...storedIds, thirdId]);
  });

  it.each(['storage', 'secureStorage'])(
    'fails, and keeps the input, when %s cannot be written',
    async (storageName) => {
      const { app, slips } = await startOffline(1);
      app.fillDraft(slips);
      app.device[storageName].writeError = new Error('No space left on device');
      await expect(app.submitDraft()).rejects.toMatchObject({ code: 'STORAGE_FAILED' });
      expect(app.getSlip(slips[0]).placement).toBe('toCollect');

      app.device[storageName].writeError = null;
      await app.submitDraft();
      expect(app.getStoredCodes()).toEqual([PRODUCER_CODE]);
    },
  );

  it('refuses a road pickup with no plate', async () => {
    const { app, slips } = await startOffline(1);
    app.fillDraft(slips);
    await expect(app.submitDraft([' '])).rejects.toThrow('PLATE_REQUIRED');
    expect(app.getBatches()).toEqual([]);
  });

  it('refuses a pickup whose code was cleared by going back', async () => {
    const { app, slips } = await startOffline(1);
    app.fillDraft(slips);
    app.actions.clearProducerCode();
    await expect(app.submitDraft()).rejects.toThrow('CODE_INCOMPLETE');
  });

  it('keeps the code out of ordinary storage and of the draft', async () => {
    const { app, slips } = await startOffline(1);
    await app.sign(slips, { code: '7391' });
    const { storage, files } = app.device;
    const { draft } = app.getWorkspace().draft.store.getState();
    const readableData = [...storage.entries.values(), ...files.entries.values(), draft];
    expect(JSON.stringify(readableData)).not.toMatch(/\b7391\b/);
    expect(app.getStoredCodes()).toEqual(['7391']);
  });

  it.each([0, 1, 2, 3, 4])(
    'leaves a code only with its batch when killed after %i operations',
    async (operationCount) => {
      const { app, slips } = await startOffline(1);
      app.fillDraft(slips);
      app.process.killAfter(operationCount);
      void app.submitDraft();
      await advanceTime();
      await app.restart();
      expect(app.getStoredCodes()).toHaveLength(app.getBatches().length);
    },
  );

  it("remembers the vehicle and the site's last three signers", async () => {
    const { app, slips } = await startOffline(5);
    for (const [index, signerName] of ['Ana', 'Bo', 'Cy', 'Di', 'cy'].entries()) {
      await app.sign([slips[index]], { signerName, plates: ['gh-456-ij '] });
    }
    const { plates, recentSigners } = app.getWorkspace().localData.store.getState();
    expect(plates).toEqual(['GH-456-IJ']);
    expect(recentSigners.map(({ name }) => name)).toEqual(['cy', 'Di', 'Bo']);
  });
});

describe('stored batches', () => {
  it.each([
    ['damaged', '{"version":1,"da'],
    ['of a later version', '{"version":2,"data":{}}'],
    ['of another shape', '{"version":1,"data":{}}'],
  ])(
    'reports a batch that is %s, keeps it with its code, and sends the others',
    async (_, text) => {
      const { app, slips } = await startOffline(2);
      await app.sign([slips[0]]);
      const [key] = listBatchKeys(app);
      await app.sign([slips[1]]);
      app.kill();
      app.device.storage.entries.set(key, text);
      await app.restart();
      await app.setOnline(true);
      expect(app.getProblems()).toEqual(['QUEUE_UNREADABLE']);
      expect(app.device.storage.entries.get(key)).toBe(text);
      expect(app.getStoredCodes()).toHaveLength(1);
      expect(app.getStatuses()).toEqual(['sent']);
    },
  );

  async function startWithDismissedBatch() {
    const { app, slips } = await startOffline(1);
    await app.sign(slips);
    const [key] = listBatchKeys(app);
    const text = app.device.storage.entries.get(key);
    app.kill();
    app.device.storage.entries.set(key, '{');
    await app.restart();
    app.actions.dismissStorageProblems();
    await advanceTime();
    return { app, repairBatch: () => app.device.storage.entries.set(key, text) };
  }

  it('does not report an unreadable batch again once it is dismissed', async () => {
    const { app } = await startWithDismissedBatch();
    await app.restart();
    expect(app.getProblems()).toEqual([]);
    expect(await countOtherUsersBatches(app.device.storage, 'prod', null)).toMatchObject({
      count: 0,
    });
  });

  it('sends a dismissed batch that becomes readable', async () => {
    const { app, repairBatch } = await startWithDismissedBatch();
    repairBatch();
    await app.setOnline(true);
    expect(app.getStatuses()).toEqual(['sent']);
  });

  it('sends them from the background task, with no screen', async () => {
    const { app, slips } = await startOffline(1);
    await app.sign(slips);
    app.kill();
    app.api.isOffline = false;
    await createRuntime(app.services).runBackgroundTask();
    expect(app.api.getSlip(slips[0].id).status).toBe('SENT');
  });

  it('keeps a result that it cannot write, and reports the failure', async () => {
    const { app, slips } = await startOffline(1);
    await app.sign(slips);
    app.device.storage.writeError = new Error('No space left on device');
    await app.setOnline(true);
    expect(app.getStatuses()).toEqual(['sent']);
    expect(app.getProblems()).toEqual(['WRITE_FAILED']);
  });

  it('deletes a sent batch the next day, and keeps an unsent one', async () => {
    const { app, slips } = await startOffline(2);
    await app.sign([slips[0]]);
    await app.setOnline(true);
    await app.setOnline(false);
    await app.sign([slips[1]]);
    jest.setSystemTime(Date.now() + 48 * 60 * 60_000);
    await app.restart();
    expect(app.getStatuses()).toEqual(['waiting']);
    expect(listBatchKeys(app)).toHaveLength(1);
  });
});
