import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Company } from '@/api/types';

import { useRuntime } from './useRuntime';
import { useAccount } from './useSessionStores';

export function useCompanies(): UseQueryResult<Company[]> {
  const { api } = useRuntime().services;
  const account = useAccount();
  return useQuery({
    queryKey: [account?.path, 'companies'],
    queryFn: account
      ? () => account.authorize((credentials) => api.getCompanies(credentials))
      : skipToken,
  });
}
