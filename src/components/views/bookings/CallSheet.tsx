import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { BlockMinutes } from '@/src/api/bookings';
import { hasErrorCode } from '@/src/api/errors';
import type { Provider } from '@/src/api/providers';
import { BlockPicker } from '@/src/components/blocks/BlockPicker';
import { RecordingConsent } from '@/src/components/blocks/RecordingConsent';

import { IconLine } from './IconLine';
import { OrderSheet } from './OrderSheet';
import { useOrder } from './useOrder';

interface CallSheetProps {
  provider: Provider;
  isEmergency: boolean;
  onPaid: (bookingId: string, consentsToRecording: boolean) => void;
  /** Called when the provider cannot take even the shortest call. */
  onUnavailable?: () => void;
  onClose: () => void;
}

export function CallSheet({
  provider,
  isEmergency,
  onPaid,
  onUnavailable,
  onClose,
}: CallSheetProps) {
  const { t } = useTranslation();
  const [minutes, setMinutes] = useState<BlockMinutes>(isEmergency ? 5 : 15);
  // Asked here too, because a quick answer leaves no time for it on the ring screen.
  const [consentsToRecording, setConsentsToRecording] = useState(false);
  const order = useOrder({
    input: {
      providerId: provider.id,
      mode: 'instant',
      durationMin: minutes,
      isEmergency,
    },
    onPaid: (bookingId) => onPaid(bookingId, consentsToRecording),
  });
  const error = order.quote.error ?? order.checkout.error;
  const isUnavailable =
    hasErrorCode(error, 'provider_unavailable') ||
    (minutes === 5 && hasErrorCode(error, 'provider_booked_soon'));
  const handleUnavailable = useEffectEvent(() => onUnavailable?.());
  const isFree = order.quote.data?.price.total === 0;

  useEffect(() => {
    if (isUnavailable) {
      handleUnavailable();
    }
  }, [isUnavailable]);

  return (
    <OrderSheet
      order={order}
      title={t('interpreterNow.callWith', { name: provider.name })}
      provider={provider}
      onClose={onClose}
      terms={
        <>
          <IconLine
            isSmall
            icon={RotateCcw}
            text={t(
              isFree
                ? 'interpreterNow.freeMinutesNote'
                : 'interpreterNow.refundNote',
            )}
          />
          {!isFree && (
            <IconLine
              isSmall
              icon={ShieldCheck}
              text={t('interpreterNow.noAnswerNote')}
            />
          )}
          {!isEmergency && (
            <RecordingConsent
              consentsToRecording={consentsToRecording}
              onConsentChange={setConsentsToRecording}
              isDisabled={order.checkout.isBusy}
            />
          )}
        </>
      }
    >
      <BlockPicker
        value={minutes}
        onChange={setMinutes}
        isDisabled={order.checkout.isLocked}
      />
    </OrderSheet>
  );
}
