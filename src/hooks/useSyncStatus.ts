import { useShallow } from 'zustand/react/shallow';

import { countBatches } from '@/domain/batchSummary';
import { isPdfCurrent } from '@/domain/pdfs';
import type { AppErrorCode } from '@/domain/types';
import { EMPTY_PDF_INDEX, IDLE_PDF_ACTIVITY, type PdfActivity } from '@/services/route/pdfSync';

import { useIsOnline } from './useIsOnline';
import { useRouteStatus } from './useRouteStatus';
import { useOptionalStore, useQueueState, useRouteState, useWorkspace } from './useSessionStores';

export interface SyncStatus {
  isOnline: boolean;
  isRefreshing: boolean;
  refreshedAt: string | null;
  isStale: boolean;
  refreshError: AppErrorCode | null;
  /** Batches that will be sent with no action from the driver. */
  pendingCount: number;
  /** Batches that need the driver's attention. */
  failedCount: number;
  /** Batches that the register can still receive. They block an environment switch. */
  unsentCount: number;
  pdfs: PdfActivity & { storedCount: number; totalCount: number };
  isReadyOffline: boolean;
}

export function useSyncStatus(): SyncStatus {
  const isOnline = useIsOnline();
  const { isRefreshing, refreshedAt, isStale, error } = useRouteStatus();
  const batchCounts = useQueueState(useShallow(({ summaries }) => countBatches(summaries)));
  const { snapshot, isStored } = useRouteState((state) => state);
  const pdfSync = useWorkspace()?.pdfs;
  const slips = snapshot?.route.slips ?? [];
  const activity = useOptionalStore(pdfSync?.activity, IDLE_PDF_ACTIVITY, (state) => state);
  const storedCount = useOptionalStore(
    pdfSync?.index,
    EMPTY_PDF_INDEX,
    ({ records }) => slips.filter((slip) => isPdfCurrent(records, slip)).length,
  );
  return {
    isOnline,
    isRefreshing,
    refreshedAt,
    isStale,
    refreshError: error,
    ...batchCounts,
    pdfs: { ...activity, storedCount, totalCount: slips.length },
    isReadyOffline: isStored && storedCount === slips.length,
  };
}
