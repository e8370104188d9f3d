import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { InspectionLink } from '@/api/types';

import { useRuntime } from './useRuntime';
import { useWorkspace } from './useSessionStores';

/** The platform's link is valid for 30 minutes. */
const RENEWAL_INTERVAL_MS = 20 * 60_000;

export function useInspectionLink(slipId: string): UseQueryResult<InspectionLink> {
  const { api } = useRuntime().services;
  const workspace = useWorkspace();
  return useQuery({
    queryKey: [workspace?.path, 'inspectionLink', slipId],
    queryFn: workspace
      ? () => workspace.authorize((credentials) => api.createInspectionLink(credentials, slipId))
      : skipToken,
    refetchInterval: RENEWAL_INTERVAL_MS,
    // A link from an earlier visit may have expired.
    gcTime: 0,
  });
}
