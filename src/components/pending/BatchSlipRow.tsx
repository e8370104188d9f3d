import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, SplitLine, StatusChip, type StatusChipProps } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { BatchFailure, BatchSlipSummary } from '@/domain/types';
import { getFailureText } from '@/i18n/errorMessages';
import { spacing } from '@/theme';

import { SlipChanges } from './SlipChanges';

const STATE_STYLES: Record<BatchSlipSummary['state'], Omit<StatusChipProps, 'label'>> = {
  pending: { tone: 'pending', icon: 'time-outline' },
  signed: { tone: 'synced', icon: 'checkmark' },
  refused: { tone: 'failed', icon: 'close' },
  conflict: { tone: 'failed', icon: 'close' },
};

interface BatchSlipRowProps {
  summary: BatchSlipSummary;
  /** The card already explains this failure. */
  batchFailure: BatchFailure | null;
}

export function BatchSlipRow({ summary, batchFailure }: BatchSlipRowProps): ReactElement {
  const { t, format } = useI18n();
  const { slip, state, failure, platformMessage, change } = summary;
  const failureText = failure && failure !== batchFailure ? getFailureText(t, failure) : null;

  return (
    <View accessible style={styles.row}>
      <View>
        <SplitLine>
          <AppText variant="bodyStrong" style={styles.waste}>
            {slip.quantityGrams === null
              ? slip.wasteCode
              : `${slip.wasteCode} · ${format.formatTonnes(slip.quantityGrams)}`}
          </AppText>
          <StatusChip {...STATE_STYLES[state]} label={t.pending.slipStates[state]} />
        </SplitLine>
        <AppText color="foregroundSubtle">{slip.readableId}</AppText>
      </View>
      {failureText && (
        <View>
          <AppText variant="bodyStrong">{failureText.title}</AppText>
          <AppText>{failureText.action}</AppText>
        </View>
      )}
      {platformMessage !== null && <AppText>{t.pending.platformMessage(platformMessage)}</AppText>}
      {change && <SlipChanges {...change} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 12 },
  waste: { alignSelf: 'center' },
});
