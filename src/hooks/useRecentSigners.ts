import { useShallow } from 'zustand/react/shallow';

import { useLocalData } from './useSessionStores';

/** Returns the names that last signed at the point, newest first. */
export function useRecentSigners(pointId: string): string[] {
  return useLocalData(
    useShallow(({ recentSigners }) =>
      recentSigners.filter((signer) => signer.pointId === pointId).map(({ name }) => name),
    ),
  );
}
