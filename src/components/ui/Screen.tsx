import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';
import { useSession } from '@/hooks/useSession';
import { navigateBack } from '@/navigation';
import { spacing } from '@/theme';

import { ScreenHeader } from './ScreenHeader';
import { TrainingBanner } from './TrainingBanner';

interface ScreenProps {
  /** Without it the screen has no header. */
  title?: string;
  subtitle?: string;
  headerActions?: ReactNode;
  /** A tab has no back button, and leaves the bottom inset to the tab bar. */
  isTab?: boolean;
  belowHeader?: ReactNode;
  /** Pinned above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  headerActions,
  isTab = false,
  belowHeader,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isTraining = useSession().env === 'sandbox';
  const hasHeader = title !== undefined;
  const getBarColor = (hasBar: boolean): string => (hasBar ? colors.surfaceBar : colors.background);

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <StatusBar style={isTraining || colorScheme === 'light' ? 'dark' : 'light'} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {isTraining ? (
          <TrainingBanner />
        ) : (
          <View style={{ height: insets.top, backgroundColor: getBarColor(hasHeader) }} />
        )}
        {hasHeader && (
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            onBack={isTab ? undefined : navigateBack}
            actions={headerActions}
          />
        )}
        {belowHeader}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={screenStyles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View
            style={[
              styles.footer,
              { backgroundColor: colors.surfaceBar, borderColor: colors.divider },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
      {!isTab && (
        <View style={{ height: insets.bottom, backgroundColor: getBarColor(Boolean(footer)) }} />
      )}
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
});
