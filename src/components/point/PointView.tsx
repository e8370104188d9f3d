import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EMPTY_FILTER } from '@/components/collect/filterParams';
import { ActionButton, Notice, Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { filterSlips, type RouteFilter } from '@/domain/search';
import type { Stop } from '@/domain/types';
import { useActions } from '@/hooks/useActions';
import { useSession } from '@/hooks/useSession';
import { navigateBack } from '@/navigation';

import { CollectedSlips } from './CollectedSlips';
import { PointActions } from './PointActions';
import { PointIdentity } from './PointIdentity';
import { PointNotices } from './PointNotices';
import { SlipSelectionList } from './SlipSelectionList';
import { useSlipSelection } from './useSlipSelection';

interface PointViewProps {
  stop: Stop;
  initialFilter: RouteFilter;
}

export function PointView({ stop, initialFilter }: PointViewProps): ReactElement {
  const { t } = useI18n();
  const { startDraft } = useActions();
  const canSign = useSession().company?.canSign ?? false;
  const [filter, setFilter] = useState(initialFilter);
  const slips = filterSlips(stop, filter);
  const hiddenCount = stop.slips.length - slips.length;
  const selection = useSlipSelection(canSign ? slips : []);
  const selectedIds = selection.selectedSlips.map(({ id }) => id);

  function startSigning(): void {
    const draft = startDraft(stop.id, selectedIds);
    router.navigate(draft.codeHolder ? '/sign/producer' : '/sign/review');
  }

  return (
    <Screen
      title={t.point.title}
      isScrollable={false}
      footer={
        slips.length > 0 ? (
          <ActionButton
            size="lg"
            icon="create-outline"
            label={t.point.signSelected(selectedIds.length)}
            isDisabled={selectedIds.length === 0}
            hasActivationDelay
            onPress={startSigning}
          />
        ) : (
          <ActionButton size="lg" label={t.point.backToRoute} onPress={navigateBack} />
        )
      }
    >
      <SlipSelectionList
        slips={slips}
        selection={selection}
        canSign={canSign}
        header={
          <>
            <PointIdentity stop={stop} />
            <PointActions stop={stop} />
            <PointNotices stop={stop} />
            {hiddenCount > 0 && (
              <Notice
                tone="brand"
                icon="funnel-outline"
                message={t.point.hiddenSlips(hiddenCount)}
                actions={[{ label: t.point.showAll, onPress: () => setFilter(EMPTY_FILTER) }]}
              />
            )}
          </>
        }
        footer={<CollectedSlips slips={stop.collectedSlips} />}
      />
    </Screen>
  );
}
