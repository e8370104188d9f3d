import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useActions } from '@/hooks/useActions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePendingActions } from '@/hooks/usePendingActions';
import { useRouteStatus } from '@/hooks/useRouteStatus';
import { useStorageProblems } from '@/hooks/useStorageProblems';
import { spacing } from '@/theme';

import { BatchAlert } from './BatchAlert';

export function SyncAlerts(): ReactElement | null {
  const { t } = useI18n();
  const { dismissStorageProblems } = useActions();
  const failedBatches = usePendingActions().filter(
    ({ status }) => status !== 'waiting' && status !== 'sending',
  );
  const storageProblems = useStorageProblems();
  const isOnline = useIsOnline();
  const { hasRoute, error } = useRouteStatus();
  // Offline has its badge, and a failed first load has its own screen.
  const shownRefreshError = isOnline && hasRoute ? error : null;

  if (failedBatches.length === 0 && storageProblems.length === 0 && !shownRefreshError) return null;
  return (
    <View style={styles.alerts}>
      {failedBatches.map((batch) => (
        <BatchAlert key={batch.id} batch={batch} />
      ))}
      {storageProblems.length > 0 && (
        <Notice
          tone="failed"
          title={t.sync.storageTitle}
          message={storageProblems.map((problem) => t.sync.storageProblems[problem]).join('\n')}
          actions={[{ label: t.pending.dismiss, onPress: dismissStorageProblems }]}
        />
      )}
      {shownRefreshError && <Notice tone="pending" message={t.errors.api[shownRefreshError]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  alerts: { gap: spacing.sm },
});
