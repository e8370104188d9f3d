import { useMemo } from 'react';

import { indexById } from '@/domain/collections';
import type { RouteSlip } from '@/domain/types';
import { useOnBoard } from '@/hooks/useOnBoard';

/**
 * Returns what an inspector can find on the current vehicle, whatever the scope of On board,
 * including the loads whose signature was refused.
 */
export function useInspectedSlips(): RouteSlip[] {
  const { facilities, betweenLegs, refusedLoads } = useOnBoard('vehicle');

  return useMemo(() => {
    const slips = [...facilities.flatMap((facility) => facility.slips), ...betweenLegs];
    // A slip can be both between legs and refused.
    return [...indexById([...slips, ...refusedLoads]).values()];
  }, [facilities, betweenLegs, refusedLoads]);
}
