import type {
  BatchReply,
  SignatureBatchRequest,
  SignatureFailure,
  Slip,
  SlipOutcome,
  SlipResult,
} from '@/api/types';

export interface SigningRules {
  /** Returns the code that signs for `slip`. */
  getExpectedCode(slip: Slip): string;
  refusals: Map<string, SignatureFailure>;
}

const RETRYABLE_FAILURES: SignatureFailure[] = [
  'CODE_LOCKED_OUT',
  'SLIP_BUSY',
  'PLATFORM_RATE_LIMITED',
  'PLATFORM_UNAVAILABLE',
];
const OUTCOMES_BY_PRECEDENCE: SlipOutcome[] = ['RETRYABLE', 'REFUSED', 'CONFLICT'];

/** The slips of one environment, and the server's rules for signing them. */
export class FakeRegister {
  slips = new Map<string, Slip>();
  /** The id of each slip, once per signature applied to it. */
  signedSlipIds: string[] = [];
  private resultsByBatchId = new Map<string, SlipResult[]>();

  updateSlip(slipId: string, changes: Partial<Slip>) {
    const slip = this.slips.get(slipId);
    if (!slip) throw new Error(`No slip ${slipId} in the register`);
    const updatedAt = new Date(Date.parse(slip.updatedAt) + 1000).toISOString();
    this.slips.set(slipId, { ...slip, updatedAt, ...changes });
  }

  /** A repeated batch id returns the stored results, and resumes the retryable slips. */
  applyBatch(batch: SignatureBatchRequest, rules: SigningRules): BatchReply {
    const storedResults = this.resultsByBatchId.get(batch.id) ?? [];
    const results = batch.slipIds.map(
      (slipId) =>
        storedResults.find(
          (result) => result.slipId === slipId && result.outcome !== 'RETRYABLE',
        ) ?? this.applyToSlip(batch, slipId, rules),
    );
    this.resultsByBatchId.set(batch.id, results);
    const failedResults = OUTCOMES_BY_PRECEDENCE.flatMap((outcome) =>
      results.filter((result) => result.outcome === outcome),
    );
    const isCodeNeeded = failedResults.some(
      ({ outcome, failure, slip }) =>
        outcome !== 'CONFLICT' && failure !== 'PRODUCER_CODE_REFUSED' && slip?.codeHolder,
    );
    return { batchId: batch.id, error: failedResults[0]?.failure ?? null, isCodeNeeded, results };
  }

  private applyToSlip(batch: SignatureBatchRequest, slipId: string, rules: SigningRules) {
    const [outcome, failure] = this.decideOutcome(batch, slipId, rules);
    if (outcome === 'SIGNED') this.signSlip(batch, this.slips.get(slipId)!);
    const platformMessage = failure === 'PLATFORM_REFUSED' ? 'Refus de la plateforme' : null;
    return { slipId, outcome, failure, platformMessage, slip: this.slips.get(slipId) ?? null };
  }

  private decideOutcome(
    batch: SignatureBatchRequest,
    slipId: string,
    { getExpectedCode, refusals }: SigningRules,
  ): [SlipOutcome, SignatureFailure | null] {
    const slip = this.slips.get(slipId);
    const refusal = refusals.get(slipId);
    if (!slip) return ['CONFLICT', 'SLIP_CANCELED'];
    if (slip.stage === 'ON_BOARD') return ['CONFLICT', 'SLIP_ALREADY_TAKEN'];
    if (slip.contentHash !== batch.slipDetails[slipId]?.contentHash) {
      return ['CONFLICT', 'SLIP_CHANGED'];
    }
    if (refusal) return [RETRYABLE_FAILURES.includes(refusal) ? 'RETRYABLE' : 'REFUSED', refusal];
    if (slip.codeHolder && batch.producerCode !== getExpectedCode(slip)) {
      return ['REFUSED', batch.producerCode ? 'PRODUCER_CODE_REFUSED' : 'PRODUCER_CODE_REQUIRED'];
    }
    return ['SIGNED', null];
  }

  private signSlip(batch: SignatureBatchRequest, slip: Slip) {
    const details = batch.slipDetails[slip.id]!;
    const tonnes = batch.quantities[slip.id];
    this.signedSlipIds.push(slip.id);
    this.updateSlip(slip.id, {
      status: slip.origin.kind === 'TEMPORARY_STORAGE' ? 'RESENT' : 'SENT',
      stage: 'ON_BOARD',
      codeHolder: null,
      isLoadEditable: false,
      quantityGrams: tonnes === undefined ? slip.quantityGrams : Math.round(Number(tonnes) * 1e6),
      quantityType: details.quantityType,
      packaging: details.packaging ?? slip.packaging,
      plates: batch.plates,
      takenOverBy: batch.driverName,
      takenOverAt: batch.signedAt,
      ...(slip.codeHolder && { emittedBy: batch.producerSignerName, emittedAt: batch.signedAt }),
    });
  }
}
