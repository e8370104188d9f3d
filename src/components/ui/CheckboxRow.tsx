import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';

import { useTheme } from '@/contexts/ThemeContext';
import { PRESSED_OPACITY, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

const BOX_SIZE = 32;

interface CheckboxRowProps {
  /** The accessible name, and the visible text when there are no children. */
  label: string;
  isChecked: boolean;
  onToggle(): void;
  isDisabled?: boolean;
  children?: ReactNode;
}

/** A checkbox whose whole row is the target. */
export function CheckboxRow({
  label,
  isChecked,
  onToggle,
  isDisabled = false,
  children,
}: CheckboxRowProps): ReactElement {
  const { colors } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  const uncheckedBorderColor = isDisabled ? colors.divider : colors.controlBorder;

  return (
    <BouncyCheckbox
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      useBuiltInState={false}
      isChecked={isChecked}
      onPress={() => onToggle()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      // The default handler would swallow a slow press, which is common in gloves.
      onLongPress={() => onToggle()}
      size={BOX_SIZE}
      fillColor={colors.brandFill}
      unFillColor={isDisabled ? colors.surfaceInset : colors.surfaceCard}
      iconStyle={styles.box}
      innerIconStyle={[
        styles.box,
        styles.outline,
        { borderColor: isChecked ? colors.brandFill : uncheckedBorderColor },
      ]}
      iconComponent={isChecked ? <Icon name="checkmark-sharp" color="onBrand" /> : <View />}
      textComponent={
        <View style={styles.content}>
          {children ?? <AppText variant="heading">{label}</AppText>}
        </View>
      }
      style={[styles.row, isPressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    gap: 12,
    minHeight: sizes.target,
    minWidth: sizes.target,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
  },
  pressed: { opacity: PRESSED_OPACITY },
  box: { borderRadius: radii.sm },
  outline: { borderWidth: 2 },
  content: { flex: 1, justifyContent: 'center', gap: spacing.sm, minHeight: BOX_SIZE },
});
