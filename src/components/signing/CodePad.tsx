import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, FieldError, Icon, Keypad } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import { PRODUCER_CODE_LENGTH } from '@/domain/validation';
import { radii, spacing } from '@/theme';

import type { CodeEntry } from './useCodeEntry';

interface CodePadProps {
  entry: CodeEntry;
  holderName: string;
  /** Shows a Confirm key in the keypad. */
  onConfirm?(): void;
}

export function CodePad({ entry, holderName, onConfirm }: CodePadProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useI18n();
  const { digitCount, error } = entry;
  const errorMessages = {
    ...t.errors.validation,
    MISMATCH: t.signing.codeMismatch,
    REPEAT_INCOMPLETE: t.signing.codeRepeatIncomplete,
  };

  function getBorderColor(index: number): string {
    if (error) return colors.statusFailed;
    return index <= digitCount ? colors.brand : colors.controlBorder;
  }

  return (
    <View style={styles.pad}>
      <View style={styles.prompt}>
        <View accessible aria-live="polite" style={styles.holder}>
          <AppText
            variant={entry.isRepeating ? 'bodyStrong' : 'body'}
            color={entry.isRepeating ? 'brandForeground' : 'foregroundSubtle'}
          >
            {entry.isRepeating ? t.signing.repeatCode : t.signing.enterCode}
          </AppText>
          <AppText variant="heading">{holderName}</AppText>
        </View>
        <View
          accessible
          role="img"
          aria-live="polite"
          aria-label={t.signing.codeProgress(digitCount, PRODUCER_CODE_LENGTH)}
          style={styles.boxes}
        >
          {Array.from({ length: PRODUCER_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === digitCount && styles.currentBox,
                { borderColor: getBorderColor(index) },
              ]}
            >
              {index < digitCount && (
                <View style={[styles.dot, { backgroundColor: colors.foreground }]} />
              )}
            </View>
          ))}
        </View>
      </View>
      {error && <FieldError message={errorMessages[error]} />}
      {!error && entry.isTypedTwice && (
        <View style={styles.offlineHint}>
          <Icon name="cloud-offline-outline" size={20} color="statusPending" />
          <AppText variant="captionStrong" color="statusPending">
            {t.signing.offlineHint}
          </AppText>
        </View>
      )}
      <Keypad onKeyPress={entry.pressKey} onConfirm={onConfirm} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The keypad stays at the bottom, so that a message above it never moves a key.
  pad: { marginTop: 'auto', gap: spacing.sm },
  // A long name takes the full width and sends the boxes below it.
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  holder: { flexGrow: 1, flexShrink: 1 },
  boxes: { flexDirection: 'row', gap: 5 },
  box: {
    width: 34,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.sm,
  },
  currentBox: { borderWidth: 2 },
  dot: { width: 14, height: 14, borderRadius: radii.pill },
  offlineHint: { flexDirection: 'row', gap: 6 },
});
