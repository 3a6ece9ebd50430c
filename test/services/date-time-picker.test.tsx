import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidPicker, IosPicker, type PickerProps } from '@/services/date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildProps(overrides: Partial<PickerProps> = {}): PickerProps {
  return {
    mode: 'date',
    label: 'Start date',
    value: new Date(2027, 0, 4),
    language: 'en',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
}

test('the Android dialog does not reopen when its parent renders again', () => {
  const { rerender } = render(<AndroidPicker {...buildProps()} />);

  rerender(<AndroidPicker {...buildProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the Android dialog reports the confirmed date', () => {
  const props = buildProps();
  const confirmedDate = new Date(2027, 2, 1);
  render(<AndroidPicker {...props} />);

  jest
    .mocked(DateTimePickerAndroid.open)
    .mock.lastCall?.[0].onValueChange?.(
      { nativeEvent: { timestamp: confirmedDate.getTime(), utcOffset: 0 } },
      confirmedDate,
    );

  expect(props.onChange).toHaveBeenCalledWith(confirmedDate);
});

test('the iOS picker uses the Gregorian calendar in Arabic', () => {
  render(<IosPicker {...buildProps({ language: 'ar' })} />);

  expect(jest.mocked(NativeDateTimePicker).mock.lastCall?.[0]).toMatchObject({
    locale: expect.stringContaining('calendar=gregorian'),
  });
});
