import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { spacing } from '@/theme';

/** The share of the window's height that leaves the status and the slip number in view. */
const MAX_HEIGHT_RATIO = 0.38;

interface QrCodeProps {
  value: string;
  label: string;
}

export function QrCode({ value, label }: QrCodeProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const size = Math.floor(Math.min(width - 2 * spacing.xl, height * MAX_HEIGHT_RATIO));

  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode value={value} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: { alignSelf: 'center', paddingVertical: spacing.sm },
});
