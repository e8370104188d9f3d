import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Divider } from './Divider';

interface DetailSectionProps {
  title: string;
  children: ReactNode;
}

export function DetailSection({ title, children }: DetailSectionProps): ReactElement {
  return (
    <View>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <Divider />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.sm },
});
