import { QueryClient } from '@tanstack/react-query';

import { createClock, type Clock } from '@/stores/clock';
import { createIdentity, type Identity } from '@/stores/identity';
import { createLocationTracker, type LocationTracker } from '@/stores/location';
import { createNetwork, type Network } from '@/stores/network';
import type { PersistedStore, PersistenceContext } from '@/stores/persistedStore';
import { createPreferences, type Preferences } from '@/stores/preferences';
import { createStorageProblems } from '@/stores/storageProblems';

import { createTokenStorage, type TokenStorage } from './auth/tokenStorage';
import type { Services } from './types';

/** The services and the state that do not depend on who is signed in. */
export interface AppContext extends PersistenceContext {
  services: Services;
  queryClient: QueryClient;
  preferences: PersistedStore<Preferences>;
  identity: PersistedStore<Identity>;
  tokenStorage: TokenStorage;
  clock: Clock;
  network: Network;
  location: LocationTracker;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The phone's network state can be wrong, so every request is tried. Each key starts with its user's path.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      // A mutation's variables can hold a producer code.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function createAppContext(services: Services): AppContext {
  const persistence = { storage: services.storage, storageProblems: createStorageProblems() };
  return {
    ...persistence,
    services,
    queryClient: createQueryClient(),
    preferences: createPreferences(persistence),
    identity: createIdentity(persistence),
    tokenStorage: createTokenStorage(services.secureStorage),
    clock: createClock(persistence),
    network: createNetwork(),
    location: createLocationTracker(services.location),
  };
}
