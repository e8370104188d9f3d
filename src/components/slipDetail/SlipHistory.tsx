import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, DetailSection, Icon, type IconName } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { RouteSlip } from '@/domain/types';
import { spacing, type ColorToken } from '@/theme';

import { listHistoryEvents, type HistoryEvent } from './historyEvents';

const MARKERS: Record<HistoryEvent['state'], { name: IconName; color: ColorToken }> = {
  registered: { name: 'checkmark-circle', color: 'statusSynced' },
  localOnly: { name: 'time', color: 'statusPending' },
  upcoming: { name: 'ellipse-outline', color: 'controlBorder' },
};

interface SlipHistoryProps {
  slip: RouteSlip;
}

export function SlipHistory({ slip }: SlipHistoryProps): ReactElement {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  const texts = t.slipDetail.events;
  const events = listHistoryEvents(slip);

  return (
    <DetailSection title={t.slipDetail.sections.history}>
      <View style={styles.events}>
        {events.map(({ kind, state, author, occurredAt }, index) => (
          <View key={index} accessible style={styles.event}>
            <View style={styles.rail}>
              <Icon size={22} {...MARKERS[state]} />
              {index < events.length - 1 && (
                <View style={[styles.line, { backgroundColor: colors.divider }]} />
              )}
            </View>
            <View style={styles.texts}>
              <AppText variant="bodyStrong" color={occurredAt ? 'foreground' : 'foregroundSubtle'}>
                {texts[kind]}
              </AppText>
              <AppText color="foregroundSubtle">
                {occurredAt
                  ? [author, format.formatDateTime(occurredAt)].filter(Boolean).join(' · ')
                  : texts.upcoming}
              </AppText>
              {state === 'localOnly' && (
                <AppText variant="captionStrong" color="statusPending">
                  {texts.localOnly}
                </AppText>
              )}
            </View>
          </View>
        ))}
      </View>
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  events: { paddingTop: 12 },
  event: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  texts: { flex: 1, paddingBottom: spacing.sm + spacing.xs },
});
