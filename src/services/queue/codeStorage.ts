import type { DeviceServices } from '@/services/device/types';
import { guardStorage } from '@/services/errors';
import { getAccountPath, listKeySuffixes, type AccountId } from '@/services/storage/keys';

/**
 * Producer codes by batch id. Secure storage cannot list its keys, so each code has a marker in
 * ordinary storage, written before it and removed after it: a crash leaves no code unlisted.
 */
export interface CodeStorage {
  listBatchIds(): Promise<string[]>;
  read(batchId: string): Promise<string | null>;
  write(batchId: string, code: string): Promise<void>;
  remove(batchId: string): Promise<void>;
}

export function createCodeStorage(
  { storage, secureStorage }: DeviceServices,
  account: AccountId,
): CodeStorage {
  const markerPrefix = `code-marker/${getAccountPath(account)}/`;
  const getCodeKey = (batchId: string) => `producer-code.v1.${batchId}`;
  return {
    listBatchIds: () => listKeySuffixes(storage, markerPrefix),
    read: (batchId) => guardStorage(secureStorage.getItem(getCodeKey(batchId))),
    async write(batchId, code) {
      await guardStorage(storage.setItem(markerPrefix + batchId, 'v1'));
      await guardStorage(secureStorage.setItem(getCodeKey(batchId), code));
    },
    async remove(batchId) {
      await guardStorage(secureStorage.removeItem(getCodeKey(batchId)));
      await guardStorage(storage.removeItem(markerPrefix + batchId));
    },
  };
}
