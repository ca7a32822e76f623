import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Images from 'lucide-react-native/icons/images';

import { Button } from '@/src/components/atoms/Button';
import { Column, Row } from '@/src/components/atoms/Stack';
import { getDeviceAdapters } from '@/src/device/adapters';
import type { LocalFile } from '@/src/device/media/types';
import { useAction } from '@/src/hooks/useAction';
import { useIsMounted } from '@/src/hooks/useIsMounted';
import { useIsScreenActive } from '@/src/hooks/useIsScreenActive';
import { createStyles, radii } from '@/src/theme';

import { CameraDenied } from '../CameraDenied';
import { ErrorNotice } from '../ErrorNotice';
import { CaptureCamera } from './CaptureCamera';

export interface VideoCaptureProps {
  maxSeconds: number;
  /** Records sound when the microphone is allowed. A sign needs none. */
  hasAudio?: boolean;
  /** Also offers a clip from the library. */
  canPick?: boolean;
  onCaptured: (file: LocalFile) => void;
}

interface Permissions {
  camera: boolean;
  microphone: boolean;
}

async function requestPermissions(hasAudio: boolean): Promise<Permissions> {
  const { requestCameraPermission, requestMicrophonePermission } =
    getDeviceAdapters().media;
  const camera = await requestCameraPermission();
  return {
    camera,
    microphone: camera && hasAudio && (await requestMicrophonePermission()),
  };
}

/** Records or picks one clip. The camera is open only while the screen is visible. */
export function VideoCapture({
  maxSeconds,
  hasAudio = false,
  canPick,
  onCaptured,
}: VideoCaptureProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isScreenActive = useIsScreenActive();
  const permissions = usePermissions(hasAudio);
  const isMounted = useIsMounted();
  const picking = useAction(async () => {
    const file = await getDeviceAdapters().media.pickVideo();
    if (file) {
      onCaptured(file);
    }
  });

  // Closing the camera ends its recording, whose file arrives after the user has left.
  function handleRecording(file: LocalFile): void {
    if (isMounted.current) {
      onCaptured(file);
    } else {
      getDeviceAdapters().media.deleteFile(file);
    }
  }

  const pickButton = canPick && (
    <Button
      grow
      variant="outline"
      icon={Images}
      label={t('recorder.pick')}
      isLoading={picking.isPending}
      onPress={() => picking.run()}
    />
  );

  return (
    <Column gap="sm" style={{ flexGrow: 1 }}>
      {permissions?.camera && isScreenActive ? (
        <CaptureCamera
          maxSeconds={maxSeconds}
          hasAudio={permissions.microphone}
          onCaptured={handleRecording}
          secondaryAction={pickButton}
        />
      ) : (
        <>
          {permissions?.camera === false ? (
            <CameraDenied />
          ) : (
            <Column style={styles.placeholder} />
          )}
          <Row>{pickButton}</Row>
        </>
      )}
      <ErrorNotice error={picking.error} />
    </Column>
  );
}

/** Asks once, then rereads the answer each time the user returns, perhaps from the settings. */
function usePermissions(hasAudio: boolean): Permissions | undefined {
  const isScreenActive = useIsScreenActive();
  const [permissions, setPermissions] = useState<Permissions>();
  const isDenied = permissions?.camera === false;

  useEffect(() => {
    void requestPermissions(hasAudio).then(setPermissions);
  }, [hasAudio]);

  // Android's own prompt backgrounds the app, so asking for the camera again would never end.
  useEffect(() => {
    if (isScreenActive && isDenied) {
      void getDeviceAdapters()
        .media.hasCameraPermission()
        .then(async (isGranted) => {
          if (isGranted) {
            setPermissions(await requestPermissions(hasAudio));
          }
        });
    }
  }, [isScreenActive, isDenied, hasAudio]);

  return permissions;
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: {
    flexGrow: 1,
    minHeight: 280,
    borderRadius: radii.hero,
    backgroundColor: colors.videoPlaceholder,
  },
}));
