import { useTranslation } from 'react-i18next';

import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';

import {
  type Booking,
  acceptBooking,
  declineBooking,
} from '@/src/api/bookings';
import { Badge } from '@/src/components/atoms/Badge';
import { Button } from '@/src/components/atoms/Button';
import { Column } from '@/src/components/atoms/Stack';
import { formatDuration } from '@/src/helpers/duration';
import { useAction } from '@/src/hooks/useAction';
import { invalidateQueries } from '@/src/hooks/useRevalidation';
import { useServerTime } from '@/src/hooks/useServerTime';
import { showToast } from '@/src/store/toastStore';

import { ButtonRow } from './ButtonRow';
import { ErrorNotice } from './ErrorNotice';

interface BookingRequestActionsProps {
  booking: Booking;
  isDisabled: boolean;
}

/** The provider's answer to a paid booking, with the time that is left to give it. */
export function BookingRequestActions({
  booking,
  isDisabled,
}: BookingRequestActionsProps) {
  const { t } = useTranslation();
  const now = useServerTime();
  const remainingMs =
    Date.parse(booking.deadlineAt ?? booking.serverTime) - now;
  const answer = useAction(async (isAccepted: boolean) => {
    await (isAccepted ? acceptBooking : declineBooking)(booking.id);
    showToast(t(isAccepted ? 'requests.accepted' : 'requests.declined'));
    invalidateQueries('bookings');
  });

  return (
    <Column gap="xs">
      <Badge
        tone="accent"
        icon={Timer}
        label={t('requests.timeLeft', {
          time: formatDuration(remainingMs / 1000),
        })}
      />
      <ErrorNotice error={answer.error} />
      <ButtonRow>
        <Button
          grow
          variant="brand"
          icon={Check}
          label={t('requests.accept')}
          disabled={isDisabled || answer.isPending}
          onPress={() => answer.run(true)}
        />
        <Button
          grow
          variant="neutral"
          label={t('requests.decline')}
          disabled={isDisabled || answer.isPending}
          onPress={() => answer.run(false)}
        />
      </ButtonRow>
    </Column>
  );
}
