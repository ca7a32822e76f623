import { useTranslation } from 'react-i18next';

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';

import type { Booking } from '@/src/api/bookings';
import { Column } from '@/src/components/atoms/Stack';
import { formatDateTime } from '@/src/locale/format';

import { IconLine } from './IconLine';

interface SessionSummaryProps {
  mode: Booking['mode'] | 'emergency';
  startAt: string;
  minutes: number;
  address?: string | null;
}

export function SessionSummary({
  mode,
  startAt,
  minutes,
  address,
}: SessionSummaryProps) {
  const { t } = useTranslation();
  const kind = `${t(`booking.mode.${mode}`)} · ${t('common.minutes', { count: minutes })}`;
  return (
    <Column gap="xs">
      <IconLine icon={CalendarDays} text={formatDateTime(startAt)} />
      <IconLine
        icon={mode === 'in_person' ? MapPin : Video}
        text={address ? `${kind}\n${address}` : kind}
      />
    </Column>
  );
}
