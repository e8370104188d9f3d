import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PickupSlip } from '@/api/types';
import { AppText, SplitLine, StatusChip } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { isDeepEqual } from '@/domain/collections';

interface PickupSlipRowProps {
  slip: PickupSlip;
}

export function PickupSlipRow({ slip }: PickupSlipRowProps): ReactElement {
  const { t, format } = useI18n();
  const { quantityGrams, originalQuantityGrams, packaging, originalPackaging, failure } = slip;
  const originalValues = [
    originalQuantityGrams !== null &&
      originalQuantityGrams !== quantityGrams &&
      format.formatTonnes(originalQuantityGrams),
    !isDeepEqual(originalPackaging, packaging) && format.formatPackaging(originalPackaging),
  ].filter(Boolean);

  return (
    <View accessible style={styles.row}>
      <SplitLine>
        <AppText variant="bodyStrong">{slip.readableId}</AppText>
        {quantityGrams !== null && (
          <AppText variant="bodyStrong">{format.formatTonnes(quantityGrams)}</AppText>
        )}
      </SplitLine>
      <AppText color="foregroundSubtle">
        {[
          slip.wasteCode,
          format.formatPackaging(packaging),
          t.slip.quantityTypes[slip.quantityType],
        ]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      {originalValues.length > 0 && (
        <AppText color="brandForeground">
          {t.pickupLog.correctedFrom(originalValues.join(', '))}
        </AppText>
      )}
      {failure && (
        <StatusChip tone="failed" icon="close" label={t.errors.signatureFailures[failure].title} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingTop: 12 },
});
