import type { FamilyCount } from '@/api/types';
import { isRouteStale } from '@/domain/dates';
import type { AppErrorCode } from '@/domain/types';

import { useNow } from './useNow';
import { useLocalData, useRouteState } from './useSessionStores';

export interface RouteStatus {
  hasRoute: boolean;
  isRefreshing: boolean;
  refreshedAt: string | null;
  isStale: boolean;
  error: AppErrorCode | null;
  otherFamilyCounts: FamilyCount[];
}

export function useRouteStatus(): RouteStatus {
  const { snapshot, isRefreshing, error } = useRouteState((state) => state);
  // The time is stored apart from the route's file, and outlives it.
  const refreshedAt = useLocalData((data) => snapshot && data.refreshedAt);
  const now = useNow();
  return {
    hasRoute: snapshot !== null,
    isRefreshing,
    refreshedAt,
    isStale: refreshedAt !== null && isRouteStale(refreshedAt, now),
    error,
    otherFamilyCounts: snapshot?.route.otherFamilyCounts ?? [],
  };
}
