import type { DatePickerAdapter } from '@/src/device/datePicker/types';

export function createFakeDatePicker(): DatePickerAdapter {
  return {};
}
