import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Pickup, PickupStatus } from '@/api/types';
import {
  AppText,
  Card,
  DetailRow,
  Divider,
  Icon,
  SplitLine,
  StatusChip,
  Touchable,
  type StatusChipProps,
} from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { sumGrams } from '@/domain/quantities';
import { spacing } from '@/theme';

import { PickupSlipRow } from './PickupSlipRow';

const STATUS_STYLES: Record<PickupStatus, Omit<StatusChipProps, 'label'>> = {
  SIGNED: { tone: 'synced', icon: 'checkmark-circle-outline' },
  PARTLY_SIGNED: { tone: 'pending', icon: 'warning-outline' },
  IN_PROGRESS: { tone: 'pending', icon: 'time-outline' },
  CONFLICT: { tone: 'failed', icon: 'swap-horizontal-outline' },
  REFUSED: { tone: 'failed', icon: 'close-circle-outline' },
  REPLACED: { tone: 'neutral', icon: 'repeat-outline' },
  DISCARDED: { tone: 'neutral', icon: 'trash-outline' },
};

interface PickupCardProps {
  pickup: Pickup;
}

export const PickupCard = memo(function PickupCard({ pickup }: PickupCardProps): ReactElement {
  const { t, format } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  const texts = t.pickupLog;
  const { status, slips, driverName, userName } = pickup;

  return (
    <Card isPadded={false}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <SplitLine>
          <AppText color="foregroundSubtle" style={styles.date}>
            {format.formatDateTime(pickup.signedAt)}
          </AppText>
          <StatusChip {...STATUS_STYLES[status]} label={texts.statuses[status]} />
        </SplitLine>
        <View style={styles.titleLine}>
          <View style={styles.texts}>
            <AppText variant="heading">{pickup.pointName}</AppText>
            <AppText color="foregroundSubtle">
              {`${driverName} · ${format.formatLoad(slips.length, sumGrams(slips))}`}
            </AppText>
          </View>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={20}
            color="foregroundSubtle"
          />
        </View>
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          <Divider />
          <DetailRow label={t.slipDetail.fields.address} value={pickup.pointAddress} />
          <DetailRow label={texts.account} value={userName === driverName ? null : userName} />
          <DetailRow label={texts.producerSigner} value={pickup.producerSignerName} />
          <DetailRow label={t.slipDetail.fields.plates} value={pickup.plates.join(' · ') || null} />
          <DetailRow label={texts.receivedAt} value={format.formatDateTime(pickup.receivedAt)} />
          {slips.map((slip) => (
            <PickupSlipRow key={slip.slipId} slip={slip} />
          ))}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: 12 },
  date: { alignSelf: 'center' },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  details: { paddingHorizontal: spacing.md, paddingBottom: 12 },
});
