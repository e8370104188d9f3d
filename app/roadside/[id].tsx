import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PdfActions } from '@/components/roadside/PdfActions';
import { RegistrationNotice } from '@/components/roadside/RegistrationNotice';
import { SlipCodes } from '@/components/roadside/SlipCodes';
import { useFullBrightness } from '@/components/roadside/useFullBrightness';
import { useInspectedSlips } from '@/components/roadside/useInspectedSlips';
import { SlipNotFound } from '@/components/slipDetail/SlipNotFound';
import { IconButton, Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { LightTheme } from '@/contexts/ThemeContext';
import { useSlip } from '@/hooks/useSlip';

export default function RoadsideScreen(): ReactElement {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const routeSlip = useSlip(id);
  const slips = useInspectedSlips();
  const index = slips.findIndex((inspectedSlip) => inspectedSlip.id === id);
  const slip = slips[index] ?? routeSlip;
  const nextSlip = index >= 0 && slips.length > 1 ? slips[(index + 1) % slips.length] : undefined;
  useFullBrightness();

  if (!slip) return <SlipNotFound />;
  return (
    <LightTheme>
      <Screen
        title={t.roadside.title}
        subtitle={nextSlip && t.roadside.slipPosition(index + 1, slips.length)}
        headerActions={
          nextSlip && (
            <IconButton
              icon="arrow-forward-circle-outline"
              label={t.roadside.nextSlip}
              onPress={() => router.setParams({ id: nextSlip.id })}
            />
          )
        }
        footer={<PdfActions key={slip.id} slipId={slip.id} />}
      >
        <RegistrationNotice slip={slip} />
        <SlipCodes slip={slip} />
      </Screen>
    </LightTheme>
  );
}
