import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { ActionButtonProps } from '@/components/ui/ActionButton';
import { useI18n } from '@/contexts/LanguageContext';
import type { BatchSummary } from '@/domain/types';
import { useActions } from '@/hooks/useActions';
import { useServices } from '@/hooks/useServices';
import { getErrorMessage } from '@/i18n/errorMessages';

export type BatchAction = Pick<ActionButtonProps, 'label' | 'icon' | 'onPress' | 'isLoading'>;

interface BatchActions {
  fix: BatchAction;
  alternatives: BatchAction[];
  /** Why the last action failed. */
  errorMessage: string | null;
}

export function useBatchActions(batch: BatchSummary): BatchActions {
  const { t } = useI18n();
  const { retryBatch, dismissConflicts } = useActions();
  const { externalApps } = useServices();
  const retry = useMutation({ mutationFn: () => retryBatch(batch.id) });
  const dismissal = useMutation({ mutationFn: () => dismissConflicts(batch.id) });
  const call = useMutation({
    mutationFn: (number: string) => externalApps.callPhoneNumber(number),
  });
  const { status, failure, contactPhone } = batch;
  const hasChangedSlip = batch.slips.some(({ change }) => change !== null);

  const signAgain: BatchAction = {
    label: t.pending.signAgain,
    icon: 'create-outline',
    onPress: () => router.push(`/point/${batch.pointId}`),
  };
  const dismiss: BatchAction = {
    label: t.pending.dismiss,
    icon: 'checkmark',
    onPress: () => dismissal.mutate(),
  };

  function getFix(): BatchAction {
    if (status === 'codeRefused') {
      return {
        label: t.pending.enterCode,
        icon: 'keypad-outline',
        onPress: () => router.push(`/code/${batch.id}`),
      };
    }
    if (status === 'conflict') return hasChangedSlip ? signAgain : dismiss;
    if (failure === 'FIELD_LOCKED' || failure === 'QUANTITY_INVALID') return signAgain;
    return {
      label: status === 'waiting' || status === 'sending' ? t.pending.sendNow : t.common.retry,
      icon: 'cloud-upload-outline',
      isLoading: status === 'sending' || retry.isPending,
      onPress: () => retry.mutate(),
    };
  }

  function listAlternatives(): BatchAction[] {
    if (status === 'codeRefused' && contactPhone) {
      return [
        {
          label: t.pending.callProducer,
          icon: 'call-outline',
          onPress: () => call.mutate(contactPhone),
        },
      ];
    }
    if (failure === 'PLATE_MISSING' || failure === 'PLATE_INVALID') {
      return [
        {
          label: t.pending.editVehicle,
          icon: 'truck',
          onPress: () => router.push('/vehicle'),
        },
      ];
    }
    return status === 'conflict' && hasChangedSlip ? [dismiss] : [];
  }

  function getActionErrorMessage(): string | null {
    const error = retry.error ?? dismissal.error;
    if (error) return getErrorMessage(t, error);
    return call.isError ? t.common.callFailed : null;
  }

  return { fix: getFix(), alternatives: listAlternatives(), errorMessage: getActionErrorMessage() };
}
