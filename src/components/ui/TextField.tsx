import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useTextScale } from '@/contexts/TextSizeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_SCALED_FONT_SIZE, radii, sizes, spacing, textVariants } from '@/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(value: string): void;
  error?: string;
  hint?: string;
}

export function TextField({
  label,
  error,
  hint,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const textScale = useTextScale();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = textVariants.lead;
  const validBorderColor = isFocused ? colors.brand : colors.controlBorder;

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="bodyStrong">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / fontSize}
        placeholderTextColor={colors.foregroundSubtle}
        selectionColor={colors.brand}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            fontFamily,
            fontSize: fontSize * textScale,
            color: colors.foreground,
            backgroundColor: colors.surfaceInset,
            borderColor: error ? colors.statusFailed : validBorderColor,
          },
          style,
        ]}
        {...inputProps}
      />
      {error ? <FieldError message={error} /> : null}
      {!error && hint !== undefined && (
        <AppText variant="caption" color="foregroundSubtle">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
  multiline: { minHeight: 2 * sizes.target, paddingTop: 12, textAlignVertical: 'top' },
});
