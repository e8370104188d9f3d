import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeTimePicker } from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_TIME = new Date('2026-03-02T10:00');

function buildPicker(onChange = jest.fn(), onClose = jest.fn()) {
  const props = { value: INITIAL_TIME, locale: 'fr-FR', onChange, onClose };
  return <NativeTimePicker colorScheme="light" {...props} />;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

describe('the Android time dialog', () => {
  it('is not reset when its screen renders again', () => {
    render(buildPicker());

    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the picked time to the latest callbacks', () => {
    const [onChange, onClose] = [jest.fn(), jest.fn()];
    const pickedTime = new Date('2026-03-02T09:40');
    render(buildPicker());
    screen.rerender(buildPicker(onChange, onClose));

    jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, pickedTime);

    expect(onChange).toHaveBeenCalledWith(pickedTime);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
