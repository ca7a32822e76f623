import { View, useWindowDimensions } from 'react-native';

import { Emoji } from '@/src/components/atoms/Emoji';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';
import { useWording } from '@/src/hooks/useWording';
import type { Phrase } from '@/src/locale/phrases';
import { SYMBOLS } from '@/src/locale/phrases/symbols';
import { createStyles, radii, spacing } from '@/src/theme';

const MIN_LARGE_LABEL_WIDTH = 360;

interface PhraseGridProps {
  phrases: Phrase[];
  selectedId?: string;
  onSelect: (phrase: Phrase) => void;
}

export function PhraseGrid({ phrases, selectedId, onSelect }: PhraseGridProps) {
  const styles = useStyles();
  const { getUserWording } = useWording();
  const { width } = useWindowDimensions();
  const cellWidth = useIsTextLarge() ? '50%' : '33.33%';
  return (
    <Row wrap align="stretch" style={styles.grid}>
      {phrases.map((phrase) => (
        <View key={phrase.id} style={[styles.cell, { width: cellWidth }]}>
          <Pressable
            aria-label={getUserWording(phrase).label}
            onPress={() => onSelect(phrase)}
            style={[styles.tile, phrase.id === selectedId && styles.selected]}
          >
            <Emoji emoji={SYMBOLS[phrase.symbol]} size={50} />
            <Text
              variant={
                width < MIN_LARGE_LABEL_WIDTH ? 'captionStrong' : 'bodyStrong'
              }
              align="center"
              numberOfLines={3}
            >
              {getUserWording(phrase).label}
            </Text>
          </Pressable>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { margin: -spacing.xxs },
  cell: { padding: spacing.xxs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 116,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.brandTint,
    borderRadius: radii.card,
    backgroundColor: colors.brandSurface,
  },
  selected: {
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
    boxShadow: `inset 0 0 0 1px ${colors.brand}`,
  },
}));
