import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChoiceChip, TextField } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { RouteFilter } from '@/domain/search';
import type { RouteLabel } from '@/domain/types';
import { spacing } from '@/theme';

interface FilterPanelProps {
  filter: RouteFilter;
  labels: RouteLabel[];
  onChange(filter: RouteFilter): void;
}

export function FilterPanel({ filter, labels, onChange }: FilterPanelProps): ReactElement {
  const { t } = useI18n();

  return (
    <View style={styles.panel}>
      <TextField
        label={t.collect.filter.search}
        placeholder={t.collect.filter.placeholder}
        value={filter.search}
        onChangeText={(search) => onChange({ ...filter, search })}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {labels.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t.collect.filter.labels}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.labelScroll}
          contentContainerStyle={styles.labels}
        >
          <ChoiceChip
            label={t.collect.filter.all}
            isSelected={filter.label === null}
            onPress={() => onChange({ ...filter, label: null })}
          />
          {labels.map((label) => (
            <ChoiceChip
              key={`${label.kind}:${label.value}`}
              label={label.value}
              icon={label.kind === 'round' ? 'map-outline' : 'truck'}
              isSelected={label.kind === filter.label?.kind && label.value === filter.label.value}
              onPress={() => onChange({ ...filter, label })}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  labelScroll: { marginHorizontal: -spacing.md },
  labels: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
