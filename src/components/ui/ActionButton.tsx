import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radii, sizes, spacing, type ColorToken } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ACTIVATION_DELAY_MS = 500;

type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text' | 'destructive';

interface ButtonColors {
  label: ColorToken;
  fill?: ColorToken;
  border?: ColorToken;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  filled: { label: 'onBrand', fill: 'brandFill' },
  tonal: { label: 'brandForeground', fill: 'brandTint' },
  outlined: { label: 'foreground', border: 'controlBorder' },
  text: { label: 'brandForeground' },
  destructive: { label: 'statusFailed', fill: 'statusFailedTint', border: 'statusFailed' },
};
const DISABLED_COLORS: ButtonColors = {
  label: 'foregroundSubtle',
  fill: 'surfaceInset',
  border: 'divider',
};

export interface ActionButtonProps {
  label: string;
  /** When it returns a promise, the button shows a spinner until the promise settles. */
  onPress(): unknown;
  variant?: ButtonVariant;
  size?: 'md' | 'lg';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Ignores presses just after mounting: the second half of a double tap on the previous view. */
  hasActivationDelay?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'filled',
  size = 'md',
  icon,
  isLoading = false,
  isDisabled = false,
  hasActivationDelay = false,
  'aria-label': ariaLabel = label,
  style,
}: ActionButtonProps): ReactElement {
  const { colors } = useTheme();
  const [isActivated, setIsActivated] = useState(!hasActivationDelay);
  const [isPending, setIsPending] = useState(false);
  const isBusy = isLoading || isPending;
  const tokens = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];

  useEffect(() => {
    if (isActivated) return;
    const timer = setTimeout(() => setIsActivated(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isActivated]);

  function handlePress(): void {
    const result = onPress();
    if (result instanceof Promise) {
      setIsPending(true);
      void result.finally(() => setIsPending(false));
    }
  }

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || !isActivated}
      onPress={handlePress}
      style={[
        styles.button,
        size === 'lg' && styles.large,
        tokens.fill && { backgroundColor: colors[tokens.fill] },
        tokens.border && { borderWidth: 1, borderColor: colors[tokens.border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[tokens.label]} />}
      {!isBusy && icon && <Icon name={icon} size={22} color={tokens.label} />}
      <AppText
        variant={size === 'lg' ? 'heading' : 'bodyStrong'}
        color={tokens.label}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
  large: { minHeight: sizes.primaryButton },
});
