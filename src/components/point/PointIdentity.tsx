import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconLine, SplitLine } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { Stop } from '@/domain/types';

interface PointIdentityProps {
  stop: Stop;
}

export function PointIdentity({ stop }: PointIdentityProps): ReactElement {
  const { t, format } = useI18n();
  const { origin, accessNote, distanceKm } = stop;

  return (
    <View style={styles.identity}>
      <View>
        <SplitLine>
          <AppText variant="overline" color="brandForeground">
            {t.point.kinds[origin.kind]}
          </AppText>
          {distanceKm !== null && (
            <AppText variant="bodyStrong" color="brandForeground">
              {format.formatDistance(distanceKm)}
            </AppText>
          )}
        </SplitLine>
        <AppText role="heading" variant="headline">
          {stop.name}
        </AppText>
        {origin.name !== stop.name && <AppText variant="bodyStrong">{origin.name}</AppText>}
        <AppText color="foregroundSubtle">{origin.address ?? t.point.noAddress}</AppText>
      </View>
      {origin.contactName ? <IconLine icon="person-outline" text={origin.contactName} /> : null}
      {origin.siteInstructions ? (
        <IconLine icon="information-circle-outline" text={origin.siteInstructions} />
      ) : null}
      {accessNote ? <IconLine icon="key-outline" text={accessNote} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { gap: 6 },
});
