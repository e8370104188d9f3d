import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HazardLabel } from '@/components/slip/HazardLabel';
import { SlipSummary } from '@/components/slip/SlipSummary';
import { AppText, Card, CheckboxRow, Divider, Icon, Touchable } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { SelectionObstacle } from '@/domain/selection';
import type { RouteSlip } from '@/domain/types';
import { spacing } from '@/theme';

import { SlipChips } from './SlipChips';

interface SelectableSlipProps {
  slip: RouteSlip;
  isSelected: boolean;
  obstacle: SelectionObstacle | 'READ_ONLY' | null;
  onToggle(slipId: string): void;
}

export const SelectableSlip = memo(function SelectableSlip({
  slip,
  isSelected,
  obstacle,
  onToggle,
}: SelectableSlipProps): ReactElement {
  const { t, format } = useI18n();
  const label = [
    slip.wasteCode,
    slip.wasteLabel,
    slip.quantityGrams === null ? t.slip.quantityMissing : format.formatTonnes(slip.quantityGrams),
    format.formatPackaging(slip.packaging),
    ...(slip.adrMention ? [slip.adrMention] : []),
    slip.readableId,
  ].join(', ');

  return (
    <Card isPadded={false} tone={isSelected ? 'brand' : undefined}>
      <CheckboxRow
        label={label}
        isChecked={isSelected}
        isDisabled={obstacle !== null}
        onToggle={() => onToggle(slip.id)}
      >
        <SlipSummary slip={slip} isIdShown={false} />
        {slip.adrMention ? <HazardLabel isCompact mention={slip.adrMention} /> : null}
        <SlipChips slip={slip} />
        {obstacle === 'OTHER_SIGNER' && (
          <AppText color="foregroundSubtle">{t.point.otherSigner}</AppText>
        )}
      </CheckboxRow>
      <Divider />
      <Touchable
        aria-label={t.point.openSlip(slip.readableId)}
        onPress={() => router.navigate(`/slip/${slip.id}`)}
        style={styles.detailsLink}
      >
        <Icon name="document-text-outline" size={22} color="foregroundSubtle" />
        <AppText color="foregroundSubtle" style={styles.readableId}>
          {slip.readableId}
        </AppText>
        <Icon name="chevron-forward" size={20} color="foregroundSubtle" />
      </Touchable>
    </Card>
  );
});

// The icon is centered under the checkbox, and the id aligns with the slip's text.
const styles = StyleSheet.create({
  detailsLink: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 21,
    paddingRight: 12,
    paddingVertical: spacing.xs,
  },
  readableId: { flex: 1, marginLeft: 17 },
});
