import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadTotals } from '@/components/onBoard/LoadTotals';
import { AppText, ChipRow, DetailRow, Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { RouteSlip } from '@/domain/types';
import { useSession } from '@/hooks/useSession';
import { useVehicle } from '@/hooks/useVehicle';
import { radii, spacing } from '@/theme';

interface LoadSheetHeaderProps {
  slips: RouteSlip[];
}

export function LoadSheetHeader({ slips }: LoadSheetHeaderProps): ReactElement | null {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  const { company } = useSession();
  const plates = useVehicle();
  const texts = t.roadside.loadSheet;
  const { fields } = t.slipDetail;
  const unregisteredCount = slips.filter(({ syncState }) => syncState !== 'synced').length;
  const isExempt = slips.length > 0 && slips.every(({ isReceiptExempt }) => isReceiptExempt);

  if (!company) return null;
  const { receipt } = company;
  return (
    <View style={styles.header}>
      {plates.length === 0 ? (
        <Notice
          tone="neutral"
          message={texts.noVehicle}
          actions={[
            {
              label: t.onBoard.setVehicle,
              icon: 'bus-outline',
              onPress: () => router.push('/vehicle'),
            },
          ]}
        />
      ) : (
        <ChipRow>
          {plates.map((plate, index) => (
            <View key={index} style={[styles.plate, { borderColor: colors.foreground }]}>
              <View style={[styles.plateBand, { backgroundColor: colors.brandFill }]} />
              <AppText variant="title" style={styles.plateText}>
                {plate}
              </AppText>
            </View>
          ))}
        </ChipRow>
      )}
      <View>
        <AppText role="heading" variant="title">
          {company.name}
        </AppText>
        {company.address !== null && <AppText color="foregroundSubtle">{company.address}</AppText>}
        <DetailRow label={fields.orgId} value={format.formatOrgId(company.orgId)} />
        {receipt ? (
          <>
            <DetailRow
              label={fields.receipt}
              value={
                receipt.department ? `${receipt.number} (${receipt.department})` : receipt.number
              }
            />
            {/* With a time and no offset, the date is read in the phone's zone and keeps its day. */}
            <DetailRow
              label={texts.receiptValidUntil}
              value={receipt.validUntil && format.formatDate(`${receipt.validUntil}T12:00`)}
            />
          </>
        ) : (
          <DetailRow
            label={fields.receipt}
            value={isExempt ? t.slipDetail.receiptExempt : texts.receiptMissing}
          />
        )}
      </View>
      {slips.length > 0 && <LoadTotals slips={slips} />}
      {unregisteredCount > 0 && (
        <Notice tone="pending" message={texts.unregisteredCount(unregisteredCount)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  plate: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderWidth: 2,
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  plateBand: { width: 12 },
  plateText: { paddingHorizontal: 10, paddingVertical: spacing.xs, letterSpacing: 1 },
});
