import { useStore } from 'zustand';

import type { StorageProblem } from '@/stores/storageProblems';

import { useRuntime } from './useRuntime';

export function useStorageProblems(): StorageProblem[] {
  return useStore(useRuntime().storageProblems.store, ({ problems }) => problems);
}
