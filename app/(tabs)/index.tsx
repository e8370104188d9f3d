import { router } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import type { FlatList } from 'react-native';

import { EmptyRoute } from '@/components/collect/EmptyRoute';
import { FilterPanel } from '@/components/collect/FilterPanel';
import { EMPTY_FILTER, encodeFilter } from '@/components/collect/filterParams';
import { RouteOverview } from '@/components/collect/RouteOverview';
import { StopList } from '@/components/collect/StopList';
import { useOrderFreeze } from '@/components/collect/useOrderFreeze';
import { SyncAlerts } from '@/components/sync/SyncAlerts';
import { SyncBar } from '@/components/sync/SyncBar';
import { IconButton, Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { Stop } from '@/domain/types';
import { useActions } from '@/hooks/useActions';
import { useNow } from '@/hooks/useNow';
import { useToCollect } from '@/hooks/useToCollect';

export default function ToCollectScreen(): ReactElement {
  const { t, format } = useI18n();
  const { refreshRoute } = useActions();
  const now = useNow();
  const listRef = useRef<FlatList<Stop>>(null);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isOrderFrozen, setIsOrderFrozen] = useOrderFreeze();

  const route = useToCollect({ ...filter, isOrderFrozen });
  const stops = [...route.openStops, ...route.skippedStops, ...route.doneStops];

  const openStop = useCallback(
    (id: string) =>
      router.navigate({ pathname: '/point/[id]', params: { id, ...encodeFilter(filter) } }),
    [filter],
  );

  function refresh(): Promise<void> {
    setIsOrderFrozen(false);
    return refreshRoute();
  }

  function toggleFilter(): void {
    setIsFilterOpen(!isFilterOpen);
    setFilter(EMPTY_FILTER);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t.collect.title}
      subtitle={format.formatLongDate(now)}
      belowHeader={<SyncBar onRefresh={refresh} />}
      headerActions={
        <IconButton
          icon={isFilterOpen ? 'close' : 'search-outline'}
          label={isFilterOpen ? t.collect.filter.close : t.collect.filter.open}
          onPress={toggleFilter}
        />
      }
    >
      <StopList
        ref={listRef}
        stops={stops}

        onRefresh={refresh}
        onOpen={openStop}
        onTouch={() => setIsOrderFrozen(true)}
        header={
          <>
            <SyncAlerts />
            {isFilterOpen && (
              <FilterPanel filter={filter} labels={route.labels} onChange={setFilter} />
            )}
            {stops.length > 0 && <RouteOverview {...route} />}
          </>
        }
        emptyState={
          <EmptyRoute
            isFiltered={filter.search !== '' || filter.label !== null}
            onClearFilter={() => setFilter(EMPTY_FILTER)}
            onRefresh={refresh}
          />
        }
      />
    </Screen>
  );
}
