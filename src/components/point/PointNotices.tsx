import { useMutation } from '@tanstack/react-query';

import type { ReactElement } from 'react';

import { BlockerNotices } from '@/components/collect/BlockerNotices';
import { ReadOnlyNotice } from '@/components/collect/ReadOnlyNotice';
import { BatchAlert } from '@/components/sync/BatchAlert';
import { ErrorNotice, Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { Stop } from '@/domain/types';
import { useActions } from '@/hooks/useActions';
import { usePendingActions } from '@/hooks/usePendingActions';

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
      {refusedBatches.map((batch) => (
        <BatchAlert key={batch.id} batch={batch} />
      ))}
      {stop.skipReason && (
        <Notice
          tone="neutral"
          icon="play-skip-forward-outline"
          title={t.point.skip.skipped}
          message={t.point.skip.reasons[stop.skipReason]}
          actions={[
            {
              label: t.point.skip.undo,
              icon: 'arrow-undo-outline',
              onPress: () => undoing.mutate(),
            },
          ]}
        />
      )}
      <ErrorNotice error={undoing.error} />
      <ReadOnlyNotice />
      <BlockerNotices slips={stop.slips} />
    </>
  );
}
