import type { Slip, SlipStatus } from '@/api/types';

import { getSlipState, listUnreflectedResults } from './batchState';
import { indexById } from './collections';
import { convertTonnesToGrams } from './quantities';
import type { DropOff, QueuedBatch, RouteSlip } from './types';

const STATUSES_AFTER_STORAGE: readonly SlipStatus[] = [
  'RESEALED',
  'SIGNED_BY_TEMP_STORER',
  'RESENT',
];

/** Identifies one journey of a slip: a carrier can take the same slip again for a later leg. */
export function getLegKey(slip: Slip): string {
  const isAfterStorage = STATUSES_AFTER_STORAGE.includes(slip.status);
  return `${slip.id}/${isAfterStorage ? 'after-storage' : slip.legIndex}`;
}

export function createRouteSlip(slip: Slip): RouteSlip {
  return {
    placement: slip.stage === 'ON_BOARD' ? 'onBoard' : 'toCollect',
    syncState: 'synced',
    failure: null,
    batchId: null,
    dropOff: null,
    // Last, because adding properties after a spread is ten times slower without a JIT.
    ...slip,
  };
}

function getSyncFields(
  batch: QueuedBatch,
  slipId: string,
): Pick<RouteSlip, 'syncState' | 'failure' | 'batchId'> {
  const state = getSlipState(batch, slipId);
  const batchId = batch.payload.id;
  if (state === 'signed') return { syncState: 'synced', failure: null, batchId: null };
  if (state === 'pending' && batch.state !== 'exhausted') {
    return { syncState: 'pending', failure: null, batchId };
  }
  return { syncState: 'failed', failure: batch.results[slipId]?.failure ?? batch.failure, batchId };
}

/** Returns `slip`, which the signers saw, with the batch's signatures and corrections. */
export function getSignedSlip(batch: QueuedBatch, slip: Slip): RouteSlip {
  const { payload } = batch;
  const details = payload.slipDetails[slip.id];
  const tonnes = payload.quantities[slip.id];
  return {
    ...slip,
    ...getSyncFields(batch, slip.id),
    status: STATUSES_AFTER_STORAGE.includes(slip.status) ? 'RESENT' : 'SENT',
    stage: 'ON_BOARD',
    placement: 'onBoard',
    dropOff: null,
    quantityGrams: tonnes === undefined ? slip.quantityGrams : convertTonnesToGrams(tonnes),
    quantityType: details?.quantityType ?? slip.quantityType,
    packaging: details?.packaging ?? slip.packaging,
    plates: payload.plates,
    emittedBy: slip.codeHolder ? payload.producerSignerName : slip.emittedBy,
    emittedAt: slip.codeHolder ? payload.signedAt : slip.emittedAt,
    takenOverBy: payload.driverName,
    takenOverAt: payload.signedAt,
    codeHolder: null,
    isLoadEditable: false,
    blockers: [],
  };
}

/** Applies the server's answers that are more recent than the stored route. */
function applyResults(slipsById: Map<string, RouteSlip>, batch: QueuedBatch): void {
  for (const { slipId, outcome, slip } of listUnreflectedResults(batch)) {
    const seenSlip = batch.slips.find(({ id }) => id === slipId);
    if (slip) slipsById.set(slipId, createRouteSlip(slip));
    else if (outcome === 'CONFLICT') slipsById.delete(slipId);
    else if (outcome === 'SIGNED' && seenSlip)
      slipsById.set(slipId, getSignedSlip(batch, seenSlip));
  }
}

/** Applies the signatures that the register lacks, and returns the loads that it refused. */
function applyUnregisteredSignatures(
  slipsById: Map<string, RouteSlip>,
  batch: QueuedBatch,
): RouteSlip[] {
  const refusedLoads: RouteSlip[] = [];
  for (const seenSlip of batch.slips) {
    const state = getSlipState(batch, seenSlip.id);
    const currentSlip = slipsById.get(seenSlip.id);
    if (state === 'pending') slipsById.set(seenSlip.id, getSignedSlip(batch, seenSlip));
    if ((state !== 'refused' && state !== 'conflict') || currentSlip?.stage === 'ON_BOARD')
      continue;
    refusedLoads.push(getSignedSlip(batch, seenSlip));
    if (currentSlip) {
      slipsById.set(seenSlip.id, { ...currentSlip, ...getSyncFields(batch, seenSlip.id) });
    }
  }
  return refusedLoads;
}

function applyDropOffs(slips: RouteSlip[], dropOffs: readonly DropOff[]): RouteSlip[] {
  const dropOffsByLeg = new Map(
    dropOffs.flatMap(({ legKeys, ...dropOff }) => legKeys.map((key) => [key, dropOff] as const)),
  );
  return slips.map((slip) => {
    const dropOff = slip.placement === 'onBoard' && dropOffsByLeg.get(getLegKey(slip));
    return dropOff ? { ...slip, placement: 'delivered', dropOff } : slip;
  });
}

/** Applies `batches`, which are in creation order, and `dropOffs` to the downloaded slips. */
export function overlaySlips(
  downloadedSlips: readonly RouteSlip[],
  batches: readonly QueuedBatch[],
  dropOffs: readonly DropOff[],
): { slips: RouteSlip[]; refusedLoads: RouteSlip[] } {
  const slipsById = indexById(downloadedSlips);
  const refusedLoads = batches.flatMap((batch) => {
    applyResults(slipsById, batch);
    return applyUnregisteredSignatures(slipsById, batch);
  });
  return { slips: applyDropOffs([...slipsById.values()], dropOffs), refusedLoads };
}

/** Removes the legs that are not among `slips`, and the drop-offs that are left empty. */
export function retainDropOffs(dropOffs: readonly DropOff[], slips: readonly Slip[]): DropOff[] {
  const retainedKeys = new Set(slips.map(getLegKey));
  return dropOffs
    .map((dropOff) => ({
      ...dropOff,
      legKeys: dropOff.legKeys.filter((key) => retainedKeys.has(key)),
    }))
    .filter(({ legKeys }) => legKeys.length > 0);
}
