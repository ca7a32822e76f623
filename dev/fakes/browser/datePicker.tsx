import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import type {
  DatePickerAdapter,
  DatePickerProps,
} from '@/src/device/datePicker/types';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's own input. Playwright fills `getByTestId('date-picker')`. */
function DatePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  minuteInterval,
  isDark,
  onChange,
}: DatePickerProps) {
  const pattern = PATTERNS[mode];
  return (
    <input
      data-testid="date-picker"
      aria-label={label}
      type={mode}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      step={mode === 'time' ? (minuteInterval ?? 1) * 60 : undefined}
      onChange={({ target }) => {
        const date = parse(target.value, pattern, value);
        if (isValid(date)) {
          if (mode === 'date') {
            date.setHours(value.getHours(), value.getMinutes());
          }
          onChange(date);
        }
      }}
      style={{
        padding: 12,
        fontSize: 18,
        border: 0,
        borderRadius: 12,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

export const fakeDatePicker: DatePickerAdapter = {
  isDialog: false,
  DatePicker,
};
