import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import openHands from '@iconify-icons/fluent-emoji-flat/open-hands';
import wavingHand from '@iconify-icons/fluent-emoji-flat/waving-hand';
import Volume2 from 'lucide-react-native/icons/volume-2';

import { Emoji } from '@/src/components/atoms/Emoji';
import { Icon } from '@/src/components/atoms/Icon';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { useWording } from '@/src/hooks/useWording';
import {
  type Side,
  type Turn,
  useConversationStore,
} from '@/src/store/conversationStore';
import { usePreferencesStore } from '@/src/store/preferencesStore';
import { createStyles, radii, sizes, spacing } from '@/src/theme';

const MAX_TITLE_LENGTH = 60;

interface TranscriptProps {
  /** The reader, whose own turns are on the start side. */
  side: Side;
  /** Makes each of the deaf side's turns a button that speaks it again. */
  onSpeak?: (turn: Turn) => void;
}

function Introduction({ side }: { side: Side }) {
  const { t } = useTranslation();
  const { partnerLanguage } = useWording();
  const gender = usePreferencesStore((state) => state.grammaticalGender);
  return (
    <Column gap="xs" align="center" justify="center" style={{ flexGrow: 1 }}>
      <Emoji emoji={side === 'deaf' ? openHands : wavingHand} size={64} />
      <Text variant="subheading" align="center">
        {side === 'deaf'
          ? t('conversation.deafHint')
          : t(`conversation.hearingHint.${gender}`, { lng: partnerLanguage })}
      </Text>
    </Column>
  );
}

export function Transcript({ side, onSpeak }: TranscriptProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const turns = useConversationStore((state) => state.turns);
  const scrollView = useRef<ScrollView>(null);
  const newestTop = useRef(0);

  /** Shows the start of the newest turn, since a long one is taller than the half. */
  function scrollToNewest(): void {
    scrollView.current?.scrollTo({ y: newestTop.current, animated: false });
  }

  function handleNewestLayout({ nativeEvent }: LayoutChangeEvent): void {
    newestTop.current = nativeEvent.layout.y;
    scrollToNewest();
  }

  function renderTurn(turn: Turn, index: number) {
    const isNewest = index === turns.length - 1;
    const shownText = (side === 'deaf' && turn.userText) || turn.text;
    const onLayout = isNewest ? handleNewestLayout : undefined;
    const isTitle = isNewest && shownText.length <= MAX_TITLE_LENGTH;
    const newestVariant = isTitle ? 'title' : 'subheading';
    const style = [
      styles.bubble,
      styles[turn.side],
      { alignSelf: turn.side === side ? 'flex-start' : 'flex-end' } as const,
      isNewest && styles.newest,
      isNewest && turn.side !== side && styles.received,
    ];
    const text = (
      <Text
        variant={isNewest ? newestVariant : 'body'}
        aria-live={isNewest ? 'polite' : undefined}
        maxFontSizeMultiplier={isTitle ? 1.5 : 2}
      >
        {shownText}
      </Text>
    );
    return onSpeak && turn.side === 'deaf' ? (
      <Pressable
        key={turn.id}
        aria-label={t('conversation.speakAgain', { text: shownText })}
        onLayout={onLayout}
        onPress={() => onSpeak(turn)}
        style={[style, styles.pressable]}
      >
        {text}
        <Icon icon={Volume2} size={18} />
      </Pressable>
    ) : (
      <View key={turn.id} onLayout={onLayout} style={style}>
        {text}
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      testID={`transcript-${side}`}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToNewest}
      onLayout={scrollToNewest}
      style={{ flex: 1 }}
      contentContainerStyle={styles.content}
    >
      {turns.length === 0 ? (
        <Introduction side={side} />
      ) : (
        turns.map(renderTurn)
      )}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '88%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.panel,
  },
  deaf: { backgroundColor: colors.accentTint },
  hearing: { backgroundColor: colors.brandTint },
  newest: { maxWidth: '100%', paddingVertical: spacing.sm },
  received: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  pressable: { minHeight: sizes.touchTarget },
}));
