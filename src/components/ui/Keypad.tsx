import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { QuantityKey } from '@/domain/quantities';
import { useServices } from '@/hooks/useServices';
import { radii, sizes } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const KEY_GAP = 6;
const DIGIT_ROWS: QuantityKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  onKeyPress(key: QuantityKey): void;
  hasSeparator?: boolean;
  /** Adds a filled key at the bottom right, as on a payment terminal. Excludes the separator. */
  onConfirm?(): void;
}

export const Keypad = memo(function Keypad({
  onKeyPress,
  hasSeparator = false,
  onConfirm,
}: KeypadProps): ReactElement {
  const { colors } = useTheme();
  const { t, format } = useI18n();
  const { haptics } = useServices();

  function renderKey(key: QuantityKey): ReactNode {
    return (
      <Touchable
        key={key}
        testID="keypad-key"
        aria-label={key === 'separator' || key === 'backspace' ? t.common.keys[key] : key}
        isRepeatable
        onPress={() => {
          haptics.play('keyPress');
          onKeyPress(key);
        }}
        style={[
          styles.cell,
          styles.key,
          { backgroundColor: colors.surfaceInset, borderColor: colors.divider },
        ]}
      >
        {key === 'backspace' ? (
          <Icon name="backspace-outline" size={32} />
        ) : (
          <AppText variant="total">{key === 'separator' ? format.decimalSeparator : key}</AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
      {onConfirm ? (
        <View style={styles.row}>
          {renderKey('backspace')}
          {renderKey('0')}
          <Touchable
            testID="keypad-key"
            aria-label={t.common.confirm}
            onPress={onConfirm}
            style={[styles.cell, styles.key, { backgroundColor: colors.brandFill }]}
          >
            <Icon name="checkmark-sharp" size={28} color="onBrand" />
            <AppText variant="bodyStrong" color="onBrand" numberOfLines={1} adjustsFontSizeToFit>
              {t.common.confirm}
            </AppText>
          </Touchable>
        </View>
      ) : (
        <View style={styles.row}>
          {hasSeparator ? renderKey('separator') : <View style={styles.cell} />}
          {renderKey('0')}
          {renderKey('backspace')}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
  cell: {
    flex: 1,
    minHeight: sizes.key,
    minWidth: sizes.key,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
});
