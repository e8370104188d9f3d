import { useContext } from 'react';

import { RuntimeContext } from '@/contexts/RuntimeContext';
import type { Runtime } from '@/services/runtime';

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeProvider');
  return runtime;
}
