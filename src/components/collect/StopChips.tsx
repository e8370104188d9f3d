import type { ReactElement } from 'react';

import { SYNC_ICONS } from '@/components/slip/SyncChip';
import { StatusChips, type StatusChipProps } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { getBlockers } from '@/domain/selection';
import type { Stop } from '@/domain/types';
import type { Translations } from '@/i18n';

function listChips(t: Translations, stop: Stop): StatusChipProps[] {
  const { status, skipReason, slips, syncState } = stop;
  const blockedCount = slips.filter((slip) => getBlockers(slip).length > 0).length;
  const chips: StatusChipProps[] = [];

  if (status === 'done' || syncState !== 'synced') {
    const label = t.slip.syncStates[syncState];
    chips.push({ tone: syncState, icon: SYNC_ICONS[syncState], label });
  }
  if (skipReason) {
    const label = t.point.skip.reasons[skipReason];
    chips.push({ tone: 'neutral', icon: 'play-skip-forward-outline', label });
  }
  if (blockedCount > 0) {
    chips.push({
      tone: 'failed',
      icon: 'ban-outline',
      label: t.collect.blockedCount(blockedCount),
    });
  }
  if (slips.some((slip) => slip.adrMention)) {
    chips.push({ tone: 'neutral', icon: 'warning-outline', label: t.slip.adr });
  }
  return chips;
}

interface StopChipsProps {
  stop: Stop;
}

export function StopChips({ stop }: StopChipsProps): ReactElement {
  const { t } = useI18n();
  return <StatusChips chips={listChips(t, stop)} />;
}
