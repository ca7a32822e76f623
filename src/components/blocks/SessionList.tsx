import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import { useNavigation } from '@react-navigation/native';

import { SegmentedControl } from '@/src/components/atoms/SegmentedControl';
import { Column } from '@/src/components/atoms/Stack';
import { useBookingList } from '@/src/hooks/useBooking';

import { BookingCard } from './BookingCard';
import { EmptyState } from './EmptyState';
import { PagedList } from './PagedList';

const PERIODS = ['upcoming', 'past'] as const;

/** The user's bookings, or with `isProvider` those made with them. Its Screen does not scroll. */
export function SessionList({ isProvider }: { isProvider?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const query = useBookingList(isProvider ? `provider_${period}` : period);
  const bookAction = {
    label: t('book.title'),
    onPress: () => navigation.navigate('Book'),
  };

  return (
    <Column grow gap="sm">
      <SegmentedControl
        label={t('sessions.period')}
        options={PERIODS.map((value) => ({
          value,
          label: t(`sessions.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <PagedList
        key={period}
        query={query}
        renderItem={(booking) => (
          <BookingCard booking={booking} isReadOnly={query.isReadOnly} />
        )}
        empty={
          <EmptyState
            emoji={spiralCalendar}
            title={t(`sessions.empty.${period}`)}
            message={isProvider ? t('schedule.emptyHint') : undefined}
            action={isProvider ? undefined : bookAction}
          />
        }
      />
    </Column>
  );
}
