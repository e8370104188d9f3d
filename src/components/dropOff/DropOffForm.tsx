import { useMutation } from '@tanstack/react-query';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { FacilitySummary } from '@/components/onBoard/FacilitySummary';
import { SlipSummary } from '@/components/slip/SlipSummary';
import { SyncChip } from '@/components/slip/SyncChip';
import {
  ActionButton,
  AppText,
  Card,
  CheckboxRow,
  ErrorNotice,
  Notice,
  Screen,
  screenStyles,
} from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { resolveHandoverTime, validateHandoverTime } from '@/domain/handoverTime';
import type { Facility, RouteSlip } from '@/domain/types';
import { useActions } from '@/hooks/useActions';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { navigateBack } from '@/navigation';
import { spacing } from '@/theme';

import { HandoverTimeField } from './HandoverTimeField';

interface SlipCheckboxProps {
  slip: RouteSlip;
  isChecked: boolean;
  onToggle(slipId: string): void;
}

const SlipCheckbox = memo(function SlipCheckbox({
  slip,
  isChecked,
  onToggle,
}: SlipCheckboxProps): ReactElement {
  return (
    <Card isPadded={false} tone={isChecked ? 'brand' : undefined}>
      <CheckboxRow
        label={`${slip.wasteCode}, ${slip.wasteLabel}, ${slip.readableId}`}
        isChecked={isChecked}
        onToggle={() => onToggle(slip.id)}
      >
        <SlipSummary slip={slip} />
        {slip.syncState !== 'synced' && <SyncChip syncState={slip.syncState} />}
      </CheckboxRow>
    </Card>
  );
});

interface DropOffFormProps {
  facility: Facility;
  onSubmit(facility: Facility): void;
}

export function DropOffForm({ facility, onSubmit }: DropOffFormProps): ReactElement {
  const { t } = useI18n();
  const { dropOffSlips } = useActions();
  const { haptics } = useServices();
  const now = useNow();
  const allIds = facility.slips.map(({ id }) => id);
  const [selectedIds, setSelectedIds] = useState(allIds);
  const [chosenTime, setChosenTime] = useState<Date | null>(null);
  const selectedSlips = facility.slips.filter(({ id }) => selectedIds.includes(id));
  const areAllSelected = selectedSlips.length === allIds.length;
  const timeError = chosenTime && validateHandoverTime(chosenTime, selectedSlips, now);

  const dropOff = useMutation({
    mutationFn: () =>
      dropOffSlips(
        selectedSlips.map(({ id }) => id),
        chosenTime ?? now,
      ),
    onMutate: () => onSubmit(facility),
    onSuccess() {
      haptics.play('saved');
      navigateBack();
    },
  });

  const toggleSlip = useCallback((slipId: string) => {
    setSelectedIds((ids) =>
      ids.includes(slipId) ? ids.filter((id) => id !== slipId) : [...ids, slipId],
    );
  }, []);

  return (
    <Screen
      title={t.dropOff.title}
      isScrollable={false}
      footer={
        <>
          <ErrorNotice error={dropOff.error} />
          <ActionButton
            size="lg"
            label={t.dropOff.confirm(selectedSlips.length)}
            hasActivationDelay
            isDisabled={selectedSlips.length === 0 || timeError !== null}
            isLoading={dropOff.isPending || dropOff.isSuccess}
            onPress={() => dropOff.mutate()}
          />
        </>
      }
    >
      <FlatList
        data={facility.slips}
        extraData={selectedIds}
        renderItem={({ item }) => (
          <SlipCheckbox
            slip={item}
            isChecked={selectedIds.includes(item.id)}
            onToggle={toggleSlip}
          />
        )}
        contentContainerStyle={[screenStyles.content, styles.list]}
        ListHeaderComponent={
          <View style={styles.header}>
            <FacilitySummary facility={facility} />
            <HandoverTimeField
              value={chosenTime ?? now}
              error={timeError}
              onChange={(time) => setChosenTime(resolveHandoverTime(time, now))}
            />
            {selectedSlips.some(({ syncState }) => syncState !== 'synced') && (
              <Notice tone="pending" message={t.dropOff.unsentWarning} />
            )}
            {allIds.length > 1 && (
              <CheckboxRow
                label={t.dropOff.selectAll}
                isChecked={areAllSelected}
                onToggle={() => setSelectedIds(areAllSelected ? [] : allIds)}
              />
            )}
          </View>
        }
        ListFooterComponent={
          <AppText color="foregroundSubtle" align="center">
            {t.dropOff.receptionHint}
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  header: { gap: 12 },
});
