import { useTheme } from '@/contexts/ThemeContext';

interface StackOptions {
  headerShown: false;
  animation: 'slide_from_right';
  contentStyle: { backgroundColor: string };
}

/** The `screenOptions` of every stack. `Screen` draws the header. */
export function useStackOptions(): StackOptions {
  const { colors } = useTheme();
  return {
    headerShown: false,
    animation: 'slide_from_right',
    contentStyle: { backgroundColor: colors.background },
  };
}
