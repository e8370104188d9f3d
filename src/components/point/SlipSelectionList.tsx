import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText, Card, CheckboxRow, screenStyles, SectionLabel, SplitLine } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { sumGrams } from '@/domain/quantities';
import { getSelectionObstacle, MAX_SELECTION_SIZE, selectAllSlips } from '@/domain/selection';
import type { RouteSlip } from '@/domain/types';
import { spacing } from '@/theme';

import { SelectableSlip } from './SelectableSlip';
import type { SlipSelection } from './useSlipSelection';

function getHolderId(slip: RouteSlip | undefined): string | null | undefined {
  return slip && (slip.codeHolder?.orgId ?? null);
}

interface SlipSelectionListProps {
  slips: RouteSlip[];
  selection: SlipSelection;
  canSign: boolean;
  header: ReactNode;
  footer: ReactElement;
}

export function SlipSelectionList({
  slips,
  selection,
  canSign,
  header,
  footer,
}: SlipSelectionListProps): ReactElement {
  const { t, format } = useI18n();
  const { selectedSlips } = selection;
  const selectedGrams = sumGrams(selectedSlips);
  const holderIds = [...new Set(slips.map(getHolderId))];
  const hasSeveralHolders = holderIds.filter(Boolean).length > 1;
  const rows = holderIds.flatMap((id) => slips.filter((slip) => getHolderId(slip) === id));

  function renderSlip(slip: RouteSlip, previousSlip: RouteSlip | undefined): ReactElement {
    const { codeHolder } = slip;
    return (
      <View style={styles.row}>
        {hasSeveralHolders && getHolderId(slip) !== getHolderId(previousSlip) && (
          <SectionLabel label={codeHolder ? t.point.codeOf(codeHolder.name) : t.point.noCode} />
        )}
        <SelectableSlip
          slip={slip}
          isSelected={selectedSlips.includes(slip)}
          obstacle={canSign ? getSelectionObstacle(slip, selectedSlips) : 'READ_ONLY'}
          onToggle={selection.toggleSlip}
        />
      </View>
    );
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={(slip) => slip.id}
      renderItem={({ item, index }) => renderSlip(item, rows[index - 1])}
      contentContainerStyle={[screenStyles.content, styles.content]}
      ListHeaderComponentStyle={styles.content}
      ListHeaderComponent={
        <>
          {header}
          {canSign && selectAllSlips(slips).length > 0 && (
            <Card isPadded={false}>
              <CheckboxRow
                label={t.point.selectAll}
                isChecked={selection.isComplete}
                onToggle={selection.toggleAll}
              >
                <SplitLine>
                  <AppText variant="heading">{t.point.selectAll}</AppText>
                  <AppText color="foregroundSubtle">
                    {selectedGrams > 0
                      ? format.formatTonnes(selectedGrams)
                      : t.common.slipCount(slips.length)}
                  </AppText>
                </SplitLine>
                {slips.length > MAX_SELECTION_SIZE && (
                  <AppText color="foregroundSubtle">
                    {t.point.selectionLimit(MAX_SELECTION_SIZE)}
                  </AppText>
                )}
              </CheckboxRow>
            </Card>
          )}
        </>
      }
      ListFooterComponentStyle={styles.row}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  row: { gap: spacing.sm },
});
