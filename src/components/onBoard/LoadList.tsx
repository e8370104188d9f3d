import { useMutation } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useActions } from '@/hooks/useActions';
import { useOnBoard } from '@/hooks/useOnBoard';
import { spacing } from '@/theme';

import { DropOffCard } from './DropOffCard';
import { FacilityHeader, FacilitySlip } from './FacilityRows';
import { listLoadRows, type LoadRow } from './loadRows';
import { LoadSummary } from './LoadSummary';

export function LoadList(): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { refreshRoute } = useActions();
  const { facilities, delivered, scope } = useOnBoard();
  const refresh = useMutation({ mutationFn: () => refreshRoute() });
  const rows = useMemo(() => listLoadRows(facilities, delivered), [facilities, delivered]);

  function renderRow({ item: row }: { item: LoadRow }): ReactElement {
    switch (row.kind) {
      case 'facility':
        return <FacilityHeader facility={row.facility} />;
      case 'slip':
        return (
          <FacilitySlip slip={row.slip} isLast={row.isLast} arePlatesShown={scope === 'company'} />
        );
      case 'deliveredHeading':
        return (
          <View style={styles.heading}>
            <SectionLabel label={t.onBoard.awaitingReception} />
          </View>
        );
      case 'dropOff':
        return <DropOffCard facilityName={row.facilityName} slips={row.slips} />;
    }
  }

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={LoadSummary}
      ListHeaderComponentStyle={rows.length === 0 && styles.fill}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={() => refresh.mutate()}
          tintColor={colors.brand}
          colors={[colors.brand]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.md },
  fill: { flexGrow: 1 },
  heading: { paddingTop: spacing.lg },
});
