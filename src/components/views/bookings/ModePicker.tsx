import { useTranslation } from 'react-i18next';

import type { ServiceType } from '@/src/api/providers';
import { SegmentedControl } from '@/src/components/atoms/SegmentedControl';

export const SERVICE_TYPES = {
  remote: 'remote_booking',
  in_person: 'in_person',
} satisfies Record<string, ServiceType>;

export type ScheduledMode = keyof typeof SERVICE_TYPES;

export const SCHEDULED_MODES: ScheduledMode[] = ['remote', 'in_person'];

interface ModePickerProps {
  modes?: ScheduledMode[];
  value: ScheduledMode;
  onChange: (mode: ScheduledMode) => void;
}

export function ModePicker({
  modes = SCHEDULED_MODES,
  ...props
}: ModePickerProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      label={t('book.mode')}
      options={modes.map((mode) => ({
        value: mode,
        label: t(`booking.mode.${mode}`),
      }))}
    />
  );
}
