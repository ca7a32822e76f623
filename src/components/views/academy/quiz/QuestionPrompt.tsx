import { useWindowDimensions } from 'react-native';

import { Image } from 'expo-image';

import type { Quiz } from '@/src/api/courses';
import { getMediaUrl } from '@/src/api/media';
import { Text } from '@/src/components/atoms/Text';
import { VideoPlayer } from '@/src/components/blocks/VideoPlayer';
import { radii, useTheme } from '@/src/theme';

// A share of the window's height, which leaves room for the answers on a small phone.
const MEDIA_HEIGHT_RATIO = 0.3;

interface QuestionPromptProps {
  question: Quiz['questions'][number];
}

export function QuestionPrompt({
  question: { prompt, media },
}: QuestionPromptProps) {
  const { colors } = useTheme();
  const height = useWindowDimensions().height * MEDIA_HEIGHT_RATIO;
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
            height,
            borderRadius: radii.panel,
            backgroundColor: colors.inset,
          }}
        />
      )}
      {media?.kind === 'quiz_video' && (
        <VideoPlayer source={media} isAutoPlaying videoStyle={{ height }} />
      )}
    </>
  );
}
