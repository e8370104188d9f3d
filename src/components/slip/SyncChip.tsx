import type { ReactElement } from 'react';

import { StatusChip, type IconName } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { SyncState } from '@/domain/types';

export const SYNC_ICONS: Record<SyncState, IconName> = {
  synced: 'checkmark-circle-outline',
  pending: 'time-outline',
  failed: 'alert-circle-outline',
};

interface SyncChipProps {
  syncState: SyncState;
}

export function SyncChip({ syncState }: SyncChipProps): ReactElement {
  const { t } = useI18n();
  return (
    <StatusChip
      tone={syncState}
      icon={SYNC_ICONS[syncState]}
      label={t.slip.syncStates[syncState]}
    />
  );
}
