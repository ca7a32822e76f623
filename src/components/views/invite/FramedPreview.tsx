import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEventListener } from 'expo';
import { Image } from 'expo-image';
import { VideoView, useVideoPlayer } from 'expo-video';

import layouts from '@/assets/invite/layouts.json';
import { Column } from '@/src/components/atoms/Stack';
import { seekPlayer } from '@/src/components/blocks/VideoTimeline';
import type { LocalFile } from '@/src/device/media/types';
import { useIsScreenActive } from '@/src/hooks/useIsScreenActive';
import { radii, useTheme } from '@/src/theme';

import type { TrimRange } from './trimRange';

const FRAME_IMAGES = {
  portrait: require('@/assets/invite/portrait.png'),
  landscape: require('@/assets/invite/landscape.png'),
};

interface FramedPreviewProps {
  file: LocalFile;
  range: TrimRange;
}

/** Loops `range` of the clip under the frame that the server will burn in. */
export function FramedPreview({
  file,
  range: { startMs, endMs },
}: FramedPreviewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isScreenActive = useIsScreenActive();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const player = useVideoPlayer(file.uri, (newPlayer) =>
    Object.assign(newPlayer, {
      loop: true,
      muted: true,
      timeUpdateEventInterval: 0.25,
    }),
  );

  useEffect(
    () => (isScreenActive ? player.play() : player.pause()),
    [player, isScreenActive],
  );
  useEffect(() => seekPlayer(player, startMs / 1000), [player, startMs]);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (currentTime > endMs / 1000 || currentTime < startMs / 1000 - 1) {
      seekPlayer(player, startMs / 1000);
    }
  });

  const orientation =
    (file.width ?? 0) > (file.height ?? 0) ? 'landscape' : 'portrait';
  const { width, height, window } = layouts[orientation];
  const scale = Math.min(area.width / width, area.height / height);

  return (
    <Column
      align="center"
      justify="center"
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      style={{ flexGrow: 1, minHeight: 240 }}
    >
      <View
        style={{
          position: 'absolute',
          width: width * scale,
          height: height * scale,
          borderRadius: radii.card,
          overflow: 'hidden',
          direction: 'ltr',
          backgroundColor: colors.video,
        }}
      >
        <VideoView
          player={player}
          nativeControls={false}
          contentFit="contain"
          surfaceType="textureView"
          playsInline
          style={{
            position: 'absolute',
            top: window.y * scale,
            left: window.x * scale,
            width: window.width * scale,
            height: window.height * scale,
          }}
        />
        <Image
          source={FRAME_IMAGES[orientation]}
          accessibilityLabel={t('invite.frame')}
          contentFit="fill"
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Column>
  );
}
