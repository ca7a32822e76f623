import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';

import type { MediaLink } from '@/src/api/media';
import { Button } from '@/src/components/atoms/Button';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { VideoPlayer } from '@/src/components/blocks/VideoPlayer';

interface VideoComparisonProps {
  videos: { label: string; source: MediaLink | null }[];
}

/** Shows videos side by side, or enlarged one under the other with their study controls. */
export function VideoComparison({ videos }: VideoComparisonProps) {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <Column>
      <Column gap="xs" style={{ flexDirection: isEnlarged ? 'column' : 'row' }}>
        {videos.map(
          ({ label, source }) =>
            source && (
              <Column
                key={source.id}
                role="group"
                aria-label={label}
                gap="xxs"
                grow={!isEnlarged}
              >
                <Text variant="captionStrong" align="center" numberOfLines={1}>
                  {label}
                </Text>
                <VideoPlayer
                  source={source}
                  hasStudyControls={isEnlarged}
                  videoStyle={isEnlarged ? undefined : { aspectRatio: 3 / 4 }}
                />
              </Column>
            ),
        )}
      </Column>
      <Button
        isCompact
        variant="link"
        icon={isEnlarged ? Minimize2 : Maximize2}
        label={t(isEnlarged ? 'submission.sideBySide' : 'submission.enlarge')}
        onPress={() => setIsEnlarged(!isEnlarged)}
      />
    </Column>
  );
}
