import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorStatus, isServerUnreachable } from '@/services/errors';

export interface NetworkState {
  /** What the operating system last reported, which can be stale. */
  isDeviceOnline: boolean;
  /** The latest evidence, from the operating system or from a request. */
  isOnline: boolean;
}

export interface Network {
  store: StoreApi<NetworkState>;
  /** Settles as `request`, and records whether the server answered it. */
  observeRequest<Result>(request: Promise<Result>): Promise<Result>;
}

export function createNetwork(): Network {
  const store = createStore<NetworkState>(() => ({ isDeviceOnline: true, isOnline: true }));
  return {
    store,
    async observeRequest(request) {
      try {
        const result = await request;
        store.setState({ isOnline: true });
        return result;
      } catch (error) {
        if (isServerUnreachable(error)) store.setState({ isOnline: false });
        else if (getErrorStatus(error) !== null) store.setState({ isOnline: true });
        throw error;
      }
    },
  };
}
