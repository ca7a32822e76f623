import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';

import type { DatePickerAdapter, DatePickerProps } from './types';

/** Opens once: the library's Android component reopens its dialog when a callback changes. */
function AndroidDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  minuteInterval,
  onChange,
  onClose,
}: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      minuteInterval,
      onValueChange: (_event, date) => {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosDatePicker({
  label,
  language,
  isDark,
  onChange,
  onClose: _onClose,
  ...props
}: DatePickerProps) {
  return (
    <DateTimePicker
      {...props}
      accessibilityLabel={label}
      display="spinner"
      // Gregorian dates and Western digits, as in the rest of the app.
      locale={`${language}@calendar=gregorian;numbers=latn`}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const datePickerAdapter: DatePickerAdapter =
  Platform.OS === 'android'
    ? { isDialog: true, DatePicker: AndroidDatePicker }
    : { isDialog: false, DatePicker: IosDatePicker };
