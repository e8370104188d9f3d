import type { Actions } from '@/services/actions/createActions';

import { useRuntime } from './useRuntime';

export function useActions(): Actions {
  return useRuntime().actions;
}
