import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Totals } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { DaySummary } from '@/domain/types';
import { radii } from '@/theme';

interface DayOverviewProps {
  summary: DaySummary;
}

export function DayOverview({ summary }: DayOverviewProps): ReactElement {
  const { colors } = useTheme();
  const { t, format } = useI18n();
  const { doneStopCount, openStopCount, remainingGrams, collectedGrams } = summary;
  const stopCount = doneStopCount + openStopCount;
  const hasOpenStops = openStopCount > 0;

  return (
    <View style={styles.overview}>
      <Totals
        items={[
          { value: format.formatNumber(openStopCount), label: t.collect.stopsLeft(openStopCount) },
          { value: format.formatNumber(doneStopCount), label: t.collect.stopsDone(doneStopCount) },
          {
            value: format.formatTonnesValue(hasOpenStops ? remainingGrams : collectedGrams),
            unit: t.review.units.t,
            label: hasOpenStops ? t.collect.tonnesLeft : t.collect.tonnesCollected,
          },
        ]}
      />
      <View aria-hidden style={[styles.track, { backgroundColor: colors.divider }]}>
        <View
          style={{
            width: `${(100 * doneStopCount) / Math.max(stopCount, 1)}%`,
            backgroundColor: colors.brand,
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 10 },
  track: { flexDirection: 'row', height: 6, borderRadius: radii.pill, overflow: 'hidden' },
});
