import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { randomUUID } from 'expo-crypto';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';

import { IconButton } from '@/src/components/atoms/IconButton';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { TextField } from '@/src/components/atoms/TextField';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { useAction } from '@/src/hooks/useAction';
import { createStyles, radii, spacing } from '@/src/theme';

import type { CallText } from './CallSession';

const MAX_TEXT_LENGTH = 500;
const MAX_HEIGHT_FRACTION = 0.17;

interface CallTextsProps {
  texts: CallText[];
  ownUserId: string | undefined;
  isVisible: boolean;
  isTyping: boolean;
  onSend: (id: string, text: string) => Promise<void>;
}

/** Typed text, laid out under the video. It stays mounted while hidden, to keep the draft. */
export function CallTexts({
  texts,
  ownUserId,
  isVisible,
  isTyping,
  onSend,
}: CallTextsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const listRef = useRef<ScrollView>(null);
  const [draft, setDraft] = useState({ id: '', text: '' });
  const sending = useAction(async () => {
    if (draft.text.trim() !== '') {
      await onSend(draft.id, draft.text);
      setDraft((current) =>
        current === draft ? { id: '', text: '' } : current,
      );
    }
  });

  if (!isVisible) {
    return null;
  }
  return (
    <Column gap="xs" style={styles.panel}>
      {texts.length > 0 && (
        <ScrollView
          ref={listRef}
          role="log"
          aria-live="polite"
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={() => listRef.current?.scrollToEnd()}
          style={{ flexGrow: 0, maxHeight: height * MAX_HEIGHT_FRACTION }}
          contentContainerStyle={{ gap: spacing.xxs }}
        >
          {texts.map(({ id, senderId, text }) => {
            const isOwn = senderId === ownUserId;
            return (
              <Column
                key={id}
                style={[styles.bubble, isOwn ? styles.own : styles.received]}
              >
                <Text
                  variant={isOwn ? 'body' : 'label'}
                  color={isOwn ? 'onDark' : 'onPrimary'}
                >
                  {text}
                </Text>
              </Column>
            );
          })}
        </ScrollView>
      )}
      <ErrorNotice error={sending.error} />
      {isTyping && (
        <Row gap="xs">
          <Column grow>
            <TextField
              label={t('call.textLabel')}
              placeholder={t('call.textLabel')}
              isLabelHidden
              autoFocus
              maxLength={MAX_TEXT_LENGTH}
              returnKeyType="send"
              submitBehavior="submit"
              value={draft.text}
              onChangeText={(text) => setDraft({ id: randomUUID(), text })}
              onSubmitEditing={() => sending.run()}
            />
          </Column>
          <IconButton
            icon={SendHorizontal}
            isDirectional
            variant="primary"
            label={t('call.send')}
            isLoading={sending.isPending}
            onPress={() => sending.run()}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.heroStart },
  received: { alignSelf: 'flex-start', backgroundColor: colors.onDark },
}));
