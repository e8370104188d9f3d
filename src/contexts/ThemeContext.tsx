import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferences } from '@/hooks/usePreferences';
import { darkPalette, lightPalette, type ColorScheme, type Palette } from '@/theme';

import { useRequiredContext } from './useRequiredContext';

interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightPalette },
  dark: { colorScheme: 'dark', colors: darkPalette },
};

const ThemeContext = createContext<Theme | null>(null);
ThemeContext.displayName = 'ThemeContext';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { theme } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={THEMES[theme === 'system' ? systemScheme : theme]}>
      {children}
    </ThemeContext>
  );
}

/** Forces the light palette on its subtree, whatever the preference. */
export function LightTheme({ children }: PropsWithChildren): ReactElement {
  return <ThemeContext value={THEMES.light}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext);
}
