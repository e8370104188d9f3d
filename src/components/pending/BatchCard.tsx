import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  AppText,
  Notice,
  RowGroup,
  SplitLine,
  StatusChip,
  type StatusChipProps,
} from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { BatchStatus, BatchSummary } from '@/domain/types';
import { useNow } from '@/hooks/useNow';
import { getFailureText } from '@/i18n/errorMessages';
import { spacing } from '@/theme';

import { BatchSlipRow } from './BatchSlipRow';
import { DiscardDialog } from './DiscardDialog';
import { useBatchActions } from './useBatchActions';

const STATUS_STYLES: Record<BatchStatus, Omit<StatusChipProps, 'label'>> = {
  waiting: { tone: 'pending', icon: 'time-outline' },
  sending: { tone: 'brand', icon: 'cloud-upload-outline' },
  exhausted: { tone: 'failed', icon: 'cloud-offline-outline' },
  codeRefused: { tone: 'failed', icon: 'close-circle-outline' },
  refused: { tone: 'failed', icon: 'close-circle-outline' },
  conflict: { tone: 'failed', icon: 'swap-horizontal-outline' },
  sent: { tone: 'synced', icon: 'checkmark-circle-outline' },
};

interface BatchCardProps {
  batch: BatchSummary;
  /** False when the screen's footer holds the button. */
  isFixShown: boolean;
}

export function BatchCard({ batch, isFixShown }: BatchCardProps): ReactElement {
  const { t, format } = useI18n();
  const now = useNow();
  const { fix, alternatives, errorMessage } = useBatchActions(batch);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const age = format.formatAge(now.getTime() - Date.parse(batch.signedAt));
  const isWaitingForNetwork = batch.status === 'waiting' && batch.failure === 'NETWORK_UNREACHABLE';
  const failureText = batch.failure && !isWaitingForNetwork && getFailureText(t, batch.failure);
  const isFailure = STATUS_STYLES[batch.status].tone === 'failed';
  const canDiscard = batch.status !== 'sending' && batch.status !== 'conflict';
  const slips = [
    ...batch.slips.filter(({ state }) => state !== 'signed'),
    ...batch.slips.filter(({ state }) => state === 'signed'),
  ];

  return (
    <>
      <RowGroup>
        <View style={styles.section}>
          <SplitLine>
            <StatusChip {...STATUS_STYLES[batch.status]} label={t.pending.statuses[batch.status]} />
            <AppText variant="heading">{format.formatTonnes(batch.totalGrams)}</AppText>
          </SplitLine>
          <View>
            <AppText role="heading" variant="title">
              {batch.pointName}
            </AppText>
            <AppText color="foregroundSubtle">
              {t.pending.signedAt(format.formatDateTime(batch.signedAt), age)}
            </AppText>
          </View>
          {failureText && (
            <Notice
              tone={isFailure ? 'failed' : 'pending'}
              title={failureText.title}
              message={failureText.action}
            />
          )}
          {!failureText && batch.status === 'waiting' && <AppText>{t.pending.waitingHint}</AppText>}
          {errorMessage !== null && <Notice tone="failed" message={errorMessage} />}
          {isFixShown && <ActionButton variant={isFailure ? 'filled' : 'tonal'} {...fix} />}
          {alternatives.map((action) => (
            <ActionButton key={action.label} variant="outlined" {...action} />
          ))}
        </View>
        {slips.map((summary) => (
          <BatchSlipRow key={summary.slip.id} summary={summary} batchFailure={batch.failure} />
        ))}
        {canDiscard && (
          <ActionButton
            variant="text"
            icon="trash-outline"
            label={t.pending.discard.label}
            onPress={() => setIsDiscarding(true)}
          />
        )}
      </RowGroup>
      {isDiscarding && canDiscard && (
        <DiscardDialog batch={batch} onClose={() => setIsDiscarding(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, padding: spacing.md },
});
