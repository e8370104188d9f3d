import type { Slip } from '@/api/types';

import { getSlipState, isCodeFailure } from './batchState';
import { isDeepEqual } from './collections';
import { getCodeSigners } from './draft';
import { getSignedSlip } from './overlay';
import { sumGrams } from './quantities';
import type { BatchSlipSummary, BatchStatus, BatchSummary, QueuedBatch, SlipField } from './types';

const SLIP_FIELD_READERS: [SlipField, (slip: Slip) => unknown][] = [
  ['producer', (slip) => slip.producer],
  ['origin', ({ origin }) => [origin.orgId, origin.siteName, origin.address]],
  ['destination', (slip) => slip.destination],
  ['waste', (slip) => [slip.wasteCode, slip.wasteLabel, slip.isDangerous, slip.isPop]],
  ['adrMention', (slip) => [slip.adrMention, slip.nonRoadMention]],
  ['quantity', (slip) => [slip.quantityGrams, slip.quantityType]],
  ['packaging', (slip) => slip.packaging],
];

const FAILED_STATUSES: readonly BatchStatus[] = ['codeRefused', 'refused', 'conflict', 'exhausted'];
const PENDING_STATUSES: readonly BatchStatus[] = ['waiting', 'sending', 'exhausted'];

export type PickupOutcome = 'sending' | 'sent' | 'saved' | 'refused' | 'conflict';

/** The driver's own correction is a difference only if the register can no longer take it. */
function listChangedFields(seen: Slip, signed: Slip, current: Slip): SlipField[] {
  const acceptedSlips = current.isLoadEditable ? [seen, signed] : [signed];
  return SLIP_FIELD_READERS.filter(
    ([, read]) => !acceptedSlips.some((slip) => isDeepEqual(read(slip), read(current))),
  ).map(([field]) => field);
}

function summarizeSlips(batch: QueuedBatch): BatchSlipSummary[] {
  return batch.slips.flatMap((seen): BatchSlipSummary[] => {
    const state = getSlipState(batch, seen.id);
    if (state === 'closed') return [];
    const result = batch.results[seen.id];
    const slip = getSignedSlip(batch, seen);
    const after = result?.failure === 'SLIP_CHANGED' ? result.slip : null;
    return [
      {
        slip,
        state,
        failure: slip.failure,
        platformMessage: result?.platformMessage ?? null,
        change: after && { before: slip, after, fields: listChangedFields(seen, slip, after) },
      },
    ];
  });
}

function getBatchStatus(batch: QueuedBatch, slips: BatchSlipSummary[]): BatchStatus {
  switch (batch.state) {
    case 'queued':
      return 'waiting';
    case 'refused':
      return isCodeFailure(batch.failure) ? 'codeRefused' : 'refused';
    case 'done':
      return slips.some(({ state }) => state === 'conflict') ? 'conflict' : 'sent';
    default:
      return batch.state;
  }
}

/** Omits the batches whose slips are all closed. */
export function summarizeBatches(batches: readonly QueuedBatch[]): BatchSummary[] {
  return batches.flatMap((batch): BatchSummary[] => {
    const { payload } = batch;
    const slips = summarizeSlips(batch);
    if (slips.length === 0) return [];
    const conflict = slips.find(({ state }) => state === 'conflict');
    return [
      {
        id: payload.id,
        status: getBatchStatus(batch, slips),
        failure: batch.failure ?? conflict?.failure ?? null,
        pointId: payload.pointId,
        pointName: payload.pointName,
        contactPhone: batch.point.origin.contactPhone,
        signedAt: payload.signedAt,
        producerSignerName: payload.producerSignerName,
        ...getCodeSigners(batch.slips),
        isSignedByEcoOrganisme: payload.isSignedByEcoOrganisme,
        slips,
        totalGrams: sumGrams(slips.map(({ slip }) => slip)),
      },
    ];
  });
}

function isFailed({ status }: BatchSummary): boolean {
  return FAILED_STATUSES.includes(status);
}

/** Returns the batches that are not sent, failures first, each group in creation order. */
export function listPendingActions(batches: readonly BatchSummary[]): BatchSummary[] {
  return batches
    .filter(({ status }) => status !== 'sent')
    .sort((left, right) => Number(isFailed(right)) - Number(isFailed(left)));
}

export function countBatches(batches: readonly BatchSummary[]): {
  pendingCount: number;
  failedCount: number;
  unsentCount: number;
} {
  return {
    pendingCount: batches.filter(({ status }) => PENDING_STATUSES.includes(status)).length,
    failedCount: batches.filter(isFailed).length,
    unsentCount: batches.filter(({ status }) => status !== 'sent' && status !== 'conflict').length,
  };
}

/** `isQueueMoving` is true while the phone is online and no batch waits for a retry. */
export function getPickupOutcome(batch: BatchSummary, isQueueMoving: boolean): PickupOutcome {
  switch (batch.status) {
    case 'sent':
    case 'conflict':
      return batch.status;
    case 'codeRefused':
    case 'refused':
      return 'refused';
    default:
      return isQueueMoving && batch.failure === null ? 'sending' : 'saved';
  }
}
