import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadTotals } from '@/components/onBoard/LoadTotals';
import { AppText, DetailRow, Notice } from '@/components/ui';
import { NumberPlates } from '@/components/vehicle/NumberPlates';
import { useI18n } from '@/contexts/LanguageContext';
import type { RouteSlip } from '@/domain/types';
import { useSession } from '@/hooks/useSession';
import { useVehicle } from '@/hooks/useVehicle';
import { spacing } from '@/theme';

interface LoadSheetHeaderProps {
  slips: RouteSlip[];
}

export function LoadSheetHeader({ slips }: LoadSheetHeaderProps): ReactElement | null {
  const { t, format } = useI18n();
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
              icon: 'truck',
              onPress: () => router.push('/vehicle'),
            },
          ]}
        />
      ) : (
        <NumberPlates plates={plates} />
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
});
