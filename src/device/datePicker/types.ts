import type { ComponentType } from 'react';

export interface DatePickerProps {
  /** Read by screen readers. */
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  minuteInterval?: 5 | 10 | 15 | 30;
  language: string;
  isDark: boolean;
  onChange: (value: Date) => void;
  /** Called when a dialog closes, after `onChange` if the user chose a value. */
  onClose: () => void;
}

export interface DatePickerAdapter {
  /** True when DatePicker opens a dialog with its own buttons, false when it is drawn in place. */
  isDialog: boolean;
  DatePicker: ComponentType<DatePickerProps>;
}
