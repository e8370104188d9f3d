import type { ReactElement } from 'react';

import { ActionButton, EmptyState, Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { navigateBack } from '@/navigation';

export function SlipNotFound(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen
      title={t.slipDetail.title}
      footer={<ActionButton size="lg" label={t.common.close} onPress={navigateBack} />}
    >
      <EmptyState icon="document-outline" {...t.shell.slipNotFound} />
    </Screen>
  );
}
