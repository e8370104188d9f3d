import type { ReactElement } from 'react';

import { StatusChips, type StatusChipProps } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { getBlockers } from '@/domain/selection';
import type { RouteSlip } from '@/domain/types';
import type { Translations } from '@/i18n';
import { getFailureText } from '@/i18n/errorMessages';

function listChips(t: Translations, slip: RouteSlip): StatusChipProps[] {
  const chips = getBlockers(slip).map((blocker): StatusChipProps => {
    return { tone: 'failed', icon: 'ban-outline', label: t.errors.blockers[blocker].title };
  });
  if (slip.failure && chips.length === 0) {
    const label = getFailureText(t, slip.failure).title;
    chips.push({ tone: 'failed', icon: 'alert-circle-outline', label });
  }
  if (slip.status === 'SIGNED_BY_PRODUCER') {
    chips.push({ tone: 'synced', icon: 'checkmark', label: t.point.signedByProducer });
  } else if (!slip.codeHolder) {
    chips.push({ tone: 'neutral', icon: 'lock-open-outline', label: t.point.noCode });
  }
  if (slip.isAppendix1) {
    chips.push({ tone: 'neutral', icon: 'git-branch-outline', label: t.point.appendix1 });
  }
  if (slip.roundLabel) {
    chips.push({ tone: 'neutral', icon: 'map-outline', label: slip.roundLabel });
  }
  return chips;
}

interface SlipChipsProps {
  slip: RouteSlip;
}

export function SlipChips({ slip }: SlipChipsProps): ReactElement {
  const { t } = useI18n();
  return <StatusChips chips={listChips(t, slip)} />;
}
