import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MeasuredPosition } from '@/api/types';
import { raceTimeout } from '@/services/concurrency';
import type { LocationFix, LocationService } from '@/services/device/types';

const MAX_SITE_FIX_AGE_MS = 2 * 60_000;
const MAX_SITE_ACCURACY_METERS = 100;
const MEASUREMENT_TIMEOUT_MS = 20_000;

export interface LocationState {
  isDenied: boolean;
  fix: LocationFix | null;
}

export type Measurement =
  { position: MeasuredPosition } | { problem: 'denied' | 'noSignal' | 'inaccurate' };

/** No method rejects, and only `measurePosition` waits for a signal. */
export interface LocationTracker {
  store: StoreApi<LocationState>;
  /** Prompts for the permission if the user has not answered yet. */
  request(): Promise<void>;
  /** Never prompts. */
  refresh(): Promise<void>;
  /** Returns the last fix if it is fresh and accurate enough to be a site's position. */
  getSitePosition(): MeasuredPosition | null;
  measurePosition(): Promise<Measurement>;
}

function toSitePosition({ timestamp, ...position }: LocationFix): MeasuredPosition | null {
  const isFresh = Date.now() - timestamp <= MAX_SITE_FIX_AGE_MS;
  return isFresh && position.accuracyMeters <= MAX_SITE_ACCURACY_METERS ? position : null;
}

export function createLocationTracker(location: LocationService): LocationTracker {
  const store = createStore<LocationState>(() => ({ isDenied: false, fix: null }));

  async function recordFix(pendingFix: Promise<LocationFix | null>): Promise<LocationFix | null> {
    const fix = await pendingFix.catch(() => null);
    const { isDenied, fix: previousFix } = store.getState();
    if (fix && !isDenied && fix.timestamp >= (previousFix?.timestamp ?? 0)) store.setState({ fix });
    return fix;
  }

  async function requestPermission(): Promise<boolean> {
    const isGranted = await location.requestPermission().catch(() => false);
    store.setState(isGranted ? { isDenied: false } : { isDenied: true, fix: null });
    return isGranted;
  }

  function startLocating(): void {
    void recordFix(location.getLastKnownFix());
    void recordFix(location.getCurrentFix());
  }

  return {
    store,
    async request() {
      if (await requestPermission()) startLocating();
    },
    async refresh() {
      if (await location.hasPermission().catch(() => false)) {
        store.setState({ isDenied: false });
        startLocating();
      } else if (store.getState().fix) {
        store.setState({ isDenied: true, fix: null });
      }
    },
    getSitePosition() {
      const { fix } = store.getState();
      return fix && toSitePosition(fix);
    },
    async measurePosition() {
      if (!(await requestPermission())) return { problem: 'denied' };
      const pendingFix = recordFix(location.getCurrentFix());
      const fix = await raceTimeout(pendingFix, MEASUREMENT_TIMEOUT_MS, () => null);
      if (!fix) return { problem: 'noSignal' };
      const position = toSitePosition(fix);
      return position ? { position } : { problem: 'inaccurate' };
    },
  };
}
