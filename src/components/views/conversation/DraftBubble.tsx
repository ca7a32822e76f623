import { useRef } from 'react';
import { ScrollView } from 'react-native';

import { Text } from '@/src/components/atoms/Text';
import { createStyles, radii, spacing } from '@/src/theme';

interface DraftBubbleProps {
  text: string;
  placeholder?: string;
}

/** Text that is not sent yet. It follows its end as dictation or signing extends it. */
export function DraftBubble({ text, placeholder }: DraftBubbleProps) {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollView}
      onContentSizeChange={() =>
        scrollView.current?.scrollToEnd({ animated: false })
      }
      style={styles.bubble}
      contentContainerStyle={styles.content}
    >
      <Text
        variant="subheading"
        color={text ? 'text' : 'secondaryText'}
        aria-live="polite"
        maxFontSizeMultiplier={1.4}
      >
        {text || placeholder}
      </Text>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    flexGrow: 0,
    maxHeight: 116,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    borderRadius: radii.panel,
    backgroundColor: colors.card,
  },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
