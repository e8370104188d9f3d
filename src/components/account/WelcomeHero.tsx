import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/brand/Logo';
import { AppText, ChipRow, StatusChip } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { spacing } from '@/theme';

import { SlipIllustration } from './SlipIllustration';

interface WelcomeHeroProps {
  /** Leaves room for a notice on a small phone. */
  isCompact: boolean;
}

export function WelcomeHero({ isCompact }: WelcomeHeroProps): ReactElement {
  const texts = useI18n().t.welcome;
  const headlineVariant = isCompact ? 'headline' : 'total';

  return (
    <View style={styles.hero}>
      <View style={styles.brand}>
        <Logo size={48} />
        <AppText variant="headline">{texts.appName}</AppText>
      </View>
      <SlipIllustration />
      <View style={styles.pitch}>
        <AppText role="heading" variant={headlineVariant}>
          {texts.headlineStart}
          <AppText variant={headlineVariant} color="brandForeground">
            {texts.headlineEmphasis}
          </AppText>
        </AppText>
        {!isCompact && (
          <>
            <AppText variant="lead" color="foregroundSubtle">
              {texts.subtitle}
            </AppText>
            <ChipRow>
              <StatusChip
                tone="brand"
                icon="cloud-offline-outline"
                label={texts.features.offline}
              />
              <StatusChip tone="brand" icon="layers-outline" label={texts.features.grouped} />
              <StatusChip tone="brand" icon="qr-code-outline" label={texts.features.roadside} />
            </ChipRow>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: spacing.sm },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  pitch: { gap: spacing.md, paddingBottom: spacing.sm },
});
