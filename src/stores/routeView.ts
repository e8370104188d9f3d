import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  buildRouteView,
  EMPTY_ROUTE_VIEW,
  type LoadScope,
  type RouteView,
} from '@/domain/routeView';
import type { RouteState } from '@/services/route/routeSync';
import type { WorkspaceScope } from '@/services/route/workspaceScope';

export interface RouteViewStore {
  store: StoreApi<RouteView>;
  /** The choice of the switch on On board. */
  loadScope: StoreApi<LoadScope>;
}

/** Keeps a `RouteView` in step with the route, the queue, the local data and the position. */
export function createRouteViewStore(
  { company, queue, localData, location, clock }: WorkspaceScope,
  routeStore: StoreApi<RouteState>,
): RouteViewStore {
  const store = createStore<RouteView>(() => EMPTY_ROUTE_VIEW);

  function rebuildView(): void {
    const sources = {
      ...localData.store.getState(),
      route: routeStore.getState().snapshot?.route ?? null,
      batches: queue.store.getState().batches.filter(({ payload }) => payload.company === company),
      devicePosition: location.store.getState().fix,
      now: clock.getNow(),
    };
    store.setState(buildRouteView(sources, store.getState()));
  }

  // The end of each refresh, failed or not, also moves the view to a new day.
  routeStore.subscribe((state, previous) => {
    const hasRefreshEnded = previous.isRefreshing && !state.isRefreshing;
    if (state.snapshot !== previous.snapshot || hasRefreshEnded) rebuildView();
  });
  location.store.subscribe((state, previous) => {
    if (state.fix !== previous.fix) rebuildView();
  });
  queue.store.subscribe(rebuildView);
  localData.store.subscribe(rebuildView);
  rebuildView();

  return { store, loadScope: createStore<LoadScope>(() => 'vehicle') };
}
