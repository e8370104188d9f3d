import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/theme';

// Heights between the system bars, in dp.
const MIN_HEIGHT_FOR_SLIP_LINES = 720;
const MIN_HEIGHT_FOR_FOOTER = 820;

interface CodeLayout {
  /** The slips are reduced to their count and total. */
  isCompact: boolean;
  /** Confirm is a button under the keypad; otherwise it is one of the keys. */
  hasFooter: boolean;
}

/** Chooses what a code screen shows so that every key is in view without scrolling. */
export function useCodeLayout(hasOwnerChoice: boolean): CodeLayout {
  const windowHeight = useWindowDimensions().height;
  const { top, bottom } = useSafeAreaInsets();
  const height = windowHeight - top - bottom - (hasOwnerChoice ? sizes.primaryButton : 0);

  return {
    isCompact: height < MIN_HEIGHT_FOR_SLIP_LINES,
    hasFooter: height >= MIN_HEIGHT_FOR_FOOTER,
  };
}
