import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import cameraEmoji from '@iconify-icons/fluent-emoji-flat/camera';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { hasErrorCode } from '@/src/api/errors';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Notice } from '@/src/components/atoms/Notice';
import { Column, Row } from '@/src/components/atoms/Stack';
import { getDeviceAdapters } from '@/src/device/adapters';
import type {
  SignCaptureControls,
  SignCaptureStatus,
} from '@/src/hooks/useSignCapture';
import { type ColorRole, useTheme } from '@/src/theme';

import { CameraPill } from './CameraPill';
import { EmptyState } from './EmptyState';
import { ErrorNotice } from './ErrorNotice';
import { useStyles } from './SignCapture.styles';

// A wider view would crop the head or the hands out of the 3:4 picture.
const MAX_VIDEO_ASPECT_RATIO = 0.9;

const STATUS_COLORS: Record<SignCaptureStatus, ColorRole> = {
  idle: 'onDark',
  connecting: 'onDark',
  reconnecting: 'caution',
  nobody: 'caution',
  no_hands: 'onDark',
  hands_visible: 'framingGuide',
};

interface SignCaptureProps {
  capture: SignCaptureControls;
  /** Drawn along the bottom edge of the picture. */
  footer?: ReactNode;
  /** By default the block fills the free height of its parent. */
  style?: StyleProp<ViewStyle>;
}

/** The camera of `useSignCapture` with its framing feedback, and its offline, error and denied states. */
export function SignCapture({ capture, footer, style }: SignCaptureProps) {
  const { t } = useTranslation();
  const { kind } = capture.source;
  return (
    <Column gap="xs" style={[{ flexGrow: 1 }, style]}>
      {capture.isOnline || hasErrorCode(capture.error, 'connection_lost') ? (
        <ErrorNotice error={capture.error} />
      ) : (
        <Notice icon={WifiOff} message={t('signCapture.offline')} />
      )}
      {kind === 'denied' || kind === 'unavailable' ? (
        <>
          <BlockedCamera capture={capture} />
          {footer}
        </>
      ) : (
        <CameraFrame capture={capture} footer={footer} />
      )}
    </Column>
  );
}

function BlockedCamera({ capture }: SignCaptureProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDenied = capture.source.kind === 'denied';
  const reason = isDenied ? 'denied' : 'unavailable';
  return (
    <View style={styles.blocked}>
      <EmptyState
        emoji={cameraEmoji}
        title={t(`signCapture.${reason}Title`)}
        message={t(`signCapture.${reason}Message`)}
        action={{
          label: t(isDenied ? 'common.openSettings' : 'common.retry'),
          variant: 'brand',
          onPress: () =>
            isDenied
              ? getDeviceAdapters().camera.openSettings()
              : capture.camera.open(),
        }}
      />
    </View>
  );
}

function CameraFrame({ capture, footer }: SignCaptureProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [height, setHeight] = useState<number>();
  const { camera, source, facing, status } = capture;
  const { VideoView } = getDeviceAdapters().webrtc;
  const { StillCamera } = getDeviceAdapters().camera;
  const videoStyle = [
    styles.video,
    { maxWidth: height && height * MAX_VIDEO_ASPECT_RATIO },
  ];

  return (
    <View
      role="group"
      aria-label={t('signCapture.preview')}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.frame}
    >
      {source.kind === 'track' && (
        <VideoView
          stream={source.media.stream}
          fit="cover"
          isMirrored={facing === 'front'}
          style={videoStyle}
        />
      )}
      {source.kind === 'stills' && (
        <StillCamera
          facing={facing}
          onReady={camera.setCaptureStill}
          onError={camera.markUnavailable}
          style={videoStyle}
        />
      )}
      <Column
        justify="space-between"
        style={[
          styles.overlay,
          {
            borderColor: colors[STATUS_COLORS[status]],
            borderStyle: status === 'hands_visible' ? 'solid' : 'dashed',
          },
        ]}
      >
        <Row gap="xs" align="flex-start" justify="space-between">
          <StatusPill capture={capture} />
          <IconButton
            icon={SwitchCamera}
            variant="overlay"
            label={t('signCapture.flip')}
            disabled={source.kind === 'opening'}
            onPress={camera.flip}
          />
        </Row>
        <Column gap="xxs" align="center">
          {source.kind === 'stills' && capture.isRunning && (
            <CameraPill label={t('signCapture.slowMode')} />
          )}
          {footer}
        </Column>
      </Column>
    </View>
  );
}

function StatusPill({ capture: { source, status, mode } }: SignCaptureProps) {
  const { t } = useTranslation();
  const activity = source.kind === 'opening' ? 'opening' : status;
  if (['opening', 'connecting', 'reconnecting'].includes(activity)) {
    return <CameraPill label={t(`signCapture.${activity}`)} isLoading />;
  }
  const needsHand = mode === 'letters' && status !== 'hands_visible';
  return (
    <CameraPill
      label={t(`signCapture.${needsHand ? 'idleLetters' : status}`)}
      dotColor={status === 'idle' ? undefined : STATUS_COLORS[status]}
    />
  );
}
