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
const KEY_ROWS: QuantityKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['separator', '0', 'backspace'],
];

interface KeypadProps {
  onKeyPress(key: QuantityKey): void;
  hasSeparator?: boolean;
}

export const Keypad = memo(function Keypad({
  onKeyPress,
  hasSeparator = false,
}: KeypadProps): ReactElement {
  const { colors } = useTheme();
  const { t, format } = useI18n();
  const { haptics } = useServices();

  function renderKey(key: QuantityKey): ReactNode {
    if (key === 'separator' && !hasSeparator) return <View key={key} style={styles.cell} />;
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
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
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
