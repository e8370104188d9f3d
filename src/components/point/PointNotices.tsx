import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BlockerNotices } from '@/components/collect/BlockerNotices';
import { ReadOnlyNotice } from '@/components/collect/ReadOnlyNotice';
import { Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { Stop } from '@/domain/types';
import { useActions } from '@/hooks/useActions';
import { usePendingActions } from '@/hooks/usePendingActions';
import { getErrorMessage, getFailureText } from '@/i18n/errorMessages';

interface PointNoticesProps {
  stop: Stop;
}

export function PointNotices({ stop }: PointNoticesProps): ReactElement {
  const { t } = useI18n();
  const { undoSkip } = useActions();
  const undoing = useMutation({ mutationFn: () => undoSkip(stop.id) });
  const refusedBatches = usePendingActions().filter(
    ({ pointId, status }) => pointId === stop.id && ['codeRefused', 'refused'].includes(status),
  );

  return (
    <>
      {refusedBatches.map(({ id, status, failure }) => {
        const { title, action } = getFailureText(t, failure ?? 'UNEXPECTED_ERROR');
        const fix =
          status === 'codeRefused'
            ? { label: t.signing.again.title, onPress: () => router.navigate(`/code/${id}`) }
            : { label: t.point.seePending, onPress: () => router.navigate('/pending') };
        return <Notice key={id} tone="failed" title={title} message={action} actions={[fix]} />;
      })}
      {stop.skipReason && (
        <Notice
          tone={undoing.isError ? 'failed' : 'neutral'}
          icon="play-skip-forward-outline"
          title={t.point.skip.skipped}
          message={
            undoing.isError
              ? getErrorMessage(t, undoing.error)
              : t.point.skip.reasons[stop.skipReason]
          }
          actions={[
            {
              label: t.point.skip.undo,
              icon: 'arrow-undo-outline',
              onPress: () => undoing.mutate(),
            },
          ]}
        />
      )}
      <ReadOnlyNotice />
      <BlockerNotices slips={stop.slips} />
    </>
  );
}
