import type { StatusChipProps } from '@/components/ui';
import type { useSyncStatus } from '@/hooks/useSyncStatus';
import type { Translations } from '@/i18n';

type SyncStatus = ReturnType<typeof useSyncStatus>;

/** Returns the most urgent fact about the queue, the route and the PDFs, in that order. */
export function summarizeSync({ sync }: Translations, status: SyncStatus): StatusChipProps {
  const { failedCount, pendingCount, pdfs } = status;
  const pendingLabel = sync.pendingCount(pendingCount);

  if (failedCount > 0) {
    const labels = [sync.failedCount(failedCount), ...(pendingCount > 0 ? [pendingLabel] : [])];
    return { tone: 'failed', icon: 'alert-circle', label: labels.join(' · ') };
  }
  if (pendingCount > 0) return { tone: 'pending', icon: 'time', label: pendingLabel };
  if (status.isRefreshing) return { tone: 'neutral', icon: 'sync', label: sync.refreshing };
  if (status.refreshedAt === null) {
    return { tone: 'pending', icon: 'warning', label: sync.notStored };
  }
  if (status.isOnline && status.refreshError) {
    return { tone: 'pending', icon: 'warning', label: sync.refreshFailed };
  }
  if (status.isStale) return { tone: 'pending', icon: 'warning', label: sync.stale };
  if (status.isReadyOffline) {
    return { tone: 'synced', icon: 'checkmark-circle', label: sync.readyOffline };
  }
  if (pdfs.isDownloading) {
    const label = sync.pdfProgress(pdfs.storedCount, pdfs.totalCount);
    return { tone: 'brand', icon: 'arrow-down-circle', label };
  }
  // With no PDF missing, it is the route itself that the phone could not store.
  const missingCount = pdfs.totalCount - pdfs.storedCount;
  const label = missingCount > 0 ? sync.pdfsMissing(missingCount) : sync.notStored;
  return { tone: 'pending', icon: 'warning', label };
}
