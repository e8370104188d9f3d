import type { ErrorBoundaryProps } from 'expo-router';
import { getLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, useColorScheme } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Logo } from '@/components/brand/Logo';
import { RuntimeContext } from '@/contexts/RuntimeContext';
import { createI18n, selectLanguage } from '@/i18n';
import {
  darkPalette,
  lightPalette,
  PRESSED_OPACITY,
  radii,
  sizes,
  spacing,
  textVariants,
} from '@/theme';

/** Requires no provider, since any of them can be the cause of the crash. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const colors = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  const { t } = createI18n(selectLanguage(getLocales().map((locale) => locale.languageCode)));
  const isTraining = useContext(RuntimeContext)?.session.store.getState().env === 'sandbox';

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <StatusBar style="auto" />
      {isTraining && (
        <Text
          style={[styles.banner, { backgroundColor: colors.training, color: colors.onTraining }]}
        >
          {t.common.training}
        </Text>
      )}
      <ScrollView contentContainerStyle={styles.content}>
        <Logo size={72} />
        <Text role="heading" style={[styles.title, { color: colors.foreground }]}>
          {t.shell.crash.title}
        </Text>
        <Text style={[styles.message, { color: colors.foregroundSubtle }]}>
          {t.shell.crash.message}
        </Text>
      </ScrollView>
      <Pressable
        role="button"
        onPress={retry}
        style={({ pressed }) => [
          styles.button,
          { backgroundColor: colors.brandFill, opacity: pressed ? PRESSED_OPACITY : 1 },
        ]}
      >
        <Text style={[textVariants.heading, { color: colors.onBrand }]}>{t.common.retry}</Text>
      </Pressable>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: {
    ...textVariants.overline,
    padding: spacing.xs,
    letterSpacing: 1,
    textAlign: 'center',
    textTransform: 'uppercase',
  },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  title: { ...textVariants.title, textAlign: 'center' },
  message: { ...textVariants.body, textAlign: 'center' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.primaryButton,
    minWidth: sizes.target,
    margin: spacing.md,
    borderRadius: radii.sm,
  },
});
