import type {
  CollectionPoint,
  Destination,
  ErrorCode,
  Packaging,
  Party,
  QuantityType,
  SignatureBatch,
  SignatureFailure,
  SiteEdit,
  Slip,
  SlipResult,
} from '@/api/types';

/** A server error code, or a failure that the phone detects. */
export type AppErrorCode =
  | ErrorCode
  | 'NETWORK_UNREACHABLE'
  | 'TIMEOUT'
  | 'INVALID_REPLY'
  | 'SESSION_EXPIRED'
  | 'STORAGE_FAILED'
  | 'UNEXPECTED_ERROR';

export type BatchFailure = SignatureFailure | AppErrorCode;

export type SyncState = 'synced' | 'pending' | 'failed';

/** A slip with the phone's own signatures and drop-offs applied. */
export interface RouteSlip extends Slip {
  placement: 'toCollect' | 'onBoard' | 'delivered';
  /** `pending` and `failed` both mean that the register does not hold the signature. */
  syncState: SyncState;
  failure: BatchFailure | null;
  /** The unsent or refused batch that holds this slip. */
  batchId: string | null;
  dropOff: { id: string; handedOverAt: string } | null;
}

export type SkipReason = 'SITE_CLOSED' | 'WASTE_NOT_READY' | 'NO_ACCESS' | 'TRUCK_FULL' | 'OTHER';

export interface Skip {
  pointId: string;
  reason: SkipReason;
  skippedAt: string;
}

export interface DropOff {
  id: string;
  /** Values of `getLegKey`. */
  legKeys: string[];
  handedOverAt: string;
}

export interface LocalSiteEdit {
  id: string;
  pointId: string;
  edit: SiteEdit;
  syncState: SyncState;
}

/** A collection point of today's route. */
export interface Stop extends CollectionPoint {
  /** The work site's name, or else the company's. */
  name: string;
  status: 'open' | 'skipped' | 'done';
  skipReason: SkipReason | null;
  /** Slips left to collect. */
  slips: RouteSlip[];
  totalGrams: number;
  /** Slips that this user signed here today. */
  collectedSlips: RouteSlip[];
  collectedGrams: number;
  /** The worst state among `slips` and `collectedSlips`. */
  syncState: SyncState;
  siteSyncState: SyncState;
  distanceKm: number | null;
}

export interface Facility {
  id: string;
  destination: Destination;
  slips: RouteSlip[];
  totalGrams: number;
}

export interface DaySummary {
  doneStopCount: number;
  openStopCount: number;
  skippedStopCount: number;
  remainingGrams: number;
  collectedGrams: number;
}

export interface RouteLabel {
  kind: 'round' | 'plate';
  value: string;
}

export interface SlipLoad {
  quantityGrams: number | null;
  quantityType: QuantityType;
  packaging: Packaging[];
}

/** A pickup being signed. It lives in memory and never holds the producer code. */
export interface SigningDraft {
  batchId: string;
  stop: Stop;
  /** Frozen at selection: a refresh does not change what the signers see. */
  slips: RouteSlip[];
  /** Null when no selected slip needs a code. */
  codeHolder: Party | null;
  /** Set when its code can replace `codeHolder`'s on every slip that needs one. */
  ecoOrganisme: Party | null;
  signerName: string;
  isSignedByEcoOrganisme: boolean;
  /** The current values by slip id, corrections included. */
  loads: Record<string, SlipLoad>;
}

/** A signature batch in the queue. */
export interface QueuedBatch {
  payload: SignatureBatch;
  /** Creation order, independent of the phone's clock. */
  sequence: number;
  point: CollectionPoint;
  /** The slips as the signers saw them, before corrections. */
  slips: Slip[];
  /** `exhausted` ran out of attempts and is queued again later; `refused` waits for the driver. */
  state: 'queued' | 'sending' | 'exhausted' | 'refused' | 'done';
  attemptCount: number;
  failure: BatchFailure | null;
  /** The producer code is in secure storage. */
  hasCode: boolean;
  results: Record<string, SlipResult>;
  /** Slips whose result is already part of the stored route. */
  reflectedSlipIds: string[];
  /** Slips that were discarded, signed again in a later batch, or whose conflict was dismissed. */
  closedSlipIds: string[];
  isDiscardReportDue: boolean;
}

export type BatchSlipState = 'pending' | 'signed' | 'refused' | 'conflict' | 'closed';

export type SlipField =
  'producer' | 'origin' | 'destination' | 'waste' | 'adrMention' | 'quantity' | 'packaging';

export interface BatchSlipSummary {
  /** With the batch's corrections and signers. */
  slip: RouteSlip;
  state: Exclude<BatchSlipState, 'closed'>;
  failure: BatchFailure | null;
  platformMessage: string | null;
  /** For SLIP_CHANGED: what was signed, what the register holds, and the fields that differ. */
  change: { before: Slip; after: Slip; fields: SlipField[] } | null;
}

export type BatchStatus =
  'waiting' | 'sending' | 'exhausted' | 'codeRefused' | 'refused' | 'conflict' | 'sent';

/** A batch as the screens show it. */
export interface BatchSummary {
  id: string;
  status: BatchStatus;
  failure: BatchFailure | null;
  pointId: string;
  pointName: string;
  contactPhone: string | null;
  signedAt: string;
  producerSignerName: string | null;
  codeHolder: Party | null;
  ecoOrganisme: Party | null;
  isSignedByEcoOrganisme: boolean;
  slips: BatchSlipSummary[];
  totalGrams: number;
}
