import { useShallow } from 'zustand/react/shallow';

import { listPendingActions } from '@/domain/batchSummary';
import type { BatchSummary } from '@/domain/types';

import { useQueueState } from './useSessionStores';

export function usePendingActions(): BatchSummary[] {
  return useQueueState(useShallow(({ summaries }) => listPendingActions(summaries)));
}
