import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { Pickup } from '@/api/types';
import {
  ActionButton,
  EmptyState,
  ErrorNotice,
  LoadFailure,
  screenStyles,
  SkeletonList,
} from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { getErrorCode } from '@/services/errors';

import { PickupCard } from './PickupCard';

interface PickupListProps {
  log: UseInfiniteQueryResult<Pickup[]>;
}

export function PickupList({ log }: PickupListProps): ReactElement {
  const texts = useI18n().t.pickupLog;

  function renderPlaceholder(): ReactElement {
    if (log.error)
      return (
        <LoadFailure
          title={texts.loadFailed}
          errorCode={getErrorCode(log.error)}
          onRetry={log.refetch}
        />
      );
    if (log.isPending) return <SkeletonList />;
    return (
      <EmptyState icon="receipt-outline" title={texts.emptyTitle} message={texts.emptyMessage} />
    );
  }

  return (
    <FlatList
      data={log.data}
      keyExtractor={({ batchId }) => batchId}
      renderItem={({ item }) => <PickupCard pickup={item} />}
      contentContainerStyle={screenStyles.content}
      ListEmptyComponent={renderPlaceholder()}
      ListHeaderComponent={
        log.isRefetchError && log.data.length > 0 ? <ErrorNotice error={log.error} /> : null
      }
      ListFooterComponent={
        log.hasNextPage ? (
          <>
            {log.isFetchNextPageError && <ErrorNotice error={log.error} />}
            <ActionButton
              variant="tonal"
              label={texts.loadMore}
              onPress={() => log.fetchNextPage()}
            />
          </>
        ) : null
      }
    />
  );
}
