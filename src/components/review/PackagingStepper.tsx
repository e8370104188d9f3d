import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Packaging } from '@/api/types';
import { AppText, Card, IconButton, TextField } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { MAX_NAME_LENGTH } from '@/domain/validation';
import { sizes, spacing } from '@/theme';

interface PackagingStepperProps {
  item: Packaging;
  onChange(item: Packaging): void;
}

export function PackagingStepper({ item, onChange }: PackagingStepperProps): ReactElement {
  const { t, format } = useI18n();
  const typeName = t.slip.packagingTypes[item.type];
  const name = item.volumeLiters
    ? `${typeName} (${format.formatLiters(item.volumeLiters)})`
    : typeName;

  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        <AppText variant="heading" style={styles.name}>
          {name}
        </AppText>
        <IconButton
          variant="tonal"
          icon="remove"
          label={t.review.decrease(name)}
          isRepeatable
          onPress={() => onChange({ ...item, count: Math.max(item.count - 1, 0) })}
        />
        <AppText aria-live="polite" variant="headline" align="center" style={styles.count}>
          {format.formatNumber(item.count)}
        </AppText>
        <IconButton
          variant="tonal"
          icon="add"
          label={t.review.increase(name)}
          isRepeatable
          onPress={() => onChange({ ...item, count: item.count + 1 })}
        />
      </View>
      {item.type === 'AUTRE' && (
        <TextField
          label={t.review.otherPackagingLabel}
          value={item.otherLabel ?? ''}
          onChangeText={(otherLabel) => onChange({ ...item, otherLabel })}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, marginRight: spacing.sm },
  count: { minWidth: sizes.target },
});
