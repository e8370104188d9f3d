import { createStore, type StoreApi } from 'zustand/vanilla';

import { createQueuedBatch, type BatchContent } from '@/domain/batchCreation';
import { closeSupersededSlips, isBatchObsolete } from '@/domain/batchState';
import { summarizeBatches } from '@/domain/batchSummary';
import { reuseUnchanged } from '@/domain/collections';
import type { BatchSummary, QueuedBatch } from '@/domain/types';
import type { AppContext } from '@/services/appContext';
import { createMutex } from '@/services/concurrency';
import type { AccountId } from '@/services/storage/keys';

import { createBatchStorage } from './batchStorage';
import { createCodeStorage } from './codeStorage';

export interface QueueState {
  /** In creation order. */
  batches: QueuedBatch[];
  summaries: BatchSummary[];
}

export const EMPTY_QUEUE: QueueState = { batches: [], summaries: [] };

type BatchUpdater = (batch: QueuedBatch) => QueuedBatch;

/** One user's batches, for all of their companies. It stores them and sends nothing. */
export interface BatchQueue {
  store: StoreApi<QueueState>;
  /** Reads the stored batches that are not in memory yet. Never rejects. */
  load(): Promise<void>;
  /** Stops reporting the unreadable batches. They are kept, and load if they become readable. */
  dismissUnreadableBatches(): Promise<void>;
  getBatch(batchId: string): QueuedBatch | undefined;
  readCode(batch: QueuedBatch): Promise<string | null>;
  /** Resolves once the batch and its code are written. */
  add(content: BatchContent, code: string | null): Promise<void>;
  /** For a user's action: writes, then changes the state. Rejects with no change. */
  save(batchId: string, update: BatchUpdater): Promise<void>;
  /** For the sender: changes the state even if the write fails, which is then reported. */
  record(batchId: string, update: BatchUpdater): Promise<void>;
}

export function createBatchQueue(context: AppContext, account: AccountId): BatchQueue {
  const { services, storageProblems, clock } = context;
  const batchStorage = createBatchStorage(services.storage, account);
  const codeStorage = createCodeStorage(services, account);
  const store = createStore<QueueState>(() => EMPTY_QUEUE);
  const runExclusive = createMutex();

  const getBatches = () => store.getState().batches;
  const getBatch = (batchId: string) => getBatches().find(({ payload }) => payload.id === batchId);
  const listOtherBatches = (batchId: string) =>
    getBatches().filter(({ payload }) => payload.id !== batchId);

  function setBatches(batches: QueuedBatch[]): void {
    const summaries = reuseUnchanged(store.getState().summaries, summarizeBatches(batches));
    store.setState({ batches, summaries });
  }

  function putBatch(batch: QueuedBatch): void {
    const batches = [...listOtherBatches(batch.payload.id), batch];
    setBatches(batches.sort((left, right) => left.sequence - right.sequence));
  }

  async function recordBatch(batch: QueuedBatch): Promise<void> {
    await storageProblems.reportFailedWrite(batchStorage.write(batch));
    putBatch(batch);
  }

  /** An unreadable batch keeps its code. */
  async function removeUnneededCodes(): Promise<void> {
    const storedBatchIds = await batchStorage.listIds();
    for (const batchId of await codeStorage.listBatchIds()) {
      const isNeeded = getBatch(batchId)?.hasCode ?? storedBatchIds.includes(batchId);
      if (!isNeeded) await codeStorage.remove(batchId);
    }
  }

  async function removeObsoleteBatches(): Promise<void> {
    for (const { payload } of getBatches().filter((batch) =>
      isBatchObsolete(batch, clock.getNow()),
    )) {
      await batchStorage.remove(payload.id);
      setBatches(listOtherBatches(payload.id));
    }
  }

  /** Derives everything from the stored batches, so the next call completes an interrupted one. */
  async function cleanUp(): Promise<void> {
    for (const batch of getBatches()) {
      const updatedBatch = closeSupersededSlips(batch, getBatches());
      if (updatedBatch !== batch) await recordBatch(updatedBatch);
    }
    await Promise.allSettled([removeUnneededCodes(), removeObsoleteBatches()]);
  }

  function runTransaction(change: () => Promise<void>): Promise<void> {
    return runExclusive(() => change().finally(cleanUp));
  }

  async function listMissingIds(): Promise<string[]> {
    return (await batchStorage.listIds()).filter((batchId) => !getBatch(batchId));
  }

  async function readMissingBatches(): Promise<void> {
    const dismissedIds = await batchStorage.listDismissedIds();
    for (const batchId of await listMissingIds()) {
      const batch = await batchStorage.read(batchId);
      if (batch) putBatch(batch.state === 'sending' ? { ...batch, state: 'queued' } : batch);
      else if (!dismissedIds.includes(batchId)) storageProblems.report('QUEUE_UNREADABLE');
    }
  }

  function updateBatch(
    batchId: string,
    update: BatchUpdater,
    commit: (batch: QueuedBatch) => Promise<void>,
  ): Promise<void> {
    return runTransaction(async () => {
      const batch = getBatch(batchId);
      const updatedBatch = batch && update(batch);
      if (updatedBatch && updatedBatch !== batch) await commit(updatedBatch);
    });
  }

  async function saveBatch(batch: QueuedBatch): Promise<void> {
    await batchStorage.write(batch);
    putBatch(batch);
  }

  return {
    store,
    getBatch,
    load: () =>
      runTransaction(readMissingBatches).catch(() => storageProblems.report('QUEUE_UNREADABLE')),
    dismissUnreadableBatches: () =>
      runExclusive(async () => {
        for (const batchId of await listMissingIds()) await batchStorage.markDismissed(batchId);
      }),
    readCode: async (batch) => (batch.hasCode ? codeStorage.read(batch.payload.id) : null),
    add: (content, code) =>
      runTransaction(async () => {
        if (getBatch(content.payload.id)) return;
        // The batch is written last: once it exists, so does its code.
        if (code !== null) await codeStorage.write(content.payload.id, code);
        const sequence = (getBatches().at(-1)?.sequence ?? 0) + 1;
        await saveBatch(createQueuedBatch(content, sequence, code !== null));
      }),
    save: (batchId, update) => updateBatch(batchId, update, saveBatch),
    record: (batchId, update) => updateBatch(batchId, update, recordBatch),
  };
}
