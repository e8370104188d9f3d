import type { BatchSummary } from '@/domain/types';

import { useQueueState } from './useSessionStores';

export function useBatch(batchId: string): BatchSummary | null {
  return useQueueState(({ summaries }) => summaries.find(({ id }) => id === batchId) ?? null);
}
