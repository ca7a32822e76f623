import type { CourseTopic } from '@/src/api/courses';
import { Emoji } from '@/src/components/atoms/Emoji';
import { Column } from '@/src/components/atoms/Stack';
import { type ColorRole, radii, useTheme } from '@/src/theme';

import { TOPIC_EMOJIS } from './courseTopics';

const BACKGROUNDS: Record<CourseTopic, ColorRole> = {
  general: 'accentTint',
  family: 'accentTint',
  health: 'brandTint',
  school: 'successTint',
  work: 'successTint',
  travel: 'brandTint',
};

interface TopicTileProps {
  topic: CourseTopic;
  size?: number;
}

export function TopicTile({ topic, size = 56 }: TopicTileProps) {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radii.card,
        backgroundColor: colors[BACKGROUNDS[topic]],
      }}
    >
      <Emoji emoji={TOPIC_EMOJIS[topic]} size={size * 0.62} />
    </Column>
  );
}
