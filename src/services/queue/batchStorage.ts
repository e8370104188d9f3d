import { isUnsent } from '@/domain/batchState';
import type { QueuedBatch } from '@/domain/types';
import type { ListableStorage } from '@/services/device/types';
import { guardStorage } from '@/services/errors';
import { decodeEnvelope, encodeEnvelope, type StorageFormat } from '@/services/storage/envelope';
import { getAccountPath, listKeySuffixes, type AccountId } from '@/services/storage/keys';

const KEY_PREFIX = 'batch/';
/** Precedes the key of an unreadable batch that its owner has been told about. */
const DISMISSAL_PREFIX = 'dismissed/';

const BATCH_FORMAT: StorageFormat<QueuedBatch> = {
  version: 1,
  isValid: ({ payload, slips, closedSlipIds }) =>
    [payload.slipIds, slips, closedSlipIds].every(Array.isArray),
};

/** One entry per batch: a damaged entry loses no other, and none nears Android's 2 MB limit. */
export interface BatchStorage {
  listIds(): Promise<string[]>;
  /** Resolves to null when the batch is unreadable. */
  read(batchId: string): Promise<QueuedBatch | null>;
  write(batch: QueuedBatch): Promise<void>;
  remove(batchId: string): Promise<void>;
  listDismissedIds(): Promise<string[]>;
  markDismissed(batchId: string): Promise<void>;
}

async function readBatch(storage: ListableStorage, key: string): Promise<QueuedBatch | null> {
  try {
    return decodeEnvelope(BATCH_FORMAT, (await storage.getItem(key)) ?? '');
  } catch {
    return null;
  }
}

function getKeyPrefix(account: AccountId): string {
  return `${KEY_PREFIX}${getAccountPath(account)}/`;
}

export function createBatchStorage(storage: ListableStorage, account: AccountId): BatchStorage {
  const prefix = getKeyPrefix(account);
  return {
    listIds: () => listKeySuffixes(storage, prefix),
    read: (batchId) => readBatch(storage, prefix + batchId),
    write: (batch) =>
      guardStorage(storage.setItem(prefix + batch.payload.id, encodeEnvelope(BATCH_FORMAT, batch))),
    remove: (batchId) => guardStorage(storage.removeItem(prefix + batchId)),
    listDismissedIds: () => listKeySuffixes(storage, DISMISSAL_PREFIX + prefix),
    markDismissed: (batchId) =>
      guardStorage(storage.setItem(DISMISSAL_PREFIX + prefix + batchId, 'v1')),
  };
}

export interface UnsentBatchCount {
  count: number;
  /** Null when no batch is readable. */
  oldestSignedAt: string | null;
}

/** Counts other users' unsent batches of `env` and of production, which matter in training too. */
export async function countOtherUsersBatches(
  storage: ListableStorage,
  env: AccountId['env'],
  userId: string | null,
): Promise<UnsentBatchCount> {
  const allKeys = await storage.getAllKeys();
  const keys = allKeys
    .filter((key) => !allKeys.includes(DISMISSAL_PREFIX + key))
    .filter((key) => [env, 'prod'].some((name) => key.startsWith(`${KEY_PREFIX}${name}/`)))
    .filter((key) => userId === null || !key.startsWith(getKeyPrefix({ env, userId })));
  const batches = await Promise.all(keys.map((key) => readBatch(storage, key)));
  const unsentBatches = batches.filter((batch) => batch === null || isUnsent(batch));
  const timestamps = unsentBatches.flatMap((batch) => batch?.payload.signedAt ?? []);
  return { count: unsentBatches.length, oldestSignedAt: timestamps.sort()[0] ?? null };
}
