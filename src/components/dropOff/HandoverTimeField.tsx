import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, FieldError, Icon, IconTile } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { HandoverTimeError } from '@/domain/handoverTime';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme';

interface HandoverTimeFieldProps {
  value: Date;
  error: HandoverTimeError | null;
  onChange(value: Date): void;
}

export function HandoverTimeField({
  value,
  error,
  onChange,
}: HandoverTimeFieldProps): ReactElement {
  const { t, format, locale } = useI18n();
  const { colorScheme } = useTheme();
  const { TimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker(): void {
    // Stops `value` from following the clock, which would reset the picker under the thumb.
    if (!isPickerOpen) onChange(value);
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <View style={styles.field}>
      <Card
        tone={error ? 'failed' : undefined}
        aria-label={`${t.dropOff.changeTime}, ${format.formatTime(value)}`}
        onPress={togglePicker}
        style={styles.card}
      >
        <IconTile icon="time-outline" />
        <View style={styles.texts}>
          <AppText variant="caption" color="foregroundSubtle">
            {t.dropOff.handoverTime}
          </AppText>
          <AppText variant="headline">
            {format.formatTime(value)}
            <AppText color="foregroundSubtle">{`  ${format.formatDate(value)}`}</AppText>
          </AppText>
        </View>
        <Icon name={isPickerOpen ? 'chevron-up' : 'pencil-outline'} color="brandForeground" />
      </Card>
      {error && <FieldError message={t.dropOff.timeErrors[error]} />}
      {isPickerOpen && (
        <TimePicker
          value={value}
          locale={locale}
          colorScheme={colorScheme}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  texts: { flex: 1 },
});
