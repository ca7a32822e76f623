import { Button, type ButtonProps } from '@/src/components/atoms/Button';
import type { EmojiData } from '@/src/components/atoms/Emoji';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { spacing } from '@/src/theme';

import { Illustration } from './Illustration';

interface EmptyStateProps {
  emoji: EmojiData;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** A picture, one line and an action, for an empty, failed or finished state. */
export function EmptyState({ emoji, title, message, action }: EmptyStateProps) {
  return (
    <Column
      gap="md"
      align="center"
      justify="center"
      style={{ flexGrow: 1, padding: spacing.lg }}
    >
      <Illustration emoji={emoji} />
      <Column gap="xxs">
        <Text variant="subheading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button variant="outline" {...action} />}
    </Column>
  );
}
