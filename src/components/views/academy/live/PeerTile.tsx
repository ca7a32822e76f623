import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';

import { Avatar } from '@/src/components/atoms/Avatar';
import { Icon } from '@/src/components/atoms/Icon';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { getDeviceAdapters } from '@/src/device/adapters';
import { createStyles, radii, spacing } from '@/src/theme';

import type { LivePeer } from './LiveRoomSession';

interface PeerTileProps {
  peer: LivePeer;
  size: 'thumbnail' | 'regular' | 'enlarged';
  /** Enlarges the tile, or returns to the grid. */
  onPress?: () => void;
}

/** A peer's whole picture. The name sits under it, so that nothing covers the hands. */
export function PeerTile({ peer, size, onPress }: PeerTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { VideoView } = getDeviceAdapters().webrtc;
  const { name, status, stream } = peer;
  const isThumbnail = size === 'thumbnail';
  const content = (
    <>
      <Column grow testID="peer-video" style={styles.picture}>
        {status === 'connected' && stream ? (
          <VideoView
            stream={stream}
            fit="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Column grow role="status" gap="xxs" align="center" justify="center">
            <Avatar name={name} size={isThumbnail ? 32 : 64} />
            {!isThumbnail && (
              <Text
                variant="caption"
                color="onDark"
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {t(`liveRoom.status.${status}`)}
              </Text>
            )}
          </Column>
        )}
      </Column>
      <Row gap="xxs" justify="center" style={styles.caption}>
        <Text
          variant={isThumbnail ? 'tab' : 'captionStrong'}
          color="onDark"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {name}
        </Text>
        {onPress && !isThumbnail && (
          <Icon
            icon={size === 'enlarged' ? Minimize2 : Maximize2}
            size={16}
            color="onDark"
          />
        )}
      </Row>
    </>
  );
  return onPress ? (
    <Pressable
      aria-label={t(
        size === 'enlarged' ? 'liveRoom.showAll' : 'liveRoom.enlarge',
        { name },
      )}
      onPress={onPress}
      style={{ flex: 1 }}
    >
      {content}
    </Pressable>
  ) : (
    <Column grow>{content}</Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picture: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.videoPlaceholder,
  },
  caption: { paddingTop: spacing.xxs, paddingHorizontal: spacing.xxs },
}));
