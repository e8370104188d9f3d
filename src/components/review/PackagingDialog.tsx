import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Packaging, PackagingType, Slip } from '@/api/types';
import { ActionButton, ChipRow, Dialog, FieldError, SectionLabel } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { validatePackaging } from '@/domain/validation';
import { spacing } from '@/theme';

import { PackagingStepper } from './PackagingStepper';

const ADDABLE_TYPES: PackagingType[] = ['FUT', 'GRV', 'BENNE', 'CITERNE', 'AUTRE'];

interface PackagingDialogProps {
  slip: Slip;
  currentPackaging: Packaging[];
  onSave(packaging: Packaging[]): void;
  onClose(): void;
}

export function PackagingDialog({
  slip,
  currentPackaging,
  onSave,
  onClose,
}: PackagingDialogProps): ReactElement {
  const { t } = useI18n();
  // A line lowered to 0 stays in the list, so that the buttons below it do not move.
  const [items, setItems] = useState(currentPackaging);
  const [isChecked, setIsChecked] = useState(false);
  const packaging = items.filter(({ count }) => count > 0);
  const error = validatePackaging(packaging);
  const addableTypes = ADDABLE_TYPES.filter((type) => items.every((item) => item.type !== type));

  function addItem(type: PackagingType): void {
    setItems([...items, { type, count: 1, otherLabel: null, volumeLiters: null }]);
  }

  function save(): void {
    setIsChecked(true);
    if (!error) onSave(packaging);
  }

  return (
    <Dialog
      title={t.review.packaging}
      subtitle={`${slip.wasteCode} · ${slip.wasteLabel}`}
      onClose={onClose}
      footer={
        <>
          {isChecked && error && <FieldError message={t.errors.validation[error]} />}
          <ActionButton size="lg" label={t.common.save} hasActivationDelay onPress={save} />
        </>
      }
    >
      {items.map((item, index) => (
        <PackagingStepper
          key={index}
          item={item}
          onChange={(changedItem) =>
            setItems(items.map((other) => (other === item ? changedItem : other)))
          }
        />
      ))}
      {addableTypes.length > 0 && (
        <View style={styles.additions}>
          <SectionLabel label={t.review.addPackaging} />
          <ChipRow>
            {addableTypes.map((type) => (
              <ActionButton
                key={type}
                variant="outlined"
                icon="add"
                label={t.slip.packagingTypes[type]}
                onPress={() => addItem(type)}
                style={styles.addition}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  additions: { gap: spacing.sm },
  addition: { flexGrow: 1 },
});
