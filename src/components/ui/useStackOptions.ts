import { useTheme } from '@/contexts/ThemeContext';

interface StackOptions {
  headerShown: false;
  animation: 'slide_from_right';
  fullScreenGestureEnabled: false;
  contentStyle: { backgroundColor: string };
}

/** The `screenOptions` of every stack. `Screen` draws the header. */
export function useStackOptions(): StackOptions {
  const { colors } = useTheme();
  return {
    headerShown: false,
    animation: 'slide_from_right',
    // From iOS 26, a swipe anywhere goes back by default, and a glove slides on the keypad.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: colors.background },
  };
}
