import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { ActionButton, LeaveGuard, Notice, Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { compareLoads, listLoadChanges, validateLoad } from '@/domain/draft';
import { sumGrams } from '@/domain/quantities';
import type { SigningDraft } from '@/domain/types';
import { useActions } from '@/hooks/useActions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { getErrorMessage } from '@/i18n/errorMessages';

import { CarrierCard } from './CarrierCard';
import { ChangesDialog } from './ChangesDialog';
import { LoadCard, type LoadEditor } from './LoadCard';
import { LoadEditorDialog } from './LoadEditorDialog';
import { useCarrierForm } from './useCarrierForm';

function findInvalidField(draft: SigningDraft): LoadEditor | null {
  for (const { slip, load } of compareLoads(draft)) {
    const error = validateLoad(slip, load);
    if (error) {
      return { slipId: slip.id, field: error.startsWith('QUANTITY') ? 'quantity' : 'packaging' };
    }
  }
  return null;
}

interface QuantityReviewProps {
  draft: SigningDraft;
}

export function QuantityReview({ draft }: QuantityReviewProps): ReactElement {
  const { t, format } = useI18n();
  const { submitDraft } = useActions();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const form = useCarrierForm(draft.slips);
  const scrollRef = useRef<ScrollView>(null);
  const [editor, setEditor] = useState<LoadEditor | null>(null);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const changes = listLoadChanges(draft);
  const submission = useMutation({
    mutationFn: submitDraft,
    onError: () => haptics.play('error'),
  });
  const batchId = submission.data;
  // Corrections survive a return to the producer's screen, which then guards them.
  const hasUnsavedInput = form.isEdited || (!draft.codeHolder && changes.length > 0);

  // Navigates after the render that turns the leave guards off.
  useEffect(() => {
    if (batchId) router.replace(`/pickup/${batchId}`);
  }, [batchId]);

  function submit(): void {
    setIsConfirming(false);
    submission.mutate(form.signature);
  }

  function sign(): void {
    const invalidField = findInvalidField(draft);
    if (!form.isValid) {
      setAreErrorsShown(true);
      scrollRef.current?.scrollTo({ y: 0 });
    } else if (invalidField) {
      setAreErrorsShown(true);
      setEditor(invalidField);
    } else if (changes.length > 0) {
      setIsConfirming(true);
    } else {
      submit();
    }
  }

  return (
    <Screen
      title={t.review.title}
      subtitle={format.formatLoad(draft.slips.length, sumGrams(Object.values(draft.loads)))}
      scrollRef={scrollRef}
      footer={
        <>
          {submission.isError && (
            <Notice
              tone="failed"
              title={t.review.notSaved}
              message={getErrorMessage(t, submission.error)}
            />
          )}
          <ActionButton
            size="lg"
            icon="create-outline"
            label={t.review.sign}
            isLoading={submission.isPending || submission.isSuccess}
            hasActivationDelay
            onPress={sign}
          />
        </>
      }
    >
      {draft.codeHolder && (
        <Notice
          tone={isOnline ? 'brand' : 'pending'}
          icon={isOnline ? 'phone-portrait-outline' : 'cloud-offline-outline'}
          title={t.review.driverTurn}
          message={isOnline ? undefined : t.review.codeUnverified}
        />
      )}
      <CarrierCard form={form} areErrorsShown={areErrorsShown} />
      {compareLoads(draft).map(({ slip, load }) => (
        <LoadCard
          key={slip.id}
          slip={slip}
          load={load}
          isErrorShown={areErrorsShown}
          onEdit={setEditor}
        />
      ))}
      {editor && <LoadEditorDialog draft={draft} editor={editor} onClose={() => setEditor(null)} />}
      {isConfirming && (
        <ChangesDialog
          changes={changes}
          signerName={draft.codeHolder ? draft.signerName : null}
          onConfirm={submit}
          onCancel={() => setIsConfirming(false)}
        />
      )}
      <LeaveGuard isActive={hasUnsavedInput && !batchId} />
    </Screen>
  );
}
