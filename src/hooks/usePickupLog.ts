import { skipToken, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { Pickup, PickupsReply } from '@/api/types';

import { useRuntime } from './useRuntime';
import { useWorkspace } from './useSessionStores';

function flattenPages({ pages }: { pages: PickupsReply[] }): Pickup[] {
  return pages.flatMap(({ pickups }) => pickups);
}

export function usePickupLog(): UseInfiniteQueryResult<Pickup[]> {
  const { api } = useRuntime().services;
  const workspace = useWorkspace();
  return useInfiniteQuery({
    queryKey: [workspace?.path, 'pickups'],
    queryFn: workspace
      ? ({ pageParam }: { pageParam: number | null }) =>
          workspace.authorize((credentials) => api.getPickups(credentials, pageParam))
      : skipToken,
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }: PickupsReply) => nextCursor,
    select: flattenPages,
  });
}
