import type { DatePickerAdapter } from '@/src/device/datePicker/types';

export const fakeDatePicker: DatePickerAdapter = {};
