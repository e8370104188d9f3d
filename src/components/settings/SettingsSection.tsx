import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/ui';
import { spacing } from '@/theme';

interface SettingsSectionProps extends PropsWithChildren {
  label: string;
}

export function SettingsSection({ label, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel label={label} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.sm },
});
