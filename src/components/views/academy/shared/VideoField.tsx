import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Video from 'lucide-react-native/icons/video';

import type { MediaLink } from '@/src/api/media';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { IconButton } from '@/src/components/atoms/IconButton';
import { IconTile } from '@/src/components/atoms/IconTile';
import { Notice } from '@/src/components/atoms/Notice';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { VideoPlayer } from '@/src/components/blocks/VideoPlayer';

import {
  MAX_SECONDS_BY_KIND,
  type RecordingRequest,
  recordingListeners,
} from './recordingRequests';

interface VideoFieldProps {
  kind: RecordingRequest['kind'];
  /** The id of the uploaded video, or '' for none. */
  value: string;
  /** The saved video, which is played while `value` still names it. */
  savedVideo?: MediaLink | null;
  error?: string;
  onChange: (videoId: string) => void;
}

export function VideoField({
  kind,
  value,
  savedVideo,
  error,
  onChange,
}: VideoFieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestId = useId();
  const label = t(`videoField.${kind}`);
  const seconds = MAX_SECONDS_BY_KIND[kind];
  const limitText =
    seconds > 60
      ? t('videoField.limit', {
          duration: t('common.minutes', { count: seconds / 60 }),
        })
      : t('videoField.limitSeconds', { seconds });

  useEffect(() => {
    recordingListeners.set(requestId, (media) => onChange(media.id));
    return () => void recordingListeners.delete(requestId);
  }, [requestId, onChange]);

  return (
    <Card role="group" aria-label={label} padding="sm" gap="sm">
      <Row gap="sm">
        <IconTile
          icon={value ? Check : Video}
          tone={value ? 'success' : 'brand'}
          size={56}
        />
        <Column grow>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color={value ? 'success' : 'secondaryText'}>
            {value ? t('videoField.uploaded') : limitText}
          </Text>
        </Column>
        {!!value && (
          <IconButton
            icon={Trash2}
            label={t('videoField.remove')}
            onPress={() => onChange('')}
          />
        )}
      </Row>
      {savedVideo?.id === value && (
        <VideoPlayer source={savedVideo} videoStyle={{ height: 200 }} />
      )}
      {!value && (
        <Button
          isCompact
          variant="neutral"
          icon={Video}
          label={t('videoField.add')}
          onPress={() =>
            navigation.navigate('RecordVideo', { kind, requestId })
          }
        />
      )}
      {!!error && <Notice tone="danger" message={error} />}
    </Card>
  );
}
