import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Slip } from '@/api/types';
import { AppText, SectionLabel } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { SlipField } from '@/domain/types';
import type { I18n } from '@/i18n';
import { radii, spacing } from '@/theme';

function listFieldValues({ t, format }: I18n, slip: Slip, field: SlipField): (string | null)[] {
  const { producer, origin, destination, quantityGrams } = slip;
  switch (field) {
    case 'producer':
      return [producer.name, producer.orgId && format.formatOrgId(producer.orgId)];
    case 'origin':
      return [origin.siteName ?? origin.name, origin.address];
    case 'destination':
      return [
        destination.name,
        destination.address,
        destination.acceptanceCertificate,
        destination.processingOperation,
      ];
    case 'waste':
      return [
        slip.wasteCode,
        slip.wasteLabel,
        slip.isDangerous ? t.slip.dangerous : null,
        slip.isPop ? t.slip.pop : null,
      ];
    case 'adrMention':
      return [slip.adrMention, slip.nonRoadMention];
    case 'quantity':
      return quantityGrams === null
        ? []
        : [format.formatTonnes(quantityGrams), t.slip.quantityTypes[slip.quantityType]];
    case 'packaging':
      return [format.formatPackaging(slip.packaging)];
  }
}

interface SlipChangesProps {
  before: Slip;
  after: Slip;
  fields: SlipField[];
}

export function SlipChanges({ before, after, fields }: SlipChangesProps): ReactElement[] {
  const i18n = useI18n();
  const { colors } = useTheme();
  const texts = i18n.t.pending;

  function describeField(slip: Slip, field: SlipField): string {
    return listFieldValues(i18n, slip, field).filter(Boolean).join(' · ') || texts.noValue;
  }

  return fields.map((field) => (
    <View key={field} style={[styles.change, { backgroundColor: colors.surfaceInset }]}>
      <SectionLabel label={texts.changedFields[field]} />
      <View>
        <AppText variant="caption" color="foregroundSubtle">
          {texts.valueBefore}
        </AppText>
        <AppText>{describeField(before, field)}</AppText>
      </View>
      <View>
        <AppText variant="caption" color="foregroundSubtle">
          {texts.valueAfter}
        </AppText>
        <AppText variant="bodyStrong">{describeField(after, field)}</AppText>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  change: { gap: spacing.sm, padding: 12, borderRadius: radii.sm },
});
