import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';

import type { Media, UploadKind } from '@/src/api/media';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { IconButton } from '@/src/components/atoms/IconButton';
import { IconTile } from '@/src/components/atoms/IconTile';
import { Notice } from '@/src/components/atoms/Notice';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { getDeviceAdapters } from '@/src/device/adapters';
import type { LocalFile } from '@/src/device/media/types';
import { useAction } from '@/src/hooks/useAction';
import { useLocalFile } from '@/src/hooks/useLocalFile';
import { useMediaUpload } from '@/src/hooks/useMediaUpload';
import { radii } from '@/src/theme';

import { CameraDenied } from './CameraDenied';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';
import { UploadProgress } from './UploadProgress';

const THUMBNAIL_SIZE = 56;

interface PhotoPickerProps {
  kind: UploadKind;
  label: string;
  hint?: string;
  error?: string;
  /** The id of the uploaded photo. */
  value: string | undefined;
  /** The address of a photo that was uploaded earlier, for the thumbnail. */
  imageUrl?: string;
  onChange: (media: Media | undefined) => void;
}

/** A form field that takes or picks a photo and uploads it at once. */
export function PhotoPicker({
  kind,
  label,
  hint,
  error,
  value,
  imageUrl,
  onChange,
}: PhotoPickerProps) {
  const { t } = useTranslation();
  const [file, setFile] = useLocalFile();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const upload = useMediaUpload(kind);
  const submission = useAction(
    async (getPhoto: () => Promise<LocalFile | undefined>) => {
      const photo = await getPhoto();
      if (photo) {
        setFile(photo);
        onChange(await upload.uploadFile(photo));
      }
    },
  );

  async function takePhoto(): Promise<LocalFile | undefined> {
    const { media } = getDeviceAdapters();
    const isGranted = await media.requestCameraPermission();
    setIsCameraDenied(!isGranted);
    return isGranted ? media.takePhoto() : undefined;
  }

  function removePhoto(): void {
    setFile(undefined);
    onChange(undefined);
  }

  const thumbnailUri = value && (file?.uri ?? imageUrl);
  return (
    <Card role="group" aria-label={label} padding="sm" gap="sm">
      <Row gap="sm">
        {thumbnailUri ? (
          <Image
            source={{ uri: thumbnailUri }}
            accessibilityLabel={label}
            cachePolicy="none"
            style={{
              width: THUMBNAIL_SIZE,
              height: THUMBNAIL_SIZE,
              borderRadius: radii.card,
            }}
          />
        ) : (
          <IconTile
            icon={value ? Check : ImagePlus}
            tone={value ? 'success' : 'brand'}
            size={THUMBNAIL_SIZE}
          />
        )}
        <Column grow>
          <Text variant="bodyStrong">{label}</Text>
          {!!(value || hint) && (
            <Text variant="caption" color={value ? 'success' : 'secondaryText'}>
              {value ? t('photoPicker.uploaded') : hint}
            </Text>
          )}
        </Column>
        {!!value && (
          <IconButton
            icon={Trash2}
            label={t('photoPicker.remove')}
            onPress={removePhoto}
          />
        )}
      </Row>
      <UploadProgress upload={upload} />
      {!value && upload.progress === undefined && (
        <Row gap="xs" align="stretch">
          <Button
            grow
            isCompact
            variant="neutral"
            icon={Camera}
            label={t('photoPicker.take')}
            onPress={() => submission.run(takePhoto)}
          />
          <Button
            grow
            isCompact
            variant="neutral"
            icon={Images}
            label={t('photoPicker.pick')}
            onPress={() => submission.run(getDeviceAdapters().media.pickPhoto)}
          />
        </Row>
      )}
      <ErrorNotice error={submission.error} />
      {file && submission.error !== undefined && (
        <Button
          isCompact
          variant="outline"
          label={t('common.retry')}
          onPress={() => submission.run(async () => file)}
        />
      )}
      {!!error && <Notice tone="danger" message={error} />}
      <Sheet
        isOpen={isCameraDenied}
        title={label}
        onClose={() => setIsCameraDenied(false)}
      >
        <CameraDenied />
      </Sheet>
    </Card>
  );
}
