import { Card } from '@/src/components/atoms/Card';
import { Emoji, type EmojiData } from '@/src/components/atoms/Emoji';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';

interface Topic {
  emoji: EmojiData;
  title: string;
  message: string;
}

/** One card per topic, each a picture and a few short sentences. */
export function TopicList({ topics }: { topics: Topic[] }) {
  return topics.map(({ emoji, title, message }) => (
    <Card key={title}>
      <Row gap="md" align="flex-start">
        <Emoji emoji={emoji} size={40} />
        <Column grow>
          <Text role="heading" variant="label">
            {title}
          </Text>
          <Text color="secondaryText">{message}</Text>
        </Column>
      </Row>
    </Card>
  ));
}
