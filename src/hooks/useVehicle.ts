import { useLocalData } from './useSessionStores';

/** Returns the current vehicle's plates: none, the truck's, or the truck's and the trailer's. */
export function useVehicle(): string[] {
  return useLocalData(({ plates }) => plates);
}
