import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { spacing } from '@/theme';

import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  /** The row is left out when it is null. */
  value: string | null;
}

export function DetailRow({ label, value }: DetailRowProps): ReactElement | null {
  const { colors } = useTheme();

  if (value === null) return null;
  return (
    <View accessible style={[styles.row, { borderColor: colors.divider }]}>
      <AppText color="foregroundSubtle">{label}</AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </View>
  );
}

// A value too long for the label's line wraps below it, at full width.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
  },
});
