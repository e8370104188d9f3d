import { useEffect, useState } from 'react';

import { useRuntime } from './useRuntime';

const TICK_INTERVAL_MS = 30_000;

/** Returns the server-corrected time, and renders again as it passes. */
export function useNow(): Date {
  const { clock } = useRuntime();
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => {
    const intervalId = setInterval(() => setNow(clock.getNow()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock]);
  return now;
}
