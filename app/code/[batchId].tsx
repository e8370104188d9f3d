import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeScreen, type CodeSignature } from '@/components/signing/CodeScreen';
import { SlipsPreview } from '@/components/signing/SlipsPreview';
import { useCodeLayout } from '@/components/signing/useCodeLayout';
import { EmptyState, IconLine, Screen, SkeletonList } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useActions } from '@/hooks/useActions';
import { useBatch } from '@/hooks/useBatch';

export default function CodeRetryScreen(): ReactElement {
  const { t } = useI18n();
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const { resubmitCode } = useActions();
  const batch = useBatch(batchId);
  const { isCompact } = useCodeLayout(Boolean(batch?.ecoOrganisme));
  const resubmission = useMutation({
    mutationFn: (signature: CodeSignature) => resubmitCode(batchId, signature),
    onSuccess: (newBatchId) => router.replace(`/pickup/${newBatchId}`),
    // The mutation cache holds the variables, and so the code, until it is collected.
    gcTime: 0,
  });

  if (batch?.status !== 'codeRefused' || !batch.codeHolder) {
    return (
      <Screen title={t.signing.again.title}>
        {resubmission.isIdle || resubmission.isError ? (
          <EmptyState
            icon="keypad-outline"
            tone="neutral"
            title={t.signing.again.gone}
            message={t.signing.again.goneHint}
            action={{ label: t.point.backToRoute, onPress: () => router.dismissTo('/') }}
          />
        ) : (
          <SkeletonList count={1} />
        )}
      </Screen>
    );
  }

  return (
    <CodeScreen
      title={t.signing.again.title}
      codeHolder={batch.codeHolder}
      ecoOrganisme={batch.ecoOrganisme}
      isEcoOrganismeInitial={batch.isSignedByEcoOrganisme}
      isSaving={resubmission.isPending}
      saveError={resubmission.error}
      onConfirm={resubmission.mutate}
    >
      <SlipsPreview
        slips={batch.slips.filter(({ state }) => state === 'refused').map(({ slip }) => slip)}
        isCompact={isCompact}
      />
      {batch.producerSignerName !== null && (
        <IconLine icon="person-outline" text={batch.producerSignerName} />
      )}
      <IconLine icon="checkmark-circle-outline" text={t.signing.again.kept} />
    </CodeScreen>
  );
}
