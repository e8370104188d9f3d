import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';

export function PointNotFound(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen title={t.point.title}>
      <EmptyState
        icon="trail-sign-outline"
        tone="neutral"
        {...t.point.notFound}
        action={{ label: t.point.backToRoute, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
