import { useCallback, useState } from 'react';

import { selectAllSlips } from '@/domain/selection';
import type { RouteSlip } from '@/domain/types';

export interface SlipSelection {
  selectedSlips: RouteSlip[];
  /** No other slip can join the selection. */
  isComplete: boolean;
  toggleSlip(slipId: string): void;
  toggleAll(): void;
}

/** A lone slip starts selected. A slip that a refresh removes or blocks leaves the selection. */
export function useSlipSelection(slips: RouteSlip[]): SlipSelection {
  const [selectedIds, setSelectedIds] = useState(() =>
    slips.length === 1 ? slips.map(({ id }) => id) : [],
  );
  const selectedSlips = selectAllSlips(slips.filter(({ id }) => selectedIds.includes(id)));
  const completedSlips = selectAllSlips([...new Set([...selectedSlips, ...slips])]);
  const isComplete = selectedSlips.length > 0 && selectedSlips.length === completedSlips.length;

  const toggleSlip = useCallback((slipId: string) => {
    setSelectedIds((ids) =>
      ids.includes(slipId) ? ids.filter((id) => id !== slipId) : [...ids, slipId],
    );
  }, []);

  function toggleAll(): void {
    setSelectedIds(isComplete ? [] : completedSlips.map(({ id }) => id));
  }

  return { selectedSlips, isComplete, toggleSlip, toggleAll };
}
