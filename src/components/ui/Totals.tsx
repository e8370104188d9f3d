import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

interface TotalsProps {
  items: { value: string; unit?: string; label: string }[];
}

export function Totals({ items }: TotalsProps): ReactElement {
  return (
    <View style={styles.totals}>
      {items.map(({ value, unit, label }) => (
        <View key={label} accessible style={styles.item}>
          <AppText variant="total" color="brandForeground">
            {value}
            {unit !== undefined && (
              <AppText variant="title" color="brandForeground">{`\u00a0${unit}`}</AppText>
            )}
          </AppText>
          <AppText variant="caption" color="foregroundSubtle">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  item: { flexGrow: 1, flexShrink: 1 },
});
