import * as Haptics from 'expo-haptics';

import type { HapticPattern, HapticsService } from './types';

const PATTERNS: Record<HapticPattern, () => Promise<void>> = {
  keyPress: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  sent: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  saved: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const haptics: HapticsService = {
  play(pattern) {
    PATTERNS[pattern]().catch(console.warn);
  },
};
