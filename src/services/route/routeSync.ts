import { QueryObserver } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SlipResult } from '@/api/types';
import { listUnreflectedResults } from '@/domain/batchState';
import type { AppErrorCode, QueuedBatch } from '@/domain/types';
import type { RouteSnapshot } from '@/services/api/types';
import { coalesceTask } from '@/services/concurrency';
import type { Unsubscribe } from '@/services/device/types';
import { getErrorCode } from '@/services/errors';
import { adaptFileStorage, createStoredValue } from '@/services/storage/storedValue';

import type { WorkspaceScope } from './workspaceScope';

/** Polling keeps the route correct while the socket is down. */
const POLL_INTERVAL_MS = 5 * 60_000;
const POLL_INTERVAL_AFTER_ERROR_MS = 30_000;

export interface RouteState {
  snapshot: RouteSnapshot | null;
  /** False when the snapshot is in memory only, because writing it failed. */
  isStored: boolean;
  isRefreshing: boolean;
  error: AppErrorCode | null;
}

export const EMPTY_ROUTE_STATE: RouteState = {
  snapshot: null,
  isStored: false,
  isRefreshing: false,
  error: null,
};

export interface RouteSync {
  store: StoreApi<RouteState>;
  load(): Promise<void>;
  /** Never rejects: a failure is in the store. */
  refresh(): Promise<void>;
  /** Refreshes now, then at intervals. */
  startPolling(): Unsubscribe;
}

function markReflected(batch: QueuedBatch, results: readonly SlipResult[]): QueuedBatch {
  const slipIds = listUnreflectedResults(batch)
    .filter((result) => results.includes(result))
    .map(({ slipId }) => slipId);
  return { ...batch, reflectedSlipIds: [...batch.reflectedSlipIds, ...slipIds] };
}

export function createRouteSync(
  scope: WorkspaceScope,
  onRefreshed: (refresh: { wasOffline: boolean }) => Promise<void>,
): RouteSync {
  const { services, queue, localData, storageProblems, network, clock } = scope;
  const store = createStore<RouteState>(() => EMPTY_ROUTE_STATE);
  // A file, because Android cannot read back an AsyncStorage value over 2 MB.
  const storedSnapshot = createStoredValue<RouteSnapshot>({
    storage: adaptFileStorage(services.files),
    key: `${scope.path}/route.json`,
    format: {
      version: 1,
      isValid: ({ route }) => [route.slips, route.points].every(Array.isArray),
    },
    onUnreadable: () => storageProblems.report('ROUTE_UNREADABLE'),
  });

  /** Returns a function that takes the changes that the server holds by now out of the overlay. */
  function captureAnsweredChanges(): () => Promise<void> {
    const answeredBatches = queue.store
      .getState()
      .batches.filter(({ payload }) => payload.company === scope.company)
      .map((batch) => ({ id: batch.payload.id, results: listUnreflectedResults(batch) }))
      .filter(({ results }) => results.length > 0);
    const sentEdits = localData.store
      .getState()
      .siteEdits.filter(({ syncState }) => syncState === 'synced');
    return async () => {
      for (const { id, results } of answeredBatches) {
        await queue.record(id, (batch) => markReflected(batch, results));
      }
      await localData.record(({ siteEdits }) => ({
        refreshedAt: clock.getNow().toISOString(),
        siteEdits: siteEdits.filter((edit) => !sentEdits.includes(edit)),
      }));
    };
  }

  async function downloadRoute(): Promise<null> {
    const previous = store.getState();
    const wasOffline = !network.store.getState().isOnline;
    const releaseAnsweredChanges = captureAnsweredChanges();
    const etag = previous.isStored ? (previous.snapshot?.etag ?? null) : null;
    const snapshot = await scope.authorize((credentials) =>
      services.api.getRoute(credentials, etag),
    );
    if (snapshot) {
      const isStored = await storageProblems.reportFailedWrite(storedSnapshot.write(snapshot));
      store.setState({ snapshot, isStored });
    }
    if (store.getState().isStored) await releaseAnsweredChanges();
    await onRefreshed({ wasOffline });
    return null;
  }

  const observer = new QueryObserver(scope.queryClient, {
    queryKey: [scope.path, 'route'],
    queryFn: downloadRoute,
    refetchInterval: ({ state }) => (state.error ? POLL_INTERVAL_AFTER_ERROR_MS : POLL_INTERVAL_MS),
    // The runtime refreshes on these events, which React Query does not see on a phone.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });

  return {
    store,
    async load() {
      const snapshot = await storedSnapshot.read();
      if (snapshot) store.setState({ snapshot, isStored: true });
    },
    refresh: coalesceTask(async () => {
      // A poll that is under way may predate the change that this refresh is for.
      if (observer.getCurrentResult().isFetching) await observer.refetch({ cancelRefetch: false });
      await observer.refetch({ cancelRefetch: false });
    }),
    startPolling() {
      const unsubscribe = observer.subscribe(({ isFetching, error }) => {
        store.setState({ isRefreshing: isFetching, error: error && getErrorCode(error) });
      });
      return () => {
        unsubscribe();
        store.setState({ isRefreshing: false });
      };
    },
  };
}
