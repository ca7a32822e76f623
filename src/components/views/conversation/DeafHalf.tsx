import { useTranslation } from 'react-i18next';

import Hand from 'lucide-react-native/icons/hand';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Badge } from '@/src/components/atoms/Badge';
import { Button } from '@/src/components/atoms/Button';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Row } from '@/src/components/atoms/Stack';
import { SpeechFeedback } from '@/src/components/blocks/SpeechFeedback';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import type { Speech } from '@/src/hooks/useSpeech';
import { type Turn, useConversationStore } from '@/src/store/conversationStore';
import { useIsSignedIn } from '@/src/store/sessionStore';
import { sizes } from '@/src/theme';

import { Transcript } from './Transcript';

export type DeafInput = 'signing' | 'board' | 'deafTyping';

interface DeafHalfProps {
  speech: Speech;
  isPartnerDictating: boolean;
  onSpeak: (turn: Turn) => void;
  onOpen: (input: DeafInput) => void;
}

export function DeafHalf({
  speech,
  isPartnerDictating,
  onSpeak,
  onOpen,
}: DeafHalfProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const hasDraft = useConversationStore(
    (state) => state.drafts.deaf.trim() !== '',
  );
  const canSign = isOnline && isSignedIn;

  function renderStatus() {
    if (isPartnerDictating) {
      return (
        <Badge
          label={t('conversation.partnerSpeaking')}
          tone="brand"
          icon={Mic}
        />
      );
    }
    if (speech.status !== 'idle') {
      return <SpeechFeedback speech={speech} />;
    }
    if (!isOnline) {
      return (
        <Badge label={t('conversation.offline')} tone="accent" icon={WifiOff} />
      );
    }
    return (
      !isSignedIn && (
        <Badge label={t('conversation.signingNeedsAccount')} icon={Hand} />
      )
    );
  }

  const status = renderStatus();
  return (
    <>
      <Transcript side="deaf" onSpeak={onSpeak} />
      {status && <Row aria-live="polite">{status}</Row>}
      <Row gap="xs" align="stretch">
        <Button
          label={t('conversation.sign')}
          icon={Hand}
          variant={canSign ? 'primary' : 'neutral'}
          grow
          disabled={!canSign}
          onPress={() => onOpen('signing')}
        />
        <Button
          label={t('conversation.board')}
          icon={LayoutGrid}
          variant={canSign ? 'outline' : 'primary'}
          grow
          onPress={() => onOpen('board')}
        />
        <IconButton
          icon={hasDraft ? Pencil : Keyboard}
          label={t(
            hasDraft ? 'conversation.continueTyping' : 'conversation.keyboard',
          )}
          variant={hasDraft ? 'brand' : 'outline'}
          size={sizes.button}
          onPress={() => onOpen('deafTyping')}
        />
      </Row>
    </>
  );
}
