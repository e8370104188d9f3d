import type { ReactElement } from 'react';

import { Notice, type IconName } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { RouteSlip } from '@/domain/types';
import { useBatch } from '@/hooks/useBatch';
import type { Tone } from '@/theme';

type Registration = 'registered' | 'unsent' | 'refused' | 'betweenLegs' | 'unsigned';

const STYLES: Record<Registration, { tone: Tone; icon: IconName }> = {
  registered: { tone: 'synced', icon: 'checkmark-circle' },
  unsent: { tone: 'pending', icon: 'time' },
  refused: { tone: 'failed', icon: 'close-circle' },
  betweenLegs: { tone: 'neutral', icon: 'swap-horizontal' },
  unsigned: { tone: 'neutral', icon: 'ellipse-outline' },
};

interface RegistrationNoticeProps {
  slip: RouteSlip;
}

/** Tells an inspector whether the register holds the slip's pickup. */
export function RegistrationNotice({ slip }: RegistrationNoticeProps): ReactElement {
  const { t } = useI18n();
  const batch = useBatch(slip.batchId ?? '');

  function getRegistration(): Registration {
    if (slip.syncState === 'synced') {
      if (slip.stage === 'ON_BOARD') return 'registered';
      return slip.origin.kind === 'PREVIOUS_CARRIER' ? 'betweenLegs' : 'unsigned';
    }
    const batchSlip = batch?.slips.find((summary) => summary.slip.id === slip.id);
    return batchSlip?.state === 'pending' ? 'unsent' : 'refused';
  }

  const registration = getRegistration();
  return <Notice {...STYLES[registration]} title={t.roadside.registrations[registration]} />;
}
