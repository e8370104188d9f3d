import type { SyncState } from '@/domain/types';
import { coalesceTask } from '@/services/concurrency';
import { isRequestRefused } from '@/services/errors';

import type { WorkspaceScope } from './workspaceScope';

/**
 * Returns a function that sends the unsent site edits, oldest first, and never rejects. A refused
 * edit is kept and tried again, since the cause can be a role that the office then grants.
 */
export function createSiteEditSender(scope: WorkspaceScope): () => Promise<void> {
  const { services, localData } = scope;

  function recordSyncState(editId: string, syncState: SyncState): Promise<void> {
    return localData.record(({ siteEdits }) => ({
      siteEdits: siteEdits.map((item) => (item.id === editId ? { ...item, syncState } : item)),
    }));
  }

  return coalesceTask(async () => {
    for (const { id, edit, syncState } of localData.store.getState().siteEdits) {
      if (syncState === 'synced') continue;
      try {
        await scope.authorize((credentials) => services.api.sendSiteEdit(credentials, edit));
        await recordSyncState(id, 'synced');
      } catch (error) {
        if (!isRequestRefused(error)) return;
        await recordSyncState(id, 'failed');
      }
    }
  });
}
