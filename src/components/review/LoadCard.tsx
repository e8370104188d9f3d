import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Slip } from '@/api/types';
import { SlipSummary } from '@/components/slip/SlipSummary';
import {
  AppText,
  Card,
  FieldError,
  Icon,
  SegmentedControl,
  StatusChip,
  Touchable,
} from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import { validateLoad } from '@/domain/draft';
import { isLargeChange } from '@/domain/quantities';
import type { SlipLoad } from '@/domain/types';
import { useActions } from '@/hooks/useActions';
import { radii, sizes, spacing } from '@/theme';

export interface LoadEditor {
  slipId: string;
  field: 'quantity' | 'packaging';
}

interface LoadCardProps {
  slip: Slip;
  load: SlipLoad;
  isErrorShown: boolean;
  onEdit(editor: LoadEditor): void;
}

export const LoadCard = memo(function LoadCard({
  slip,
  load,
  isErrorShown,
  onEdit,
}: LoadCardProps): ReactElement {
  const { colors } = useTheme();
  const { t, format } = useI18n();
  const { correctSlip } = useActions();

  if (!slip.isLoadEditable) {
    return (
      <Card>
        <SlipSummary slip={slip} />
        <StatusChip tone="neutral" icon="lock-closed-outline" label={t.review.locked} />
      </Card>
    );
  }

  const { quantityGrams } = load;
  const error = isErrorShown ? validateLoad(slip, load) : null;
  const quantity =
    quantityGrams === null ? t.slip.quantityMissing : format.formatTonnes(quantityGrams);
  const packaging = format.formatPackaging(load.packaging);
  const fieldColors = { backgroundColor: colors.surfaceInset, borderColor: colors.controlBorder };
  // The platform has no call that changes the quantity type after temporary storage.
  const isTypeEditable = slip.origin.kind !== 'TEMPORARY_STORAGE';

  return (
    <Card tone={error ? 'failed' : undefined}>
      <View>
        <AppText variant="heading">{slip.wasteCode}</AppText>
        <AppText>{slip.wasteLabel}</AppText>
        <AppText color="foregroundSubtle">{slip.readableId}</AppText>
      </View>
      <View style={styles.fields}>
        <Touchable
          aria-label={t.review.editQuantity(slip.wasteCode, quantity)}
          onPress={() => onEdit({ slipId: slip.id, field: 'quantity' })}
          style={[styles.field, fieldColors]}
        >
          <AppText variant={quantityGrams === null ? 'heading' : 'total'} color="brandForeground">
            {quantity}
          </AppText>
          <Icon name="keypad-outline" size={20} color="foregroundSubtle" />
        </Touchable>
        <Touchable
          aria-label={t.review.editPackaging(slip.wasteCode, packaging)}
          onPress={() => onEdit({ slipId: slip.id, field: 'packaging' })}
          style={[styles.field, fieldColors]}
        >
          <AppText variant="bodyStrong">{packaging}</AppText>
          <Icon name="chevron-down" size={20} color="foregroundSubtle" />
        </Touchable>
      </View>
      {slip.quantityGrams !== null && slip.quantityGrams !== quantityGrams && (
        <StatusChip
          {...(isLargeChange(slip.quantityGrams, quantityGrams)
            ? { tone: 'pending', icon: 'warning-outline' }
            : { tone: 'brand', icon: 'swap-horizontal-outline' })}
          label={t.review.previousValue(format.formatTonnes(slip.quantityGrams))}
        />
      )}
      {error && <FieldError message={t.errors.validation[error]} />}
      {isTypeEditable && (
        <SegmentedControl
          isQuiet
          label={t.review.quantityType(slip.wasteCode)}
          options={[
            { value: 'ESTIMATED', label: t.slip.quantityTypes.ESTIMATED },
            { value: 'REAL', label: t.slip.quantityTypes.REAL },
          ]}
          value={load.quantityType}
          onChange={(quantityType) => correctSlip(slip.id, { quantityType })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.primaryButton,
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
});
