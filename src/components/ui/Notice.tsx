import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { getToneColors, radii, spacing, toneTokens, type Tone } from '@/theme';

import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  brand: 'information-circle-outline',
  neutral: 'information-circle-outline',
  synced: 'checkmark-circle-outline',
  pending: 'warning-outline',
  failed: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  actions?: Pick<ActionButtonProps, 'label' | 'icon' | 'onPress'>[];
  children?: ReactNode;
}

export function Notice({
  tone,
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  actions = [],
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, tint } = getToneColors(colors, tone);
  const isAlert = tone === 'failed';
  useAnnouncement(isAlert ? (title ?? message) : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: tint, borderLeftColor: foreground }]}>
      <View
        accessible
        role={isAlert ? 'alert' : undefined}
        aria-live={isAlert ? 'assertive' : undefined}
        style={styles.summary}
      >
        <Icon name={icon} size={22} color={toneTokens[tone].foreground} />
        <View style={styles.texts}>
          {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
          {message !== undefined && <AppText>{message}</AppText>}
        </View>
      </View>
      {children}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <ActionButton
              key={action.label}
              variant="outlined"
              style={[styles.action, { backgroundColor: colors.surfaceCard }]}
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 12, padding: 12, borderLeftWidth: 4, borderRadius: radii.sm },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
