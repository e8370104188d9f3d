import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, ConfirmDialog, Icon, Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { LoadChange } from '@/domain/draft';
import { spacing, type TextVariant } from '@/theme';

interface BeforeAfterProps {
  before: string;
  after: string;
  variant: TextVariant;
}

function BeforeAfter({ before, after, variant }: BeforeAfterProps): ReactElement {
  const { t } = useI18n();
  return (
    <View accessible style={styles.comparison}>
      <View style={styles.side}>
        <AppText variant="overline" color="foregroundSubtle">
          {t.review.changes.before}
        </AppText>
        <AppText variant={variant} color="foregroundSubtle">
          {before}
        </AppText>
      </View>
      <Icon name="arrow-forward" size={20} color="foregroundSubtle" />
      <View style={styles.side}>
        <AppText variant="overline" color="brandForeground">
          {t.review.changes.after}
        </AppText>
        <AppText variant={variant} color="brandForeground">
          {after}
        </AppText>
      </View>
    </View>
  );
}

interface ChangesDialogProps {
  changes: LoadChange[];
  /** The producer whose signature covers the changes; null when none signs. */
  signerName: string | null;
  onConfirm(): void;
  onCancel(): void;
}

export function ChangesDialog({
  changes,
  signerName,
  onConfirm,
  onCancel,
}: ChangesDialogProps): ReactElement {
  const { t, format } = useI18n();
  const formatQuantity = (grams: number | null): string =>
    grams === null ? '—' : format.formatTonnes(grams);

  return (
    <ConfirmDialog
      title={t.review.changes.title}
      message={signerName ? t.review.changes.producerMessage(signerName) : undefined}
      confirmLabel={t.review.changes.confirm}
      cancelLabel={t.review.changes.cancel}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {[...changes]
        .sort((first, second) => Number(second.isLargeChange) - Number(first.isLargeChange))
        .map(({ slip, load, isQuantityChanged, isPackagingChanged, isLargeChange }) => (
          <Card key={slip.id}>
            <AppText variant="bodyStrong">{`${slip.wasteCode} · ${slip.wasteLabel}`}</AppText>
            {isQuantityChanged && (
              <BeforeAfter
                variant="headline"
                before={formatQuantity(slip.quantityGrams)}
                after={formatQuantity(load.quantityGrams)}
              />
            )}
            {isLargeChange && <Notice tone="pending" title={t.review.changes.largeChange} />}
            {isPackagingChanged && (
              <BeforeAfter
                variant="bodyStrong"
                before={format.formatPackaging(slip.packaging)}
                after={format.formatPackaging(load.packaging)}
              />
            )}
          </Card>
        ))}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: { flex: 1 },
});
