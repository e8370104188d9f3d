import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { TimePickerProps } from '@/services/device/types';

export function NativeTimePicker({
  value,
  locale,
  colorScheme,
  onChange,
  onClose,
}: TimePickerProps) {
  function handleValueChange(_event: unknown, time: Date) {
    // Android's dialog reports one value, as it closes; the iOS wheel reports each turn.
    if (Platform.OS === 'android') onClose();
    onChange(time);
  }

  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={value}
      locale={locale}
      themeVariant={colorScheme}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
