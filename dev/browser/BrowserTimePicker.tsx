import type { ChangeEvent } from 'react';

import type { TimePickerProps } from '@/services/device/types';

export function BrowserTimePicker({ value, colorScheme, onChange }: TimePickerProps) {
  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    if (!target.value) return;
    onChange(new Date(`${value.toDateString()} ${target.value}`));
  }

  return (
    <input
      type="time"
      defaultValue={value.toTimeString().slice(0, 5)}
      onChange={handleChange}
      style={{ colorScheme, fontSize: 26, minHeight: 56, textAlign: 'center' }}
    />
  );
}
