import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { TimePickerProps } from '@/services/device/types';

/** Opens the dialog once. The library's component resets its wheels whenever a callback changes. */
function AndroidTimeDialog({ value, onChange, onClose }: TimePickerProps): null {
  const confirmTime = useEffectEvent((time: Date) => {
    onClose();
    onChange(time);
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      display: 'spinner',
      is24Hour: true,
      value,
      onValueChange: (_event, time) => confirmTime(time),
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}

export function NativeTimePicker(props: TimePickerProps): ReactElement {
  if (Platform.OS === 'android') return <AndroidTimeDialog {...props} />;

  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={props.value}
      locale={props.locale}
      themeVariant={props.colorScheme}
      onValueChange={(_event, time) => props.onChange(time)}
    />
  );
}
