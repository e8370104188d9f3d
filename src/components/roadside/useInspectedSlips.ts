import { useMemo } from 'react';

import { isOnVehicle } from '@/domain/facilities';
import type { RouteSlip } from '@/domain/types';
import { useOnBoard } from '@/hooks/useOnBoard';

/**
 * Returns what an inspector can find on the current vehicle, whatever the scope of On board,
 * including the loads whose signature was refused.
 */
export function useInspectedSlips(): RouteSlip[] {
  const { facilities, betweenLegs, refusedLoads, plates } = useOnBoard();

  return useMemo(() => {
    const carriedSlips = [...facilities.flatMap(({ slips }) => slips), ...betweenLegs];
    const refusedIds = new Set(refusedLoads.map(({ id }) => id));
    const vehicleSlips = carriedSlips.filter(
      (slip) => !refusedIds.has(slip.id) && (plates.length === 0 || isOnVehicle(slip, plates)),
    );
    return [...vehicleSlips, ...refusedLoads];
  }, [facilities, betweenLegs, refusedLoads, plates]);
}
