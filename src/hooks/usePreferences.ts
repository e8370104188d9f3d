import { useStore } from 'zustand';

import type { Preferences } from '@/stores/preferences';

import { useRuntime } from './useRuntime';

export function usePreferences(): Preferences {
  return useStore(useRuntime().preferences.store);
}
