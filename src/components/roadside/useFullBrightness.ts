import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/hooks/useServices';

/** Keeps the display on, at full brightness, while the screen has focus. */
export function useFullBrightness(): void {
  const { display } = useServices();
  useFocusEffect(useCallback(() => display.activateFullBrightness(), [display]));
}
