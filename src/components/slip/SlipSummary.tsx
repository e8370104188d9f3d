import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Slip } from '@/api/types';
import { AppText, SplitLine } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';

interface SlipSummaryProps {
  slip: Slip;
  isIdShown?: boolean;
}

export function SlipSummary({ slip, isIdShown = true }: SlipSummaryProps): ReactElement {
  const { t, format } = useI18n();
  const { quantityGrams } = slip;

  return (
    <View style={styles.summary}>
      <SplitLine>
        <AppText variant="heading">{slip.wasteCode}</AppText>
        {quantityGrams === null ? (
          <AppText variant="bodyStrong" color="brandForeground">
            {t.slip.quantityMissing}
          </AppText>
        ) : (
          <AppText variant="headline">{format.formatTonnes(quantityGrams)}</AppText>
        )}
      </SplitLine>
      <AppText>{slip.wasteLabel}</AppText>
      <SplitLine>
        <AppText color="foregroundSubtle">{format.formatPackaging(slip.packaging)}</AppText>
        {quantityGrams !== null && (
          <AppText color="foregroundSubtle">{t.slip.quantityTypes[slip.quantityType]}</AppText>
        )}
      </SplitLine>
      {isIdShown && <AppText color="foregroundSubtle">{slip.readableId}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
});
