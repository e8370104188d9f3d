import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fontFamilies } from './typography';

/** Returns true once the bundled fonts have loaded or failed; the system font is the fallback. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: SourceSans3_400Regular,
    [fontFamilies.semibold]: SourceSans3_600SemiBold,
    [fontFamilies.bold]: SourceSans3_700Bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
