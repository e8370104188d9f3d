import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { BatchCard } from '@/components/pending/BatchCard';
import { BatchFixButton } from '@/components/pending/BatchFixButton';
import { ActionButton, EmptyState, Screen, screenStyles } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { usePendingActions } from '@/hooks/usePendingActions';
import { navigateBack } from '@/navigation';

export default function PendingActionsScreen(): ReactElement {
  const { t } = useI18n();
  const batches = usePendingActions();
  const [firstBatch] = batches;
  // Below several cards, a pinned button would not show which batch it acts on.
  const isFixPinned = batches.length === 1;

  if (!firstBatch) {
    return (
      <Screen
        title={t.pending.title}
        footer={
          <ActionButton size="lg" label={t.common.done} hasActivationDelay onPress={navigateBack} />
        }
      >
        <EmptyState
          icon="checkmark-done-outline"
          tone="synced"
          title={t.pending.emptyTitle}
          message={t.pending.emptyMessage}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t.pending.title}
      isScrollable={false}
      footer={isFixPinned && <BatchFixButton batch={firstBatch} />}
    >
      <FlatList
        data={batches}
        renderItem={({ item }) => <BatchCard batch={item} isFixShown={!isFixPinned} />}
        contentContainerStyle={screenStyles.content}
      />
    </Screen>
  );
}
