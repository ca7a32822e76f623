import type { DatePickerAdapter } from './types';

export const datePickerAdapter: DatePickerAdapter = {};
