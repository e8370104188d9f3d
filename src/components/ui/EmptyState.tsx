import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Pick<ActionButtonProps, 'label' | 'icon' | 'onPress' | 'isLoading'>;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="xl" />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="foregroundSubtle" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <ActionButton style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  action: { minWidth: 200, maxWidth: '100%', marginTop: spacing.sm },
});
