import type { MeasuredPosition, SignatureBatch, SlipDetails } from '@/api/types';

import { listSlipIds } from './batchState';
import { compareLoads, type CarrierSignature, type LoadChange } from './draft';
import { convertGramsToTonnes } from './quantities';
import type { QueuedBatch, SigningDraft } from './types';

const MAX_POINT_NAME_LENGTH = 500;

/** What a batch holds before the queue gives it a state. */
export type BatchContent = Pick<QueuedBatch, 'payload' | 'point' | 'slips'>;

export interface PickupContext extends CarrierSignature {
  company: string;
  signedAt: string;
  position: MeasuredPosition | null;
}

function createSlipDetails({ slip, load, isPackagingChanged }: LoadChange): SlipDetails {
  return {
    readableId: slip.readableId,
    legIndex: slip.legIndex,
    contentHash: slip.contentHash,
    originalQuantityGrams: slip.quantityGrams,
    originalQuantityType: slip.quantityType,
    originalPackaging: slip.packaging,
    quantityType: load.quantityType,
    packaging: isPackagingChanged ? load.packaging : null,
  };
}

export function createBatchContent(draft: SigningDraft, context: PickupContext): BatchContent {
  const { id, name, origin, position, accessNote } = draft.stop;
  const payload: SignatureBatch = {
    ...context,
    id: draft.batchId,
    replacesBatchId: null,
    pointId: id,
    pointName: name.slice(0, MAX_POINT_NAME_LENGTH),
    slipIds: draft.slips.map((slip) => slip.id),
    quantities: {},
    slipDetails: {},
    producerSignerName: draft.codeHolder ? draft.signerName : null,
    isSignedByEcoOrganisme: draft.isSignedByEcoOrganisme,
  };
  for (const change of compareLoads(draft)) {
    const { slip, load, isQuantityChanged } = change;
    payload.slipDetails[slip.id] = createSlipDetails(change);
    if (isQuantityChanged && load.quantityGrams !== null) {
      payload.quantities[slip.id] = convertGramsToTonnes(load.quantityGrams);
    }
  }
  return { payload, point: { id, origin, position, accessNote }, slips: draft.slips };
}

function pickEntries<Value>(record: Record<string, Value>, keys: string[]): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => keys.includes(key)));
}

/** Returns a batch for the refused slips of `batch`, with the same time, names and corrections. */
export function createReplacementContent(
  batch: QueuedBatch,
  changes: Pick<SignatureBatch, 'id'> & Partial<SignatureBatch>,
): BatchContent {
  const slipIds = listSlipIds(batch, 'refused');
  return {
    payload: {
      ...batch.payload,
      replacesBatchId: batch.payload.id,
      slipIds,
      quantities: pickEntries(batch.payload.quantities, slipIds),
      slipDetails: pickEntries(batch.payload.slipDetails, slipIds),
      ...changes,
    },
    point: batch.point,
    slips: batch.slips.filter(({ id }) => slipIds.includes(id)),
  };
}

export function createQueuedBatch(
  content: BatchContent,
  sequence: number,
  hasCode: boolean,
): QueuedBatch {
  return {
    ...content,
    sequence,
    hasCode,
    state: 'queued',
    attemptCount: 0,
    failure: null,
    results: {},
    reflectedSlipIds: [],
    closedSlipIds: [],
    isDiscardReportDue: false,
  };
}
