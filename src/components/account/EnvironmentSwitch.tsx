import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Environment } from '@/api/types';
import { AppText, ErrorNotice, Notice, SegmentedControl } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useActions } from '@/hooks/useActions';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { spacing } from '@/theme';

export function EnvironmentSwitch(): ReactElement {
  const texts = useI18n().t.settings.environment;
  const { switchEnvironment } = useActions();
  const { env } = useSession();
  const hasUnsentBatches = useSyncStatus().unsentCount > 0;
  const change = useMutation({ mutationFn: (next: Environment) => switchEnvironment(next) });
  // The action also counts the user's batches for other companies.
  const isBlocked = hasUnsentBatches || change.data === 'queueNotEmpty';

  return (
    <View style={styles.container}>
      <SegmentedControl<Environment>
        label={texts.label}
        options={[
          { value: 'prod', label: texts.names.prod, icon: 'shield-checkmark-outline' },
          { value: 'sandbox', label: texts.names.sandbox, icon: 'school-outline' },
        ]}
        value={env}
        isDisabled={hasUnsentBatches}
        onChange={(next) => change.mutate(next)}
      />
      {isBlocked ? (
        <Notice tone="neutral" icon="lock-closed-outline" message={texts.blocked} />
      ) : (
        <AppText variant="caption" color="foregroundSubtle" align="center">
          {texts.hints[env]}
        </AppText>
      )}
      <ErrorNotice error={change.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
