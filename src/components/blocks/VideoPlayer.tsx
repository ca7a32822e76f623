import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useEvent, useEventListener } from 'expo';
import { Image } from 'expo-image';
import {
  type VideoPlayer as NativePlayer,
  VideoView,
  useVideoPlayer,
} from 'expo-video';
import MirrorIcon from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Turtle from 'lucide-react-native/icons/turtle';

import { type MediaLink, getMediaUrl } from '@/src/api/media';
import { Chip } from '@/src/components/atoms/Chip';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Spinner } from '@/src/components/atoms/Spinner';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import type { LocalFile } from '@/src/device/media/types';
import { useIsScreenActive } from '@/src/hooks/useIsScreenActive';
import { createStyles, radii, spacing } from '@/src/theme';

import { VideoTimeline } from './VideoTimeline';

interface VideoPlayerProps {
  source: MediaLink | LocalFile;
  /** Adds half speed, loop and mirror. */
  hasStudyControls?: boolean;
  isAutoPlaying?: boolean;
  /** Also fires at the end of each loop. */
  onPlayToEnd?: () => void;
  /** Sizes the picture, which is never cropped. It defaults to the video's own shape. */
  videoStyle?: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
}

function getSourceUrl(source: MediaLink | LocalFile): string {
  return 'uri' in source ? source.uri : getMediaUrl(source.url);
}

function configurePlayer(
  player: NativePlayer,
  settings: Partial<
    Pick<NativePlayer, 'loop' | 'playbackRate' | 'timeUpdateEventInterval'>
  >,
): void {
  Object.assign(player, settings);
}

/** A refetch signs a new URL for the same video, which must not restart it. */
export function VideoPlayer(props: VideoPlayerProps) {
  const { source } = props;
  return (
    <SourcePlayer
      key={
        'uri' in source ? source.uri : `${source.id}:${source.conversionStatus}`
      }
      {...props}
    />
  );
}

function SourcePlayer({
  source,
  hasStudyControls,
  isAutoPlaying = false,
  onPlayToEnd,
  videoStyle,
  style,
}: VideoPlayerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isScreenActive = useIsScreenActive();
  const [initialUrl] = useState(() => getSourceUrl(source));
  const [options, setOptions] = useState({
    isSlow: false,
    isLooping: isAutoPlaying,
    isMirrored: false,
  });
  const [hasStarted, setHasStarted] = useState(isAutoPlaying);
  const player = useVideoPlayer(initialUrl, (newPlayer) =>
    configurePlayer(newPlayer, {
      loop: isAutoPlaying,
      timeUpdateEventInterval: 0.2,
    }),
  );
  const { status } = useEvent(player, 'statusChange', {
    status: player.status,
  });
  const { isPlaying } = useEvent(player, 'playingChange', {
    isPlaying: player.playing,
  });
  useEventListener(player, 'playToEnd', () => onPlayToEnd?.());

  useEffect(() => {
    if (!isScreenActive) {
      player.pause();
    } else if (isAutoPlaying) {
      player.play();
    }
  }, [player, isScreenActive, isAutoPlaying]);

  function togglePlayback(): void {
    setHasStarted(true);
    if (isPlaying) {
      player.pause();
      return;
    }
    if (player.duration > 0 && player.currentTime >= player.duration - 0.1) {
      player.replay();
    }
    // Setting the rate of a paused player would start it on iOS, so it is applied on play.
    configurePlayer(player, { playbackRate: options.isSlow ? 0.5 : 1 });
    player.play();
  }

  function toggleOption(name: keyof typeof options): void {
    const newOptions = { ...options, [name]: !options[name] };
    setOptions(newOptions);
    configurePlayer(player, {
      loop: newOptions.isLooping,
      ...(isPlaying && { playbackRate: newOptions.isSlow ? 0.5 : 1 }),
    });
  }

  const posterUrl = 'posterUrl' in source && source.posterUrl;
  const aspectRatio =
    source.width && source.height
      ? Math.max(source.width / source.height, 0.9)
      : 0.9;
  const studyControls = [
    { name: 'isSlow', label: t('videoPlayer.halfSpeed'), icon: Turtle },
    { name: 'isLooping', label: t('videoPlayer.loop'), icon: Repeat },
    {
      name: 'isMirrored',
      label: t('videoPlayer.mirror'),
      icon: MirrorIcon,
    },
  ] as const;

  return (
    <Column gap="xs" style={style}>
      <Column style={styles.panel}>
        <Column
          align="center"
          justify="center"
          style={videoStyle ?? { aspectRatio }}
        >
          <View
            style={[
              StyleSheet.absoluteFill,
              options.isMirrored && styles.mirrored,
            ]}
          >
            {/* Android's default SurfaceView ignores transforms and rounded corners. */}
            <VideoView
              player={player}
              nativeControls={false}
              contentFit="contain"
              surfaceType="textureView"
              playsInline
              allowsVideoFrameAnalysis={false}
              style={styles.video}
            />
            {posterUrl && !hasStarted && (
              <Image
                source={{ uri: getMediaUrl(posterUrl) }}
                accessibilityLabel=""
                cachePolicy="memory"
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
          {status === 'loading' && hasStarted && !isPlaying && (
            <Spinner color="onDark" size="large" />
          )}
          {status === 'error' && (
            <Column gap="xs" align="center" style={styles.error}>
              <Text
                role="alert"
                variant="caption"
                color="onDark"
                align="center"
              >
                {t('videoPlayer.failed')}
              </Text>
              <IconButton
                icon={RotateCw}
                variant="videoControl"
                label={t('common.retry')}
                onPress={() => player.replaceAsync(getSourceUrl(source))}
              />
            </Column>
          )}
        </Column>
        <Row style={styles.controls}>
          <IconButton
            icon={isPlaying ? Pause : Play}
            isFilled
            variant="overlay"
            label={t(isPlaying ? 'videoPlayer.pause' : 'videoPlayer.play')}
            onPress={togglePlayback}
          />
          <VideoTimeline player={player} />
        </Row>
      </Column>
      {hasStudyControls && (
        <Row gap="xs" wrap>
          {studyControls.map(({ name, label, icon }) => (
            <Chip
              key={name}
              role="checkbox"
              label={label}
              icon={icon}
              isSelected={options[name]}
              onPress={() => toggleOption(name)}
              style={styles.studyControl}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    flexGrow: 1,
    borderRadius: radii.panel,
    overflow: 'hidden',
    backgroundColor: colors.video,
  },
  video: { width: '100%', height: '100%' },
  mirrored: { transform: [{ scaleX: -1 }] },
  error: {
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.videoOverlay,
  },
  controls: { direction: 'ltr', paddingRight: spacing.md },
  studyControl: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
