import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useSession } from '@/hooks/useSession';
import { radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TrainingBanner } from './TrainingBanner';

interface DialogProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet, shown while it is mounted. The scrim ignores presses: a glove brushes it. */
export function Dialog({ title, subtitle, onClose, footer, children }: DialogProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const isTraining = useSession().env === 'sandbox';

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        aria-modal
        onAccessibilityEscape={onClose}
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        {isTraining ? <TrainingBanner /> : <View style={{ height: insets.top }} />}
        <View
          style={[
            styles.sheet,
            {
              backgroundColor: colors.surfaceBar,
              borderColor: colors.divider,
              paddingBottom: insets.bottom + spacing.sm,
            },
          ]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText color="foregroundSubtle" numberOfLines={2}>
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton icon="close" label={t.common.close} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'space-between' },
  sheet: {
    flexShrink: 1,
    marginTop: spacing.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, paddingTop: 14, paddingBottom: 12 },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
