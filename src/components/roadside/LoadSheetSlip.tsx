import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { HazardLabel } from '@/components/slip/HazardLabel';
import { SlipSummary } from '@/components/slip/SlipSummary';
import { listHistoryEvents } from '@/components/slipDetail/historyEvents';
import { ActionButton, AppText, Card, DetailRow, SectionLabel } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { RouteSlip } from '@/domain/types';

import { RegistrationNotice } from './RegistrationNotice';

interface LoadSheetSlipProps {
  slip: RouteSlip;
  position: number;
  slipCount: number;
}

export const LoadSheetSlip = memo(function LoadSheetSlip({
  slip,
  position,
  slipCount,
}: LoadSheetSlipProps): ReactElement {
  const { t, format } = useI18n();
  const { sections, events } = t.slipDetail;
  const { showCode } = t.roadside.loadSheet;

  function describeParty({ name, address }: { name: string; address: string | null }): string {
    return address ? `${name}\n${address}` : name;
  }

  return (
    <Card>
      <View>
        <SectionLabel label={t.roadside.slipPosition(position, slipCount)} />
        <AppText variant="heading">{slip.readableId}</AppText>
      </View>
      <RegistrationNotice slip={slip} />
      {slip.adrMention ? <HazardLabel mention={slip.adrMention} /> : null}
      <SlipSummary slip={slip} isIdShown={false} />
      <View>
        <DetailRow label={sections.origin} value={describeParty(slip.origin)} />
        <DetailRow label={sections.destination} value={describeParty(slip.destination)} />
        {listHistoryEvents(slip).map(
          ({ kind, author, occurredAt }, index) =>
            author &&
            occurredAt && (
              <DetailRow
                key={index}
                label={events[kind]}
                value={`${author} · ${format.formatDateTime(occurredAt)}`}
              />
            ),
        )}
      </View>
      <ActionButton
        variant="tonal"
        icon="qr-code-outline"
        label={showCode}
        aria-label={`${showCode}, ${slip.readableId}`}
        onPress={() => router.push(`/roadside/${slip.id}`)}
      />
    </Card>
  );
});
