import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncChip } from '@/components/slip/SyncChip';
import { ActionButton, ErrorNotice, ListRow, RowGroup } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { RouteSlip } from '@/domain/types';
import { useActions } from '@/hooks/useActions';
import { spacing } from '@/theme';

interface DropOffCardProps {
  facilityName: string;
  /** The slips of one drop-off. */
  slips: RouteSlip[];
}

export function DropOffCard({ facilityName, slips }: DropOffCardProps): ReactElement {
  const { t, format } = useI18n();
  const { undoDropOff } = useActions();
  const undo = useMutation({ mutationFn: () => undoDropOff(slips.map(({ id }) => id)) });
  const handedOverAt = slips[0]?.dropOff?.handedOverAt;

  return (
    <View style={styles.container}>
      <RowGroup>
        <ListRow
          icon="checkmark"
          tone="synced"
          title={facilityName}
          details={handedOverAt && t.onBoard.handedOverAt(format.formatDateTime(handedOverAt))}
        />
        {slips.map((slip) => (
          <ListRow
            key={slip.id}
            title={slip.wasteCode}
            value={
              slip.quantityGrams === null ? undefined : format.formatTonnes(slip.quantityGrams)
            }
            details={slip.readableId}
            onPress={() => router.push(`/slip/${slip.id}`)}
          >
            {slip.syncState !== 'synced' && <SyncChip syncState={slip.syncState} />}
          </ListRow>
        ))}
        <ActionButton
          variant="text"
          icon="arrow-undo-outline"
          label={t.onBoard.undoDropOff}
          onPress={() => undo.mutate()}
        />
      </RowGroup>
      <ErrorNotice error={undo.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: spacing.sm },
});
