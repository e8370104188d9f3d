import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement {
  useAnnouncement(message);

  return (
    <View accessible role="alert" aria-live="assertive" style={styles.error}>
      <Icon name="alert-circle" size={20} color="statusFailed" />
      <AppText variant="bodyStrong" color="statusFailed">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
});
