import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, ListRow, SectionLabel, TextField } from '@/components/ui';
import { PlateFields } from '@/components/vehicle/PlateFields';
import { useI18n } from '@/contexts/LanguageContext';
import { validateSignerName } from '@/domain/validation';
import { getValidationMessage } from '@/i18n/errorMessages';

import type { CarrierForm } from './useCarrierForm';

interface CarrierCardProps {
  form: CarrierForm;
  areErrorsShown: boolean;
}

/** One line when the driver and the vehicle are known; the fields when pressed or incomplete. */
export function CarrierCard({ form, areErrorsShown }: CarrierCardProps): ReactElement {
  const { t } = useI18n();
  const [isExpanded, setIsExpanded] = useState(!form.isValid);

  if (!isExpanded) {
    return (
      <Card isPadded={false}>
        <ListRow
          icon="person-outline"
          title={form.driverName}
          details={form.signature.plates.join(' · ') || undefined}
          trailing={<Icon name="chevron-down" size={20} color="foregroundSubtle" />}
          onPress={() => setIsExpanded(true)}
        />
      </Card>
    );
  }

  return (
    <Card style={styles.fields}>
      <SectionLabel label={t.review.driverAndVehicle} />
      <TextField
        label={t.review.driverName}
        value={form.driverName}
        onChangeText={form.setDriverName}
        error={getValidationMessage(t, areErrorsShown ? validateSignerName(form.driverName) : null)}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <PlateFields
        value={form.plateTexts}
        onChange={form.setPlateTexts}
        isRequired={form.isPlateRequired}
        areErrorsShown={areErrorsShown}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12 },
});
