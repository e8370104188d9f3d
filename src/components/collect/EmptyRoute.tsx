import type { ReactElement } from 'react';

import { EmptyState, LoadFailure, SkeletonList } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useRouteStatus } from '@/hooks/useRouteStatus';

interface EmptyRouteProps {
  isFiltered: boolean;
  onClearFilter(): void;
  onRefresh(): Promise<void>;
}

/** Says why the list has no stop: still loading, never loaded, filtered out, or a free day. */
export function EmptyRoute({
  isFiltered,
  onClearFilter,
  onRefresh,
}: EmptyRouteProps): ReactElement {
  const { t } = useI18n();
  const { hasRoute, error } = useRouteStatus();

  if (!hasRoute) {
    if (!error) return <SkeletonList />;
    return <LoadFailure title={t.collect.unavailable} errorCode={error} onRetry={onRefresh} />;
  }
  if (isFiltered) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t.collect.filter.noMatch}
        message={t.collect.filter.noMatchHint}
        action={{ label: t.collect.filter.clear, onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon="cafe-outline"
      title={t.collect.empty.title}
      message={t.collect.empty.message}
      action={{ label: t.common.refresh, icon: 'refresh', onPress: onRefresh }}
    />
  );
}
