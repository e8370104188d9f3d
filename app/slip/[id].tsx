import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SlipFields } from '@/components/slipDetail/SlipFields';
import { SlipHistory } from '@/components/slipDetail/SlipHistory';
import { SlipNotFound } from '@/components/slipDetail/SlipNotFound';
import { SlipOverview } from '@/components/slipDetail/SlipOverview';
import { ActionButton, Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useSlip } from '@/hooks/useSlip';

export default function SlipDetailScreen(): ReactElement {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const slip = useSlip(id);

  if (!slip) return <SlipNotFound />;
  return (
    <Screen
      title={t.slipDetail.title}
      footer={
        <ActionButton
          size="lg"
          icon="qr-code-outline"
          label={t.slipDetail.roadsideCheck}
          onPress={() => router.push(`/roadside/${slip.id}`)}
        />
      }
    >
      <SlipOverview slip={slip} />
      <SlipHistory slip={slip} />
      <SlipFields slip={slip} />
    </Screen>
  );
}
