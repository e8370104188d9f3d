import {
  applyBatchReply,
  countFailedAttempt,
  postponeBatch,
  refuseBatch,
  requeueBatch,
  RETRY_DELAYS_MS,
} from '@/domain/batchState';
import type { QueuedBatch } from '@/domain/types';
import type { AppContext } from '@/services/appContext';
import type { Authorizer } from '@/services/auth/authorizer';
import { coalesceTask, createTimer } from '@/services/concurrency';
import {
  getErrorCode,
  getRetryAfterMs,
  isRequestRefused,
  isServerUnreachable,
} from '@/services/errors';

import type { BatchQueue } from './batchQueue';

/** How often a batch is tried while the phone reports no network, since that can be wrong. */
const POSTPONEMENT_DELAY_MS = 30_000;

export interface BatchSender {
  /** Sends the queued batches now, oldest first. Never rejects. */
  send(): Promise<void>;
  /** Queues the exhausted batches again, then sends. Never rejects. */
  resume(): Promise<void>;
  cancelRetry(): void;
}

export interface BatchSenderOptions {
  authorizer: Authorizer;
  queue: BatchQueue;
  onAnswered(): void;
}

export function createBatchSender(
  { services: { api }, network }: AppContext,
  { authorizer, queue, onAnswered }: BatchSenderOptions,
): BatchSender {
  const getBatches = () => queue.store.getState().batches;
  const retryTimer = createTimer(() => void send());

  function applySendError(batch: QueuedBatch, error: unknown): QueuedBatch {
    const failure = getErrorCode(error);
    const isOffline = isServerUnreachable(error) && !network.store.getState().isDeviceOnline;
    if (isOffline || failure === 'SESSION_EXPIRED' || failure === 'STORAGE_FAILED') {
      return postponeBatch(batch, failure);
    }
    if (isRequestRefused(error)) return refuseBatch(batch, failure);
    return countFailedAttempt(batch, failure);
  }

  /** Resolves to the delay that the server asked for, if any. */
  async function attemptBatch(batch: QueuedBatch): Promise<number | null> {
    const batchId = batch.payload.id;
    try {
      const producerCode = await queue.readCode(batch);
      const { reply, retryAfterMs } = await authorizer.authorize((credentials) =>
        api.sendBatch(credentials, { ...batch.payload, producerCode }),
      );
      await queue.record(batchId, (current) => applyBatchReply(current, reply));
      if (reply.results.some(({ outcome }) => outcome !== 'RETRYABLE')) onAnswered();
      return retryAfterMs;
    } catch (error) {
      await queue.record(batchId, (current) => applySendError(current, error));
      return getRetryAfterMs(error);
    }
  }

  /** Resolves to the delay before the next attempt, or to null when the batch left the queue. */
  async function sendBatch(batchId: string): Promise<number | null> {
    // The user may have discarded the batch since it was picked.
    await queue.record(batchId, (current) =>
      current.state === 'queued' ? { ...current, state: 'sending' } : current,
    );
    const batch = queue.getBatch(batchId);
    if (batch?.state !== 'sending') return null;

    const retryAfterMs = await attemptBatch(batch);
    const attemptedBatch = queue.getBatch(batchId);
    if (attemptedBatch?.state !== 'queued') return null;
    const backoffMs =
      attemptedBatch.attemptCount > batch.attemptCount ? RETRY_DELAYS_MS[batch.attemptCount] : null;
    return Math.max(backoffMs ?? POSTPONEMENT_DELAY_MS, retryAfterMs ?? 0);
  }

  async function reportDiscards(): Promise<void> {
    for (const { payload } of getBatches().filter((batch) => batch.isDiscardReportDue)) {
      try {
        await authorizer.authorize((credentials) => api.reportDiscardedBatch(credentials, payload));
      } catch (error) {
        if (!isRequestRefused(error)) return;
      }
      await queue.record(payload.id, (batch) => ({ ...batch, isDiscardReportDue: false }));
    }
  }

  const send = coalesceTask(async () => {
    retryTimer.cancel();
    while (authorizer.isActive()) {
      const batch = getBatches().find(({ state }) => state === 'queued');
      if (!batch) return reportDiscards();
      const delayMs = await sendBatch(batch.payload.id);
      if (delayMs !== null) return retryTimer.schedule(delayMs);
    }
  });

  return {
    send,
    async resume() {
      await queue.load();
      for (const { payload } of getBatches().filter(({ state }) => state === 'exhausted')) {
        await queue.record(payload.id, (batch) =>
          batch.state === 'exhausted' ? requeueBatch(batch) : batch,
        );
      }
      await send();
    },
    cancelRetry: retryTimer.cancel,
  };
}
