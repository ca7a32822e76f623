import { Image } from 'expo-image';

import type { Quiz } from '@/src/api/courses';
import { getMediaUrl } from '@/src/api/media';
import { Text } from '@/src/components/atoms/Text';
import { VideoPlayer } from '@/src/components/blocks/VideoPlayer';
import { radii, useTheme } from '@/src/theme';

const MEDIA_ASPECT_RATIO = 5 / 4;

interface QuestionPromptProps {
  question: Quiz['questions'][number];
}

export function QuestionPrompt({
  question: { prompt, media },
}: QuestionPromptProps) {
  const { colors } = useTheme();
  return (
    <>
      <Text role="heading" variant="subheading">
        {prompt}
      </Text>
      {media?.kind === 'quiz_image' && (
        <Image
          source={{ uri: getMediaUrl(media.url), cacheKey: media.id }}
          accessibilityLabel={prompt}
          cachePolicy="memory"
          contentFit="contain"
          style={{
            aspectRatio: MEDIA_ASPECT_RATIO,
            borderRadius: radii.panel,
            backgroundColor: colors.inset,
          }}
        />
      )}
      {media?.kind === 'quiz_video' && (
        <VideoPlayer
          source={media}
          isAutoPlaying
          videoStyle={{ aspectRatio: MEDIA_ASPECT_RATIO }}
        />
      )}
    </>
  );
}
