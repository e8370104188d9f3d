import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Dialog, ErrorNotice, ListRow, RowGroup, type IconName } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { SkipReason } from '@/domain/types';
import { useActions } from '@/hooks/useActions';

const REASONS: { reason: SkipReason; icon: IconName }[] = [
  { reason: 'SITE_CLOSED', icon: 'lock-closed-outline' },
  { reason: 'WASTE_NOT_READY', icon: 'hourglass-outline' },
  { reason: 'NO_ACCESS', icon: 'remove-circle-outline' },
  { reason: 'TRUCK_FULL', icon: 'truck' },
  { reason: 'OTHER', icon: 'ellipsis-horizontal' },
];

interface SkipDialogProps {
  pointId: string;
  onClose(): void;
}

export function SkipDialog({ pointId, onClose }: SkipDialogProps): ReactElement {
  const { t } = useI18n();
  const { skipStop } = useActions();
  const skipping = useMutation({
    mutationFn: (reason: SkipReason) => skipStop(pointId, reason),
    onSuccess: onClose,
  });

  return (
    <Dialog title={t.point.skip.title} onClose={onClose}>
      <ErrorNotice error={skipping.error} />
      <RowGroup>
        {REASONS.map(({ reason, icon }) => (
          <ListRow
            key={reason}
            icon={icon}
            title={t.point.skip.reasons[reason]}
            trailing={false}
            onPress={() => skipping.mutate(reason)}
          />
        ))}
      </RowGroup>
    </Dialog>
  );
}
