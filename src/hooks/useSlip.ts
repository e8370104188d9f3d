import type { RouteSlip } from '@/domain/types';

import { useRouteView } from './useSessionStores';

export function useSlip(slipId: string): RouteSlip | null {
  return useRouteView(({ slipsById }) => slipsById.get(slipId) ?? null);
}
