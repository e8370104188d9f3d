import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { selectAllSlips } from '@/domain/selection';
import type { BatchSummary } from '@/domain/types';
import { useStop } from '@/hooks/useStop';

interface OutcomeActionsProps {
  batch: BatchSummary;
  needsAttention: boolean;
}

export function OutcomeActions({ batch, needsAttention }: OutcomeActionsProps): ReactElement {
  const { t } = useI18n();
  const hasRemainingSlips = selectAllSlips(useStop(batch.pointId)?.slips ?? []).length > 0;
  const returnToRoute = (): void => router.dismissTo('/');

  if (needsAttention) {
    const isCodeRefused = batch.status === 'codeRefused';
    // The keys remount the buttons, so that a tap aimed at "Done" cannot dismiss a late refusal.
    return (
      <>
        <ActionButton
          key="fix"
          size="lg"
          icon={isCodeRefused ? 'keypad-outline' : 'list-outline'}
          label={isCodeRefused ? t.signing.again.title : t.point.seePending}
          hasActivationDelay
          onPress={() => router.replace(isCodeRefused ? `/code/${batch.id}` : '/pending')}
        />
        <ActionButton
          key="later"
          variant="outlined"
          label={t.point.backToRoute}
          hasActivationDelay
          onPress={returnToRoute}
        />
      </>
    );
  }

  return (
    <>
      {hasRemainingSlips && (
        <ActionButton
          variant="outlined"
          label={t.outcome.signRemaining}
          hasActivationDelay
          onPress={() => router.dismissTo(`/point/${batch.pointId}`)}
        />
      )}
      <ActionButton size="lg" label={t.common.done} hasActivationDelay onPress={returnToRoute} />
    </>
  );
}
