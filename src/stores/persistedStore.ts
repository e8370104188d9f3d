import { createStore, type StoreApi } from 'zustand/vanilla';

import { isDeepEqual } from '@/domain/collections';
import { createMutex } from '@/services/concurrency';
import type { KeyValueStorage } from '@/services/device/types';
import { createStoredValue } from '@/services/storage/storedValue';

import type { StorageProblems } from './storageProblems';

export interface PersistenceContext {
  storage: KeyValueStorage;
  storageProblems: StorageProblems;
}

type Updater<State> = (state: State) => Partial<State>;

/**
 * Unlike zustand's `persist` middleware, it lets a caller wait for the write, and it keeps a value
 * that it cannot read.
 */
export interface PersistedStore<State> {
  store: StoreApi<State>;
  load(): Promise<void>;
  /** Writes, then changes the state. Rejects with STORAGE_FAILED and no change. */
  save(update: Updater<State>): Promise<void>;
  /** Changes the state even if the write fails, which is then reported. */
  record(update: Updater<State>): Promise<void>;
}

export function createPersistedStore<State extends object>(
  { storage, storageProblems }: PersistenceContext,
  { key, version, initialState }: { key: string; version: number; initialState: State },
): PersistedStore<State> {
  const store = createStore<State>(() => initialState);
  const runExclusive = createMutex();
  const storedValue = createStoredValue<State>({
    storage,
    key,
    format: { version, isValid: (data) => Object.keys(initialState).every((name) => name in data) },
    onUnreadable: () => storageProblems.report('LOCAL_DATA_UNREADABLE'),
  });

  async function load(): Promise<void> {
    const state = await storedValue.read();
    if (state) store.setState(state);
  }

  function commit(update: Updater<State>, write: (state: State) => Promise<unknown>) {
    return runExclusive(async () => {
      // A read failure can be transient: start from the stored value if it is readable again.
      if (storedValue.isUnreadable()) await load();
      const state = { ...store.getState(), ...update(store.getState()) };
      if (isDeepEqual(store.getState(), state)) return;
      await write(state);
      store.setState(state);
    });
  }

  return {
    store,
    load: () => runExclusive(load),
    save: (update) => commit(update, storedValue.write),
    record: (update) =>
      commit(update, (state) => storageProblems.reportFailedWrite(storedValue.write(state))),
  };
}
