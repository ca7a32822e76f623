import { useTranslation } from 'react-i18next';

import Send from 'lucide-react-native/icons/send';

import { IconButton } from '@/src/components/atoms/IconButton';
import { Column, Row } from '@/src/components/atoms/Stack';
import { TextField } from '@/src/components/atoms/TextField';
import { Screen } from '@/src/components/blocks/Screen';
import { useWording } from '@/src/hooks/useWording';
import { getLanguage } from '@/src/locale/i18n';
import {
  MAX_TURN_LENGTH,
  type Side,
  setConversationDraft,
  useConversationStore,
} from '@/src/store/conversationStore';
import { sizes } from '@/src/theme';

import { Transcript } from './Transcript';

interface TypingViewProps {
  side: Side;
  onSend: () => void;
}

/** Upright for both sides, because the keyboard does not rotate. */
export function TypingView({ side, onSend }: TypingViewProps) {
  const { partnerLanguage } = useWording();
  const language = side === 'hearing' ? partnerLanguage : getLanguage();
  const { t } = useTranslation(undefined, { lng: language });
  const draft = useConversationStore((state) => state.drafts[side]);
  return (
    <Screen
      title={t(`conversation.typingTitle.${side}`)}
      isScrollable={false}
      footer={
        <Row gap="xs" align="flex-end">
          <Column grow>
            <TextField
              label={t('conversation.message')}
              placeholder={t('conversation.message')}
              isLabelHidden
              isLeftToRight={language === 'en'}
              autoFocus
              multiline
              // A long dictation must stay editable in full.
              maxLength={Math.max(MAX_TURN_LENGTH, draft.length)}
              value={draft}
              onChangeText={(text) => setConversationDraft(side, text)}
              style={{ minHeight: sizes.button, maxHeight: 3 * sizes.button }}
            />
          </Column>
          <IconButton
            icon={Send}
            label={t('conversation.send')}
            variant="brand"
            size={sizes.button}
            isDirectional
            disabled={draft.trim() === ''}
            onPress={onSend}
          />
        </Row>
      }
    >
      <Transcript side={side} />
    </Screen>
  );
}
