import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, IconButton, StatusChip, Touchable } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useActions } from '@/hooks/useActions';
import { useNow } from '@/hooks/useNow';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { spacing, toneTokens } from '@/theme';

import { summarizeSync } from './syncSummary';

/** The bar is pinned, so larger text would leave a small phone no room for the list. */
const MAX_TEXT_SCALE = 1.3;

interface SyncBarProps {
  /** Replaces the plain route refresh. */
  onRefresh?(): void;
}

export function SyncBar({ onRefresh }: SyncBarProps): ReactElement {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  const { refreshRoute } = useActions();
  const status = useSyncStatus();
  const now = useNow();
  const { tone, icon, label } = summarizeSync(t, status);
  const { refreshedAt, pdfs } = status;
  const hasPendingActions = status.pendingCount + status.failedCount > 0;
  const { foreground, tint } = toneTokens[tone];

  const summary = (
    <>
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <AppText variant="bodyStrong" color={foreground} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {label}
          </AppText>
          {hasPendingActions && <Icon name="chevron-forward" size={16} color={foreground} />}
        </View>
        {refreshedAt !== null && (
          <AppText
            variant="caption"
            color="foregroundSubtle"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {t.sync.refreshedAt(format.formatAge(now.getTime() - Date.parse(refreshedAt)))}
          </AppText>
        )}
      </View>
      {!status.isOnline && (
        <View style={styles.badge}>
          <StatusChip tone="pending" icon="cloud-offline-outline" label={t.sync.offline} />
        </View>
      )}
    </>
  );

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors[tone === 'failed' ? tint : 'background'],
          borderColor: colors.divider,
        },
      ]}
    >
      {hasPendingActions ? (
        <Touchable
          accessibilityHint={t.sync.openPendingHint}
          onPress={() => router.push('/pending')}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      )}
      <IconButton
        icon="refresh"
        label={t.sync.refreshRoute}
        isLoading={status.isRefreshing}
        onPress={onRefresh ?? refreshRoute}
      />
      {pdfs.isDownloading && (
        <View
          style={[
            styles.progress,
            {
              backgroundColor: colors.brand,
              width: `${(100 * pdfs.storedCount) / pdfs.totalCount}%`,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  badge: { maxWidth: '45%' },
  progress: { position: 'absolute', left: 0, bottom: -1, height: 3 },
});
