import { Emoji, type EmojiData } from '@/src/components/atoms/Emoji';
import { Column } from '@/src/components/atoms/Stack';
import { radii, spacing, useTheme } from '@/src/theme';

/** The round picture at the top of a form or an empty state. */
export function Illustration({ emoji }: { emoji: EmojiData }) {
  const { colors } = useTheme();
  return (
    <Column
      style={{
        alignSelf: 'center',
        padding: spacing.lg,
        borderRadius: radii.round,
        backgroundColor: colors.accentSurface,
      }}
    >
      <Emoji emoji={emoji} size={64} />
    </Column>
  );
}
