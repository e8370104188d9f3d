import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconTile, StatusChip } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { Facility } from '@/domain/types';

interface FacilitySummaryProps {
  facility: Facility;
}

export function FacilitySummary({ facility }: FacilitySummaryProps): ReactElement {
  const { t, format } = useI18n();
  const { destination, slips, totalGrams } = facility;

  return (
    <View style={styles.summary}>
      <IconTile icon="business-outline" />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {destination.name}
        </AppText>
        {destination.address !== null && (
          <AppText color="foregroundSubtle">{destination.address}</AppText>
        )}
        <AppText variant="heading" color="brandForeground">
          {format.formatLoad(slips.length, totalGrams)}
        </AppText>
        {destination.isTemporaryStorage && (
          <StatusChip tone="neutral" icon="archive-outline" label={t.onBoard.temporaryStorage} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
