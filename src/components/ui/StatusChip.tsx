import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { getToneColors, radii, toneTokens, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusChipProps {
  tone: Tone;
  icon: IconName;
  label: string;
}

export function StatusChip({ tone, icon, label }: StatusChipProps): ReactElement {
  const { colors } = useTheme();
  const { foreground } = toneTokens[tone];
  const { tint } = getToneColors(colors, tone);
  // The neutral tint is too close to the brand tint to outline a chip by itself.
  const borderColor = tone === 'neutral' ? colors.divider : tint;

  return (
    <View style={[styles.chip, { backgroundColor: tint, borderColor }]}>
      <Icon name={icon} size={16} color={foreground} />
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radii.lg,
  },
});
