import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';

import { fetchActiveCall } from '@/src/api/bookings';
import { Button } from '@/src/components/atoms/Button';
import { Notice } from '@/src/components/atoms/Notice';
import { useQuery } from '@/src/hooks/useQuery';
import { useSocketEvent } from '@/src/hooks/useSocketEvent';

/** Leads back to a call whose payment was left unfinished, for example because the app was closed. */
export function UnpaidCallNotice({ isHidden }: { isHidden: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useQuery('bookings/active', fetchActiveCall, {
    isCachedOffline: false,
  });
  useSocketEvent('booking:update', query.refresh);
  const booking = query.data?.booking;
  if (booking?.status !== 'quoted' || isHidden) {
    return null;
  }
  return (
    <Notice
      icon={Video}
      message={t('interpreterNow.unpaidCall')}
      action={
        <Button
          isCompact
          variant="brand"
          label={t('interpreterNow.open')}
          onPress={() =>
            navigation.navigate('BookingDetail', { bookingId: booking.id })
          }
        />
      }
    />
  );
}
