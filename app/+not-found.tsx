import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton, EmptyState, Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useSession } from '@/hooks/useSession';

export default function NotFoundScreen(): ReactElement {
  const { t } = useI18n();
  const { status } = useSession();

  function openStartScreen(): void {
    if (status === 'ready') router.dismissTo('/');
    else router.dismissTo(status === 'choosingCompany' ? '/companies' : '/welcome');
  }

  return (
    <Screen footer={<ActionButton size="lg" label={t.shell.goHome} onPress={openStartScreen} />}>
      <EmptyState icon="compass-outline" {...t.shell.notFound} />
    </Screen>
  );
}
