import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 4;
const SELECTED_LOOKS = {
  filled: { fill: 'brandFill', border: 'brandFill', label: 'onBrand' },
  quiet: { fill: 'surfaceCard', border: 'brand', label: 'brandForeground' },
  disabled: { fill: 'divider', border: 'divider', label: 'foreground' },
} as const;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
  isDisabled?: boolean;
  /** Outlines the selected segment instead of filling it, for a control repeated in a list. */
  isQuiet?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
  isQuiet = false,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const enabledLook = isQuiet ? SELECTED_LOOKS.quiet : SELECTED_LOOKS.filled;
  const look = isDisabled ? SELECTED_LOOKS.disabled : enabledLook;
  const selectedStyle = { backgroundColor: colors[look.fill], borderColor: colors[look.border] };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceInset }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? look.label : 'foregroundSubtle';
        const icon = isQuiet && isSelected ? 'checkmark' : option.icon;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            isRepeatable
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              {icon && <Icon name={icon} size={20} color={color} />}
              <AppText variant="bodyStrong" color={color} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// Segments wrap onto a new line when large text makes them too wide for the track.
const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: sizes.target / 2 },
  target: { flexGrow: 1, flexShrink: 1, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: sizes.target / 2 - SEGMENT_INSET,
  },
});
