import { useWindowDimensions } from 'react-native';

const TALL_WINDOW_HEIGHT = 760;

/** True when a keypad and the main button leave room for about three lines. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < TALL_WINDOW_HEIGHT;
}
