import type { Stop } from '@/domain/types';

import { useRouteView } from './useSessionStores';

export function useStop(pointId: string): Stop | null {
  return useRouteView(({ stops }) => stops.find(({ id }) => id === pointId) ?? null);
}
