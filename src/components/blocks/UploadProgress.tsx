import { useTranslation } from 'react-i18next';

import X from 'lucide-react-native/icons/x';

import { IconButton } from '@/src/components/atoms/IconButton';
import { ProgressBar } from '@/src/components/atoms/ProgressBar';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import type { MediaUpload } from '@/src/hooks/useMediaUpload';

export function UploadProgress({
  upload: { progress, cancelUpload },
}: {
  upload: MediaUpload;
}) {
  const { t } = useTranslation();
  if (progress === undefined) {
    return null;
  }
  const label = t('upload.progress', { percent: Math.round(progress * 100) });
  return (
    <Row gap="sm">
      <Column grow gap="xxs">
        <Text variant="captionStrong">{label}</Text>
        <ProgressBar label={label} progress={progress} />
      </Column>
      <IconButton icon={X} label={t('upload.cancel')} onPress={cancelUpload} />
    </Row>
  );
}
