import { useTranslation } from 'react-i18next';

import inboxTray from '@iconify-icons/fluent-emoji-flat/inbox-tray';

import { BookingCard } from '@/src/components/blocks/BookingCard';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { PagedList } from '@/src/components/blocks/PagedList';
import { Screen } from '@/src/components/blocks/Screen';
import { useBookingList } from '@/src/hooks/useBooking';

export function ProviderRequestsScreen() {
  const { t } = useTranslation();
  const query = useBookingList('provider_requests');
  return (
    <Screen title={t('requests.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(booking) => (
          <BookingCard booking={booking} isReadOnly={query.isReadOnly} />
        )}
        empty={
          <EmptyState
            emoji={inboxTray}
            title={t('requests.empty')}
            message={t('requests.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
