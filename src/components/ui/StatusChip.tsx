import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { getToneColors, radii, spacing, toneTokens, type Tone } from '@/theme';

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

  return (
    <View style={[styles.chip, { backgroundColor: getToneColors(colors, tone).tint }]}>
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
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
});
