import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DropOffForm } from '@/components/dropOff/DropOffForm';
import { ActionButton, EmptyState, Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { Facility } from '@/domain/types';
import { useOnBoard } from '@/hooks/useOnBoard';
import { navigateBack } from '@/navigation';

export default function DropOffScreen(): ReactElement {
  const { t } = useI18n();
  const { facilityId } = useLocalSearchParams<{ facilityId: string }>();
  const { facilities } = useOnBoard();
  // Keeps the slips in view while the screen closes, although they have left the truck.
  const [submittedFacility, setSubmittedFacility] = useState<Facility | null>(null);
  const facility = submittedFacility ?? facilities.find(({ id }) => id === facilityId);

  if (facility) return <DropOffForm facility={facility} onSubmit={setSubmittedFacility} />;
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
