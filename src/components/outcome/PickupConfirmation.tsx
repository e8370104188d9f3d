import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText, Card, IconLine, Screen, Totals, type IconName } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { BatchSummary } from '@/domain/types';
import { useServices } from '@/hooks/useServices';
import type { HapticPattern } from '@/services/device/types';
import { spacing, type Tone } from '@/theme';

import { OutcomeActions } from './OutcomeActions';
import { OutcomeBadge } from './OutcomeBadge';
import { UnsignedSlips } from './UnsignedSlips';

const APPEARANCES = {
  sending: { icon: null, tone: 'brand', haptic: null },
  sent: { icon: 'checkmark-sharp', tone: 'synced', haptic: 'sent' },
  saved: { icon: 'phone-portrait-outline', tone: 'pending', haptic: 'saved' },
  refused: { icon: 'close-sharp', tone: 'failed', haptic: 'error' },
  conflict: { icon: 'alert-sharp', tone: 'failed', haptic: 'error' },
} as const satisfies Record<
  string,
  { icon: IconName | null; tone: Tone; haptic: HapticPattern | null }
>;

interface PickupConfirmationProps {
  outcome: keyof typeof APPEARANCES;
  batch: BatchSummary;
}

export function PickupConfirmation({ outcome, batch }: PickupConfirmationProps): ReactElement {
  const { t, format } = useI18n();
  const { haptics } = useServices();
  const { icon, tone, haptic } = APPEARANCES[outcome];
  const { title, message } = t.outcome[outcome];
  const needsAttention = tone === 'failed';
  const slipCount = batch.slips.length;

  useEffect(() => {
    if (haptic) haptics.play(haptic);
    AccessibilityInfo.announceForAccessibility(title);
  }, [haptic, haptics, title]);

  return (
    <Screen footer={<OutcomeActions batch={batch} needsAttention={needsAttention} />}>
      <View style={styles.content}>
        <View style={styles.verdict}>
          <OutcomeBadge icon={icon} tone={tone} />
          <View style={styles.texts}>
            <AppText role="heading" variant="headline" align="center">
              {title}
            </AppText>
            <AppText variant="lead" color="foregroundSubtle" align="center">
              {message}
            </AppText>
          </View>
        </View>
        <UnsignedSlips slips={batch.slips} />
        <Card>
          <AppText variant="heading">{batch.pointName}</AppText>
          {!needsAttention && (
            <Totals
              items={[
                { value: format.formatNumber(slipCount), label: t.outcome.slips(slipCount) },
                {
                  value: format.formatTonnesValue(batch.totalGrams),
                  unit: t.review.units.t,
                  label: t.outcome.loaded,
                },
              ]}
            />
          )}
          <IconLine
            icon="create-outline"
            text={t.outcome.signature(format.formatTime(batch.signedAt), batch.producerSignerName)}
          />
          {outcome === 'saved' && batch.codeHolder && (
            <IconLine icon="time-outline" text={t.outcome.codeUnverified} />
          )}
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  verdict: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
});
