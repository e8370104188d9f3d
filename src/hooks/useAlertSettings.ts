import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AlertSettings } from '@/api/types';

import { useRuntime } from './useRuntime';
import { useWorkspace } from './useSessionStores';

export function useAlertSettings(): UseQueryResult<AlertSettings> {
  const { api } = useRuntime().services;
  const workspace = useWorkspace();
  return useQuery({
    queryKey: [workspace?.path, 'alertSettings'],
    queryFn: workspace
      ? () => workspace.authorize((credentials) => api.getAlertSettings(credentials))
      : skipToken,
  });
}
