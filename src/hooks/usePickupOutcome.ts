import { getPickupOutcome, type PickupOutcome } from '@/domain/batchSummary';
import type { BatchSummary } from '@/domain/types';

import { useBatch } from './useBatch';
import { useIsOnline } from './useIsOnline';
import { useQueueState } from './useSessionStores';

export function usePickupOutcome(
  batchId: string,
): { outcome: PickupOutcome; batch: BatchSummary } | null {
  const batch = useBatch(batchId);
  const isOnline = useIsOnline();
  const isBackingOff = useQueueState(({ batches }) =>
    batches.some(({ state, failure }) => state === 'queued' && failure !== null),
  );
  return batch && { outcome: getPickupOutcome(batch, isOnline && !isBackingOff), batch };
}
