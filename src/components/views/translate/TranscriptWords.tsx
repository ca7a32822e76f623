import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Text as NativeText,
  ScrollView,
  useWindowDimensions,
} from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { Pressable } from '@/src/components/atoms/Pressable';
import { Text } from '@/src/components/atoms/Text';
import {
  UNCERTAINTY_MARK,
  getSegmentText,
  groupIntoWords,
  isUncertain,
  joinSegments,
} from '@/src/helpers/transcript';
import { createStyles, sizes, spacing, useTheme } from '@/src/theme';

import type { TranscriptSegment } from './useTranscript';

// The cut line shows that there is earlier text, which Speak reads too.
const VISIBLE_LINE_COUNT = 2.4;
const MAX_FONT_SCALE = 1.6;

interface TranscriptWordsProps {
  segments: TranscriptSegment[];
  onSelect: (segment: TranscriptSegment) => void;
}

export function TranscriptWords({ segments, onSelect }: TranscriptWordsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const { fontScale } = useWindowDimensions();
  const lineHeight =
    sizes.touchTarget * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);

  return (
    <ScrollView
      ref={scrollRef}
      role="log"
      aria-label={t('translate.transcript')}
      aria-live="polite"
      nestedScrollEnabled
      persistentScrollbar
      onContentSizeChange={() =>
        scrollRef.current?.scrollToEnd({ animated: false })
      }
      style={{ flex: 1, maxHeight: VISIBLE_LINE_COUNT * lineHeight }}
      contentContainerStyle={styles.words}
    >
      {groupIntoWords(segments).map((word) => {
        const text = joinSegments(word);
        const uncertainSegment = word.find(isUncertain);
        return (
          <Pressable
            key={word[0].id}
            aria-label={
              uncertainSegment ? t('translate.uncertainWord', { text }) : text
            }
            hitSlop={{ left: spacing.xs, right: spacing.xs }}
            onPress={() => onSelect(uncertainSegment ?? word[0])}
            style={styles.word}
          >
            <Text variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {word.map((segment) => (
                <NativeText
                  key={segment.id}
                  style={isUncertain(segment) && styles.uncertain}
                >
                  {getSegmentText(segment)}
                </NativeText>
              ))}
              {uncertainSegment && (
                <NativeText style={styles.uncertain}>
                  {` ${UNCERTAINTY_MARK}`}
                </NativeText>
              )}
            </Text>
            {uncertainSegment && (
              // iOS cannot dash one side of a border.
              <Svg width="100%" height={2} style={styles.underline}>
                <Line
                  x2="100%"
                  y1={1}
                  y2={1}
                  stroke={colors.lowConfidenceText}
                  strokeWidth={1.5}
                  strokeDasharray="5 4"
                />
              </Svg>
            )}
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The text is Arabic in either interface language.
  words: {
    direction: 'rtl',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  word: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  uncertain: { color: colors.lowConfidenceText },
  underline: { position: 'absolute', bottom: 0 },
}));
