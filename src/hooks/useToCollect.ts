import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isDeepEqual } from '@/domain/collections';
import { filterStops, listLabels, type RouteFilter } from '@/domain/search';
import { applyStopOrder, summarizeDay } from '@/domain/stops';
import type { DaySummary, RouteLabel, Stop } from '@/domain/types';

import { useRuntime } from './useRuntime';
import { useRouteView } from './useSessionStores';

export interface ToCollectOptions extends RouteFilter {
  /** While true, a new position or route does not move the stops that are already listed. */
  isOrderFrozen: boolean;
}

export interface ToCollectView {
  /** The first one is the next stop. */
  openStops: Stop[];
  skippedStops: Stop[];
  doneStops: Stop[];
  /** Follows the label, which picks the driver's round, and not the search. */
  summary: DaySummary;
  labels: RouteLabel[];
  isLocationDenied: boolean;
}

function useStableOrder(stops: Stop[], isOrderFrozen: boolean): Stop[] {
  const [orderedIds, setOrderedIds] = useState<string[]>([]);
  const orderedStops = useMemo(
    () => (isOrderFrozen ? applyStopOrder(stops, orderedIds) : stops),
    [stops, orderedIds, isOrderFrozen],
  );
  const currentIds = orderedStops.map(({ id }) => id);
  if (!isDeepEqual(orderedIds, currentIds)) setOrderedIds(currentIds);
  return orderedStops;
}

export function useToCollect({ search, label, isOrderFrozen }: ToCollectOptions): ToCollectView {
  const { location } = useRuntime();
  const isLocationDenied = useStore(location.store, ({ isDenied }) => isDenied);
  const stops = useStableOrder(useRouteView(useShallow((view) => view.stops)), isOrderFrozen);
  const labels = useMemo(() => listLabels(stops.flatMap(({ slips }) => slips)), [stops]);
  const roundStops = useMemo(() => filterStops(stops, { search: '', label }), [stops, label]);

  useEffect(() => void location.request(), [location]);

  return useMemo(() => {
    const shownStops = filterStops(roundStops, { search, label: null });
    const listStops = (status: Stop['status']) =>
      shownStops.filter((stop) => stop.status === status);
    return {
      openStops: listStops('open'),
      skippedStops: listStops('skipped'),
      doneStops: listStops('done'),
      summary: summarizeDay(roundStops),
      labels,
      isLocationDenied,
    };
  }, [roundStops, search, labels, isLocationDenied]);
}
