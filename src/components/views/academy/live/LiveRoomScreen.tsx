import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useStore } from 'zustand';

import { type LiveRoom, fetchLiveRoom } from '@/src/api/liveLessons';
import { KeepAwake } from '@/src/components/atoms/KeepAwake';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ControlButton } from '@/src/components/blocks/ControlButton';
import { MediaNotice } from '@/src/components/blocks/MediaNotice';
import { Screen } from '@/src/components/blocks/Screen';
import { SelfView } from '@/src/components/blocks/SelfView';
import { useCallMedia } from '@/src/hooks/useCallMedia';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { spacing, useTheme } from '@/src/theme';

import { QueryScreen } from '../shared/QueryScreen';
import { useSignedQuery } from '../shared/useSignedQuery';
import { LiveRoomSession } from './LiveRoomSession';
import { PeerGrid } from './PeerGrid';

export function LiveRoomScreen() {
  const { t } = useTranslation();
  const { lessonId } = useRouteParams<'LiveRoom'>();
  const query = useSignedQuery(`academy/liveRooms/${lessonId}`, () =>
    fetchLiveRoom(lessonId),
  );
  return (
    <QueryScreen query={query} title={t('liveLesson.title')}>
      {(room) => <Room lessonId={lessonId} room={room} />}
    </QueryScreen>
  );
}

function Room({ lessonId, room }: { lessonId: string; room: LiveRoom }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const media = useCallMedia(isFocused);
  const { localMedia } = media;
  const [session] = useState(() => new LiveRoomSession(lessonId, room));
  const peers = Object.values(useStore(session.store));
  const connectedCount = peers.filter(
    ({ status }) => status === 'connected',
  ).length;

  useEffect(
    () => localMedia && session.open(localMedia),
    [session, localMedia],
  );

  if (media.failure) {
    return (
      <Screen title={room.title}>
        <SelfView media={media} style={{ flexGrow: 1, minHeight: 200 }} />
        <MediaNotice media={media} />
      </Screen>
    );
  }
  return (
    <Column
      grow
      gap="sm"
      style={{
        paddingTop: insets.top + spacing.sm,
        paddingBottom: insets.bottom + spacing.md,
        paddingHorizontal: spacing.sm,
        backgroundColor: colors.video,
      }}
    >
      {isFocused && <StatusBar style="light" />}
      <KeepAwake />
      <Row gap="sm">
        <Column grow>
          <Text
            role="heading"
            variant="subheading"
            color="onDark"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {room.title}
          </Text>
          <Text variant="caption" color="onDark" maxFontSizeMultiplier={1.3}>
            {room.isTeacher
              ? t('liveRoom.present', { connectedCount, total: peers.length })
              : t('liveRoom.privacy')}
          </Text>
          {media.isMicrophoneDenied && (
            <Text variant="caption" color="caution" maxFontSizeMultiplier={1.3}>
              {t('call.microphoneDenied')}
            </Text>
          )}
        </Column>
        <SelfView media={media} style={{ width: 84, height: 112 }} />
      </Row>
      {localMedia && peers.length === 0 ? (
        <Column grow justify="center">
          <Text color="onDark" align="center">
            {t('liveRoom.empty')}
          </Text>
        </Column>
      ) : (
        <PeerGrid peers={peers} />
      )}
      <Row align="flex-start" justify="center">
        <ControlButton
          icon={MicOff}
          label={t(media.isMuted ? 'call.unmute' : 'call.mute')}
          isActive={media.isMuted}
          onPress={media.toggleMute}
        />
        <ControlButton
          icon={SwitchCamera}
          label={t('call.flip')}
          onPress={media.flipCamera}
        />
        <ControlButton
          icon={PhoneOff}
          label={t('liveRoom.leave')}
          background="emergency"
          onPress={() => navigation.goBack()}
        />
      </Row>
    </Column>
  );
}
