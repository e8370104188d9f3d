import type { BatchReply, SlipResult } from '@/api/types';

import { isSameDay } from './dates';
import type { BatchFailure, BatchSlipState, QueuedBatch } from './types';

/** The delay after each failed attempt. The attempt after the last delay is the final one. */
export const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 120_000];

export function isCodeFailure(failure: BatchFailure | null): boolean {
  return failure === 'PRODUCER_CODE_REFUSED' || failure === 'PRODUCER_CODE_REQUIRED';
}

function isFinalResult(result: SlipResult | undefined): boolean {
  return result?.outcome === 'SIGNED' || result?.outcome === 'CONFLICT';
}

export function getSlipState(batch: QueuedBatch, slipId: string): BatchSlipState {
  const outcome = batch.results[slipId]?.outcome;
  if (batch.closedSlipIds.includes(slipId)) return 'closed';
  if (outcome === 'SIGNED') return 'signed';
  if (outcome === 'CONFLICT') return 'conflict';
  return batch.state === 'refused' ? 'refused' : 'pending';
}

export function listSlipIds(batch: QueuedBatch, ...states: BatchSlipState[]): string[] {
  return batch.payload.slipIds.filter((slipId) => states.includes(getSlipState(batch, slipId)));
}

/** True while the batch holds a signature that the register can still receive. */
export function isUnsent(batch: QueuedBatch): boolean {
  return listSlipIds(batch, 'pending', 'refused').length > 0;
}

export function requeueBatch(batch: QueuedBatch): QueuedBatch {
  return { ...batch, state: 'queued', attemptCount: 0, failure: null };
}

export function refuseBatch(batch: QueuedBatch, failure: BatchFailure | null): QueuedBatch {
  return { ...batch, state: 'refused', failure };
}

/** Returns `batch` to the queue without using an attempt. */
export function postponeBatch(batch: QueuedBatch, failure: BatchFailure): QueuedBatch {
  return { ...batch, state: 'queued', failure };
}

export function countFailedAttempt(batch: QueuedBatch, failure: BatchFailure | null): QueuedBatch {
  const attemptCount = batch.attemptCount + 1;
  const state = attemptCount > RETRY_DELAYS_MS.length ? 'exhausted' : 'queued';
  return { ...batch, state, attemptCount, failure };
}

export function applyBatchReply(batch: QueuedBatch, reply: BatchReply): QueuedBatch {
  const newResults = reply.results.filter(({ slipId }) => !isFinalResult(batch.results[slipId]));
  const newResultsById = Object.fromEntries(newResults.map((result) => [result.slipId, result]));
  const answeredBatch: QueuedBatch = {
    ...batch,
    hasCode: batch.hasCode && reply.isCodeNeeded,
    results: { ...batch.results, ...newResultsById },
    reflectedSlipIds: batch.reflectedSlipIds.filter((slipId) => !(slipId in newResultsById)),
  };
  const openResults = listSlipIds(answeredBatch, 'pending').map((id) => answeredBatch.results[id]);
  if (openResults.length === 0) {
    return { ...answeredBatch, state: 'done', failure: null, hasCode: false };
  }
  if (openResults.some((result) => result?.outcome !== 'REFUSED')) {
    return countFailedAttempt(answeredBatch, reply.error);
  }
  const failures = openResults.map((result) => result?.failure ?? null);
  return refuseBatch(answeredBatch, failures.find(isCodeFailure) ?? failures[0] ?? reply.error);
}

/** The server stores a refusal under the batch's id, so only a new batch can be tried again. */
export function needsReplacement(batch: QueuedBatch): boolean {
  if (batch.state !== 'refused') return false;
  const hasStoredRefusal = Object.values(batch.results).some(
    ({ outcome }) => outcome === 'REFUSED',
  );
  return hasStoredRefusal || batch.closedSlipIds.length > 0;
}

export function closeSlips(batch: QueuedBatch, slipIds: readonly string[]): QueuedBatch {
  if (slipIds.length === 0) return batch;
  const closedBatch = { ...batch, closedSlipIds: [...batch.closedSlipIds, ...slipIds] };
  if (isUnsent(closedBatch)) return closedBatch;
  return { ...closedBatch, state: 'done', failure: null, hasCode: false };
}

export function discardBatch(batch: QueuedBatch): QueuedBatch {
  const slipIds = listSlipIds(batch, 'pending', 'refused', 'conflict');
  return { ...closeSlips(batch, slipIds), isDiscardReportDue: true };
}

/** Closes the refused or conflicting slips of `batch` that a later batch signs again. */
export function closeSupersededSlips(
  batch: QueuedBatch,
  batches: readonly QueuedBatch[],
): QueuedBatch {
  const isSignedAgain = (slipId: string) =>
    batches.some(
      ({ sequence, payload }) =>
        sequence > batch.sequence &&
        payload.company === batch.payload.company &&
        payload.slipIds.includes(slipId),
    );
  return closeSlips(batch, listSlipIds(batch, 'refused', 'conflict').filter(isSignedAgain));
}

/** Returns the results that a route requested from now on reflects, and the stored one may not. */
export function listUnreflectedResults(batch: QueuedBatch): SlipResult[] {
  return Object.values(batch.results).filter(
    ({ slipId, outcome }) => outcome !== 'RETRYABLE' && !batch.reflectedSlipIds.includes(slipId),
  );
}

/** A finished batch is kept for its day, during which its point shows as done. */
export function isBatchObsolete(batch: QueuedBatch, now: Date): boolean {
  return (
    listSlipIds(batch, 'pending', 'refused', 'conflict').length === 0 &&
    listUnreflectedResults(batch).length === 0 &&
    !batch.isDiscardReportDue &&
    !isSameDay(batch.payload.signedAt, now)
  );
}
