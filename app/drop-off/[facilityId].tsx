import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DropOffForm } from '@/components/dropOff/DropOffForm';
import { ActionButton, EmptyState, Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useOnBoard } from '@/hooks/useOnBoard';
import { navigateBack } from '@/navigation';

export default function DropOffScreen(): ReactElement {
  const { t } = useI18n();
  const { facilityId } = useLocalSearchParams<{ facilityId: string }>();
  const facility = useOnBoard().facilities.find(({ id }) => id === facilityId);

  if (facility) return <DropOffForm facility={facility} />;
  return (
    <Screen
      title={t.dropOff.title}
      footer={
        <ActionButton size="lg" label={t.common.done} hasActivationDelay onPress={navigateBack} />
      }
    >
      <EmptyState icon="cube-outline" title={t.dropOff.emptyTitle} />
    </Screen>
  );
}
