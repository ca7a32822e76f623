import { useEffect, useEffectEvent } from 'react';

import type {
  DatePickerAdapter,
  DatePickerProps,
} from '@/src/device/datePicker/types';

export interface FakeDatePicker extends DatePickerAdapter {
  /** What the user chooses in the next dialog; undefined dismisses it. */
  nextValue?: Date;
}

export function createFakeDatePicker(): FakeDatePicker {
  function DatePicker({ onChange, onClose }: DatePickerProps) {
    const finishDialog = useEffectEvent(() => {
      if (adapter.nextValue) {
        onChange(adapter.nextValue);
      }
      onClose();
    });
    useEffect(() => finishDialog(), []);
    return null;
  }

  const adapter: FakeDatePicker = { isDialog: true, DatePicker };
  return adapter;
}
