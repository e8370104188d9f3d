import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { useTextScale } from '@/contexts/TextSizeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_SCALED_FONT_SIZE, textVariants, type ColorToken, type TextVariant } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const textScale = useTextScale();
  const { fontFamily, fontSize, lineHeight } = textVariants[variant];

  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / fontSize)}
      style={[
        styles.text,
        variant === 'overline' && styles.overline,
        {
          fontFamily,
          fontSize: fontSize * textScale,
          lineHeight: lineHeight * textScale,
          color: colors[color],
          textAlign: align,
        },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  overline: { letterSpacing: 1, textTransform: 'uppercase' },
});
