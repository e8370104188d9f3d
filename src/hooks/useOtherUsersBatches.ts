import { useQuery } from '@tanstack/react-query';

import { countOtherUsersBatches, type UnsentBatchCount } from '@/services/queue/batchStorage';

import { useServices } from './useServices';
import { useSession } from './useSession';

/** Returns null when no other user has an unsent batch on this phone. */
export function useOtherUsersBatches(): UnsentBatchCount | null {
  const { storage } = useServices();
  const { env, user } = useSession();
  const userId = user?.id ?? null;
  const { data } = useQuery({
    queryKey: [env, userId, 'otherUsersBatches'],
    queryFn: () => countOtherUsersBatches(storage, env, userId),
  });
  return data && data.count > 0 ? data : null;
}
