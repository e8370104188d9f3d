import type { CompanyCredentials } from '@/services/api/types';
import type { AppContext } from '@/services/appContext';
import type { BatchQueue } from '@/services/queue/batchQueue';
import type { LocalData } from '@/stores/localData';
import type { PersistedStore } from '@/stores/persistedStore';

/** What the parts of one workspace share. */
export interface WorkspaceScope extends AppContext {
  /** The company's `orgId`. */
  company: string;
  /** Environment, user and company: the prefix of storage keys, file paths and query keys. */
  path: string;
  queue: BatchQueue;
  localData: PersistedStore<LocalData>;
  authorize<Result>(request: (credentials: CompanyCredentials) => Promise<Result>): Promise<Result>;
}
