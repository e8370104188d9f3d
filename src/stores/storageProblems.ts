import { createStore, type StoreApi } from 'zustand/vanilla';

export type StorageProblem =
  'QUEUE_UNREADABLE' | 'ROUTE_UNREADABLE' | 'LOCAL_DATA_UNREADABLE' | 'WRITE_FAILED';

export interface StorageProblems {
  store: StoreApi<{ problems: StorageProblem[] }>;
  report(problem: StorageProblem): void;
  /** For a write that no user is waiting on. Resolves to whether `write` succeeded. */
  reportFailedWrite(write: Promise<unknown>): Promise<boolean>;
  dismissAll(): void;
}

export function createStorageProblems(): StorageProblems {
  const store = createStore<{ problems: StorageProblem[] }>(() => ({ problems: [] }));

  function report(problem: StorageProblem): void {
    const { problems } = store.getState();
    if (!problems.includes(problem)) store.setState({ problems: [...problems, problem] });
  }

  return {
    store,
    report,
    async reportFailedWrite(write) {
      try {
        await write;
        return true;
      } catch {
        report('WRITE_FAILED');
        return false;
      }
    },
    dismissAll: () => store.setState({ problems: [] }),
  };
}
