import type { Environment } from '@/api/types';
import type { ListableStorage } from '@/services/device/types';
import { guardStorage } from '@/services/errors';

export interface AccountId {
  env: Environment;
  userId: string;
}

/** Returns the path segment that separates one user's data from every other user's. */
export function getAccountPath({ env, userId }: AccountId): string {
  return `${env}/${encodeURIComponent(userId)}`;
}

export async function listKeySuffixes(storage: ListableStorage, prefix: string): Promise<string[]> {
  const keys = await guardStorage(storage.getAllKeys());
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
