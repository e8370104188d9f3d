import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInspectedSlips } from '@/components/roadside/useInspectedSlips';
import { SyncAlerts } from '@/components/sync/SyncAlerts';
import { EmptyState, LoadFailure, Notice, SegmentedControl, SkeletonList } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { LoadScope } from '@/domain/routeView';
import { useActions } from '@/hooks/useActions';
import { useOnBoard } from '@/hooks/useOnBoard';
import { useRouteStatus } from '@/hooks/useRouteStatus';
import { spacing } from '@/theme';

import { LoadTotals } from './LoadTotals';

/** What precedes the facilities, or replaces them when there are none. */
export function LoadSummary(): ReactElement {
  const { t } = useI18n();
  const { refreshRoute, setLoadScope } = useActions();
  const { hasRoute, error } = useRouteStatus();
  const { facilities, delivered, slipCount, plates, scope, otherVehicleSlipCount } = useOnBoard();
  const hasScopeChoice = otherVehicleSlipCount > 0 || (scope === 'company' && plates.length > 0);
  const hasUnlistedLoad = useInspectedSlips().length > 0;

  function renderContent(): ReactElement {
    if (slipCount > 0 || delivered.length > 0) {
      return <LoadTotals slips={facilities.flatMap(({ slips }) => slips)} />;
    }
    if (!hasRoute && error) {
      return <LoadFailure title={t.collect.unavailable} errorCode={error} onRetry={refreshRoute} />;
    }
    if (!hasRoute) return <SkeletonList />;
    if (hasUnlistedLoad) return <Notice tone="neutral" message={t.onBoard.unsignedLoad} />;
    return (
      <EmptyState
        icon="cube-outline"
        title={t.onBoard.emptyTitle}
        message={
          otherVehicleSlipCount > 0
            ? t.onBoard.otherVehicles(otherVehicleSlipCount)
            : t.onBoard.emptyMessage
        }
        action={{ label: t.onBoard.showStops, onPress: () => router.navigate('/') }}
      />
    );
  }

  return (
    <View style={styles.summary}>
      <SyncAlerts />
      {hasScopeChoice && (
        <SegmentedControl<LoadScope>
          isQuiet
          label={t.onBoard.scopeLabel}
          options={[
            { value: 'vehicle', label: t.onBoard.scopes.vehicle },
            { value: 'company', label: t.onBoard.scopes.company },
          ]}
          value={scope}
          onChange={setLoadScope}
        />
      )}
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, gap: spacing.md },
});
