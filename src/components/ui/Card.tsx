import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { getToneColors, radii, spacing, type Tone } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  /** Colors the border. */
  tone?: Tone;
  isPadded?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  tone,
  isPadded = true,
  'aria-label': ariaLabel,
  style,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    {
      backgroundColor: colors.surfaceCard,
      borderColor: tone ? getToneColors(colors, tone).foreground : colors.divider,
    },
    style,
  ];

  if (onPress) {
    return (
      <Touchable aria-label={ariaLabel} onPress={onPress} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View aria-label={ariaLabel} style={cardStyle}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.md, overflow: 'hidden' },
  padded: { gap: spacing.sm, padding: spacing.md },
});
