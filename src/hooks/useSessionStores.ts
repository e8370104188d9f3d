import { useMemo } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { EMPTY_ROUTE_VIEW, type RouteView } from '@/domain/routeView';
import type { Account } from '@/services/account';
import { EMPTY_QUEUE, type QueueState } from '@/services/queue/batchQueue';
import { EMPTY_ROUTE_STATE, type RouteState } from '@/services/route/routeSync';
import type { Workspace } from '@/services/route/workspace';
import { EMPTY_LOCAL_DATA, type LocalData } from '@/stores/localData';

import { useRuntime } from './useRuntime';

/** Selects from `store`, or from `emptyState` while nobody is signed in or no company is chosen. */
export function useOptionalStore<State, Value>(
  store: StoreApi<State> | undefined,
  emptyState: State,
  select: (state: State) => Value,
): Value {
  const availableStore = useMemo(() => store ?? createStore(() => emptyState), [store, emptyState]);
  return useStore(availableStore, select);
}

export function useAccount(): Account | null {
  return useStore(useRuntime().session.store, ({ account }) => account);
}

export function useWorkspace(): Workspace | null {
  return useStore(useRuntime().session.store, ({ workspace }) => workspace);
}

export function useQueueState<Value>(select: (state: QueueState) => Value): Value {
  return useOptionalStore(useAccount()?.queue.store, EMPTY_QUEUE, select);
}

export function useRouteState<Value>(select: (state: RouteState) => Value): Value {
  return useOptionalStore(useWorkspace()?.route.store, EMPTY_ROUTE_STATE, select);
}

export function useRouteView<Value>(select: (view: RouteView) => Value): Value {
  return useOptionalStore(useWorkspace()?.view.store, EMPTY_ROUTE_VIEW, select);
}

export function useLocalData<Value>(select: (data: LocalData) => Value): Value {
  return useOptionalStore(useWorkspace()?.localData.store, EMPTY_LOCAL_DATA, select);
}
