import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SlipRow } from '@/components/slip/SlipRow';
import { SyncChip } from '@/components/slip/SyncChip';
import { ActionButton, ChipRow, StatusChip } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Facility, RouteSlip } from '@/domain/types';
import { radii, spacing } from '@/theme';

import { FacilitySummary } from './FacilitySummary';

// A header and the slips that follow it are separate list rows that draw one card together.

interface FacilityHeaderProps {
  facility: Facility;
}

export const FacilityHeader = memo(function FacilityHeader({
  facility,
}: FacilityHeaderProps): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();

  return (
    <View
      style={[styles.header, { backgroundColor: colors.surfaceBar, borderColor: colors.divider }]}
    >
      <FacilitySummary facility={facility} />
      <ActionButton
        variant="outlined"
        style={{ backgroundColor: colors.surfaceCard }}
        icon="download-outline"
        label={t.onBoard.dropOff}
        aria-label={`${t.onBoard.dropOff}, ${facility.destination.name}`}
        onPress={() =>
          router.push({ pathname: '/drop-off/[facilityId]', params: { facilityId: facility.id } })
        }
      />
    </View>
  );
});

interface FacilitySlipProps {
  slip: RouteSlip;
  isLast: boolean;
  arePlatesShown: boolean;
}

export const FacilitySlip = memo(function FacilitySlip({
  slip,
  isLast,
  arePlatesShown,
}: FacilitySlipProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.slip,
        isLast && styles.lastSlip,
        { backgroundColor: colors.surfaceCard, borderColor: colors.divider },
      ]}
    >
      <SlipRow slip={slip} onPress={() => router.push(`/slip/${slip.id}`)}>
        <ChipRow>
          <SyncChip syncState={slip.syncState} />
          {arePlatesShown && slip.plates.length > 0 && (
            <StatusChip tone="neutral" icon="truck" label={slip.plates.join(' · ')} />
          )}
        </ChipRow>
      </SlipRow>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    gap: 12,
    marginTop: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
  },
  slip: { borderWidth: 1, borderTopWidth: 0 },
  lastSlip: { borderBottomLeftRadius: radii.md, borderBottomRightRadius: radii.md },
});
