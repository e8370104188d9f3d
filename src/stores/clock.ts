import { createPersistedStore, type PersistenceContext } from './persistedStore';

/** The Date header has a resolution of one second, and the reply takes time to arrive. */
const OFFSET_TOLERANCE_MS = 5_000;

/** The phone's clock, corrected by the offset seen in the server's last reply. */
export interface Clock {
  load(): Promise<void>;
  getNow(): Date;
  recordOffset(offsetMs: number): void;
}

export function createClock(context: PersistenceContext): Clock {
  const { store, load, record } = createPersistedStore(context, {
    key: 'clock',
    version: 1,
    initialState: { offsetMs: 0 },
  });
  return {
    load,
    getNow: () => new Date(Date.now() + store.getState().offsetMs),
    recordOffset(offsetMs) {
      if (Math.abs(offsetMs - store.getState().offsetMs) <= OFFSET_TOLERANCE_MS) return;
      void record(() => ({ offsetMs }));
    },
  };
}
