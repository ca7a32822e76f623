import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  Vibration,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusBar } from 'expo-status-bar';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useStore } from 'zustand';

import type { Booking } from '@/src/api/bookings';
import { Notice } from '@/src/components/atoms/Notice';
import { Column, Row } from '@/src/components/atoms/Stack';
import { ControlButton } from '@/src/components/blocks/ControlButton';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { ExtensionOffer } from '@/src/components/blocks/ExtensionOffer';
import type { ConsentProps } from '@/src/components/blocks/RecordingConsent';
import type { LocalMedia } from '@/src/device/webrtc/types';
import type { CallMedia } from '@/src/hooks/useCallMedia';
import { createStyles, sizes, spacing } from '@/src/theme';

import { CallHeader } from './CallHeader';
import { CallSession } from './CallSession';
import { CallTexts } from './CallTexts';
import { RemoteView } from './RemoteView';
import { getWaitingNote } from './callRules';

const EXTENSION_OFFER_MS = 60_000;
const MAX_NOTICES_HEIGHT_FRACTION = 0.45;

/** Vibrates when `value` changes to a truthy one: a deaf user cannot hear a chime. */
function useVibrationOnChange(value: unknown): void {
  useEffect(() => {
    if (value) {
      Vibration.vibrate();
    }
  }, [value]);
}

interface LiveCallProps extends ConsentProps {
  booking: Booking;
  name: string;
  isCaller: boolean;
  serverTime: number;
  media: CallMedia;
  localMedia: LocalMedia;
  onEnd: () => void;
}

export function LiveCall({
  booking,
  name,
  isCaller,
  serverTime,
  media,
  localMedia,
  consentsToRecording,
  onConsentChange,
  onEnd,
}: LiveCallProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [session] = useState(
    () =>
      new CallSession({
        bookingId: booking.id,
        isCaller,
        localMedia,
        consentsToRecording,
      }),
  );
  useEffect(() => session.open(), [session]);
  const state = useStore(session.store);

  const [isTyping, setIsTyping] = useState(false);
  const [readTextCount, setReadTextCount] = useState(0);
  const ownUserId = (isCaller ? booking.user : booking.provider)?.id;
  const receivedCount = state.texts.filter(
    ({ senderId }) => senderId !== ownUserId,
  ).length;
  const isEndingSoon =
    booking.callEndsAt !== null &&
    Date.parse(booking.callEndsAt) - serverTime <= EXTENSION_OFFER_MS;
  const note = getWaitingNote(booking, isCaller, serverTime);
  const controlSize = isTyping ? sizes.touchTarget : undefined;
  useVibrationOnChange(state.status === 'connected');
  useVibrationOnChange(receivedCount);
  useVibrationOnChange(isEndingSoon);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.page}
    >
      <StatusBar style="light" />
      <Column
        grow
        style={{
          paddingTop: insets.top + spacing.sm,
          paddingBottom: insets.bottom,
        }}
      >
        <CallHeader
          booking={booking}
          name={name}
          serverTime={serverTime}
          media={media}
          isCompact={isTyping || (isEndingSoon && isCaller)}
          isRecording={state.hasRecordingConsent}
          isRecordingPaused={state.isRecordingPaused}
          onStopRecording={() => {
            session.stopRecording();
            onConsentChange(false);
          }}
        />
        <RemoteView
          name={name}
          note={note && t(`call.note.${note}`)}
          {...state}
        />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{
            flexGrow: 0,
            maxHeight: height * MAX_NOTICES_HEIGHT_FRACTION,
          }}
          contentContainerStyle={styles.notices}
        >
          <ErrorNotice error={state.joinError} />
          {media.isMicrophoneDenied && !isTyping && (
            <Notice icon={MicOff} message={t('call.microphoneDenied')} />
          )}
          {isEndingSoon && (
            <Notice icon={Hourglass} message={t('call.endingSoon')} />
          )}
          {isEndingSoon && isCaller && <ExtensionOffer booking={booking} />}
        </ScrollView>
        <CallTexts
          texts={state.texts}
          ownUserId={ownUserId}
          isVisible={isTyping || receivedCount > readTextCount}
          isTyping={isTyping}
          onSend={(id, text) => session.sendText(id, text)}
        />
        <Row
          align="flex-start"
          justify="center"
          style={{ paddingVertical: isTyping ? spacing.xs : spacing.md }}
        >
          <ControlButton
            icon={MicOff}
            label={t(media.isMuted ? 'call.unmute' : 'call.mute')}
            size={controlSize}
            isActive={media.isMuted}
            onPress={media.toggleMute}
          />
          <ControlButton
            icon={SwitchCamera}
            label={t('call.flip')}
            size={controlSize}
            onPress={media.flipCamera}
          />
          <ControlButton
            icon={MessageSquareText}
            label={t(isTyping ? 'call.hideText' : 'call.type')}
            size={controlSize}
            isActive={isTyping}
            onPress={() => {
              setIsTyping(!isTyping);
              setReadTextCount(receivedCount);
            }}
          />
          <ControlButton
            icon={PhoneOff}
            label={t('call.end')}
            size={controlSize}
            background="emergency"
            onPress={onEnd}
          />
        </Row>
      </Column>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.video },
  notices: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
}));
