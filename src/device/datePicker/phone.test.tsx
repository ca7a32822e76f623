import { Platform } from 'react-native';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { datePickerAdapter } from './phone';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { DatePicker } = datePickerAdapter;
const VALUE = new Date('2027-02-01T09:00:00Z');
const isAndroid = Platform.OS === 'android';

function createPicker(props = {}) {
  return (
    <DatePicker
      label="Start"
      mode="time"
      value={VALUE}
      minuteInterval={15}
      language="ar"
      isDark={false}
      onChange={() => {}}
      onClose={() => {}}
      {...props}
    />
  );
}

function getNativeProps() {
  return isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.toJSON().props;
}

beforeEach(() => jest.clearAllMocks());

test('the native picker gets the mode, value and interval', () => {
  render(createPicker());

  expect(getNativeProps()).toMatchObject({
    mode: 'time',
    value: VALUE,
    minuteInterval: 15,
  });
});

test('a chosen value is reported, and closes only a dialog', () => {
  const listeners = { onChange: jest.fn(), onClose: jest.fn() };
  const chosenValue = new Date('2027-02-01T10:15:00Z');
  render(createPicker(listeners));

  getNativeProps().onValueChange({}, chosenValue);

  expect(listeners.onChange).toHaveBeenCalledWith(chosenValue);
  expect(listeners.onClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('a render with new listeners opens no second dialog', () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
