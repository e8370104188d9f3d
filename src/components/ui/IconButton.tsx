import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radii } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'plain' | 'tonal';
  isLoading?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isLoading = false,
  isRepeatable = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const isTonal = variant === 'tonal';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, isTonal && { backgroundColor: colors.brandTint }]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.brandForeground} />
      ) : (
        <Icon name={icon} size={26} color={isTonal ? 'brandForeground' : 'foreground'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
});
