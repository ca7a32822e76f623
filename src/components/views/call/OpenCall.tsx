import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';

import { type Booking, isBookingOpen } from '@/src/api/bookings';
import { emitEvent } from '@/src/api/socket';
import { KeepAwake } from '@/src/components/atoms/KeepAwake';
import { Column } from '@/src/components/atoms/Stack';
import { ConfirmSheet } from '@/src/components/blocks/ConfirmSheet';
import { useAction } from '@/src/hooks/useAction';
import { useCallMedia } from '@/src/hooks/useCallMedia';
import { useServerTime } from '@/src/hooks/useServerTime';
import { showToast } from '@/src/store/toastStore';

import { IncomingRing } from './IncomingRing';
import { LiveCall } from './LiveCall';
import { OutgoingRing } from './OutgoingRing';
import { PreCallCheck } from './PreCallCheck';
import { RemoteView } from './RemoteView';
import { RING_SECONDS } from './RingCountdown';
import { getEndConsequence, getOtherParty, isRinging } from './callRules';

const SYNC_INTERVAL_MS = 2000;
// A phone that cannot reach the server closes the connection this long after the paid time.
const OVERTIME_LIMIT_MS = 30_000;

interface OpenCallProps {
  booking: Booking;
  isCaller: boolean;
  /** True for a caller who comes from the payment, and joins as soon as the call is answered. */
  joinsAutomatically: boolean;
  /** The consent to recording that the caller gave with the order. */
  initialConsent: boolean;
  onBookingChange: (booking: Booking) => unknown;
}

/** Takes an open booking from its ring or pre-call check to the live call, with one camera. */
export function OpenCall({
  booking,
  isCaller,
  joinsAutomatically,
  initialConsent,
  onBookingChange,
}: OpenCallProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const serverTime = useServerTime();
  const [hasJoined, setHasJoined] = useState(
    joinsAutomatically || (isCaller && isRinging(booking)),
  );
  const [consentsToRecording, setConsentsToRecording] =
    useState(initialConsent);
  const [phase, setPhase] = useState<
    'active' | 'confirmingEnd' | 'ending' | 'left'
  >('active');
  const isActive = phase === 'active' || phase === 'confirmingEnd';
  const isIncoming = isRinging(booking) && !isCaller;
  const media = useCallMedia(
    isFocused && isActive && (hasJoined || !isIncoming),
  );
  const reference = { bookingId: booking.id };
  const name = getOtherParty(booking, isCaller)?.name ?? '';
  const consequence = getEndConsequence(booking, isCaller, serverTime);

  const answering = useAction(async () => {
    // The camera opens while the answer travels.
    setHasJoined(true);
    await onBookingChange(await emitEvent('call:answer', reference));
  });
  const declining = useAction(async () =>
    onBookingChange(await emitEvent('call:decline', reference)),
  );

  async function endCall(): Promise<void> {
    // The camera and the connection close first, whatever the server answers.
    setPhase('ending');
    const result = await emitEvent('call:end', reference).catch(() => {
      showToast(t('call.endNotSent'), 'accent');
    });
    if (result && !isBookingOpen(result)) {
      await onBookingChange(result);
    } else {
      setPhase('left');
    }
  }

  usePreventRemove(isActive && consequence !== undefined, () =>
    setPhase('confirmingEnd'),
  );
  useEffect(() => {
    if (phase === 'left') {
      navigation.goBack();
    }
  }, [phase, navigation]);

  const remainingMs = Date.parse(booking.deadlineAt ?? '') - serverTime;
  const isOverdue = remainingMs <= 0;
  const applyDeadline = useEffectEvent(() => {
    const overtimeMs = serverTime - Date.parse(booking.callEndsAt ?? '');
    emitEvent('call:sync', reference).then(onBookingChange, () => {
      if (isActive && overtimeMs > OVERTIME_LIMIT_MS) {
        void endCall();
      }
    });
  });
  useEffect(() => {
    if (!isOverdue) {
      return undefined;
    }
    const timer = setInterval(() => applyDeadline(), SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOverdue]);

  function renderStage() {
    const sharedProps = {
      booking,
      name,
      consentsToRecording,
      onConsentChange: setConsentsToRecording,
    };
    const remainingSeconds = Number.isNaN(remainingMs)
      ? RING_SECONDS
      : Math.min(Math.max(Math.ceil(remainingMs / 1000), 0), RING_SECONDS);
    const requestEnd = () =>
      consequence ? setPhase('confirmingEnd') : endCall();

    if (!isActive) {
      return <RemoteView name={name} status="ending" />;
    }
    if (isIncoming) {
      return (
        <IncomingRing
          {...sharedProps}
          remainingSeconds={remainingSeconds}
          answering={answering}
          declining={declining}
        />
      );
    }
    if (isRinging(booking)) {
      return (
        <OutgoingRing
          {...sharedProps}
          remainingSeconds={remainingSeconds}
          media={media}
          onCancel={endCall}
        />
      );
    }
    if (!hasJoined || media.failure) {
      return (
        <PreCallCheck
          {...sharedProps}
          serverTime={serverTime}
          media={media}
          onJoin={() => setHasJoined(true)}
        />
      );
    }
    return media.localMedia ? (
      <LiveCall
        {...sharedProps}
        isCaller={isCaller}
        serverTime={serverTime}
        media={media}
        localMedia={media.localMedia}
        onEnd={requestEnd}
      />
    ) : (
      <RemoteView name={name} status="connecting" />
    );
  }

  return (
    <Column grow>
      {isFocused && <KeepAwake />}
      {renderStage()}
      <ConfirmSheet
        isOpen={phase === 'confirmingEnd'}
        onClose={() =>
          setPhase((current) =>
            current === 'confirmingEnd' ? 'active' : current,
          )
        }
        title={t('call.endTitle')}
        message={consequence && t(`call.consequence.${consequence}`)}
        confirmLabel={t('call.confirmEnd')}
        isDestructive
        onConfirm={() => void endCall()}
      />
    </Column>
  );
}
