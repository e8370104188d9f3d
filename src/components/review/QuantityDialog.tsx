import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Slip } from '@/api/types';
import {
  ActionButton,
  AppText,
  Dialog,
  FieldError,
  Keypad,
  SegmentedControl,
} from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import {
  createQuantityEntry,
  formatQuantityEntry,
  getEntryGrams,
  GRAMS_PER_KILOGRAM,
  GRAMS_PER_TONNE,
  pressQuantityKey,
  switchQuantityUnit,
  type QuantityKey,
} from '@/domain/quantities';
import { validateQuantity, type ValidationCode } from '@/domain/validation';
import { spacing } from '@/theme';

const GRAMS_PER_UNIT = { t: GRAMS_PER_TONNE, kg: GRAMS_PER_KILOGRAM };

interface QuantityDialogProps {
  slip: Slip;
  currentGrams: number | null;
  onSave(grams: number): void;
  onClose(): void;
}

export function QuantityDialog({
  slip,
  currentGrams,
  onSave,
  onClose,
}: QuantityDialogProps): ReactElement {
  const { t, format } = useI18n();
  const [entry, setEntry] = useState(createQuantityEntry);
  const [error, setError] = useState<ValidationCode | null>(null);
  const typedGrams = getEntryGrams(entry);
  const shownGrams = typedGrams ?? currentGrams ?? 0;
  const formatOtherUnit = entry.unit === 't' ? format.formatKilograms : format.formatTonnes;

  const pressKey = useCallback((key: QuantityKey) => {
    setEntry((current) => pressQuantityKey(current, key));
    setError(null);
  }, []);

  function save(): void {
    if (typedGrams === null && currentGrams) return onClose();
    const validationError = validateQuantity(typedGrams);
    setError(validationError);
    if (typedGrams !== null && !validationError) onSave(typedGrams);
  }

  return (
    <Dialog
      title={slip.wasteCode}
      subtitle={slip.wasteLabel}
      onClose={onClose}
      footer={<ActionButton size="lg" label={t.common.save} hasActivationDelay onPress={save} />}
    >
      <View style={styles.editor}>
        <View style={styles.display}>
          <View accessible aria-live="polite" style={styles.value}>
            <AppText
              testID="quantity-entry"
              variant="display"
              color={typedGrams === null ? 'foregroundSubtle' : 'brandForeground'}
            >
              {typedGrams === null
                ? format.formatNumber(shownGrams / GRAMS_PER_UNIT[entry.unit])
                : formatQuantityEntry(entry, format.decimalSeparator)}
              <AppText variant="title" color="foregroundSubtle">
                {`\u00a0${t.review.units[entry.unit]}`}
              </AppText>
            </AppText>
          </View>
          <SegmentedControl
            label={t.review.unit}
            options={[
              { value: 't', label: t.review.units.t },
              { value: 'kg', label: t.review.units.kg },
            ]}
            value={entry.unit}
            onChange={(unit) => {
              setEntry(switchQuantityUnit(entry, unit));
              setError(null);
            }}
          />
        </View>
        {error ? (
          <FieldError message={t.errors.validation[error]} />
        ) : (
          <AppText color="foregroundSubtle">{`= ${formatOtherUnit(shownGrams)}`}</AppText>
        )}
        <Keypad hasSeparator={entry.unit === 't'} onKeyPress={pressKey} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.xs },
  display: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
