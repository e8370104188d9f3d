import { useMemo } from 'react';

import type { RouteSlip } from '@/domain/types';
import { useOnBoard } from '@/hooks/useOnBoard';

/** Returns what an inspector can find on this vehicle, including loads whose signature was refused. */
export function useInspectedSlips(): RouteSlip[] {
  const { facilities, refusedLoads } = useOnBoard('vehicle');
  return useMemo(
    () => [...facilities.flatMap(({ slips }) => slips), ...refusedLoads],
    [facilities, refusedLoads],
  );
}
