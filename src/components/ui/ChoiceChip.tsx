import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceChip({ label, icon, isSelected, onPress }: ChoiceChipProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? 'brandForeground' : 'foreground';
  const shownIcon = isSelected ? 'checkmark' : icon;

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      isRepeatable
      onPress={onPress}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.brandTint, borderColor: colors.brand }
          : { backgroundColor: colors.surfaceInset, borderColor: colors.divider },
      ]}
    >
      {shownIcon && <Icon name={shownIcon} size={20} color={color} />}
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: sizes.target / 2,
  },
});
