import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Square from 'lucide-react-native/icons/square';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { Button } from '@/src/components/atoms/Button';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Notice } from '@/src/components/atoms/Notice';
import { Row } from '@/src/components/atoms/Stack';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useWording } from '@/src/hooks/useWording';
import {
  setConversationDraft,
  useConversationStore,
} from '@/src/store/conversationStore';
import { sizes } from '@/src/theme';

import { DraftBubble } from './DraftBubble';
import { Transcript } from './Transcript';
import type { Dictation } from './useDictation';

interface HearingHalfProps {
  dictation: Dictation;
  onType: () => void;
  onSend: () => void;
}

/** The hearing person's transcript and controls, in that person's language. */
export function HearingHalf({ dictation, onType, onSend }: HearingHalfProps) {
  const { t } = useTranslation(undefined, {
    lng: useWording().partnerLanguage,
  });
  const isOnline = useIsOnline();
  const draft = useConversationStore((state) => state.drafts.hearing.trim());
  const { status, failure } = dictation;
  const isDictating = status !== 'idle';

  function renderControls() {
    if (isDictating) {
      return (
        <Button
          label={t('conversation.stopDictation')}
          icon={Square}
          variant="emergency"
          grow
          onPress={dictation.stop}
        />
      );
    }
    if (draft) {
      return (
        <>
          <Button
            label={t('conversation.send')}
            icon={Send}
            variant="brand"
            grow
            onPress={onSend}
          />
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            variant="outline"
            size={sizes.button}
            onPress={onType}
          />
          <IconButton
            icon={Mic}
            label={t('conversation.dictate')}
            variant="outline"
            size={sizes.button}
            disabled={!isOnline}
            onPress={dictation.start}
          />
          <IconButton
            icon={Trash2}
            label={t('draft.discard')}
            variant="danger"
            size={sizes.button}
            onPress={() => setConversationDraft('hearing', '')}
          />
        </>
      );
    }
    return (
      <>
        <Button
          label={t('conversation.dictate')}
          icon={isOnline ? Mic : MicOff}
          variant="brand"
          grow
          disabled={!isOnline}
          onPress={dictation.start}
        />
        <Button
          label={t('conversation.type')}
          icon={Keyboard}
          variant="outline"
          grow
          onPress={onType}
        />
      </>
    );
  }

  return (
    <>
      <Transcript side="hearing" />
      {failure && (
        <Notice
          tone="danger"
          icon={MicOff}
          message={t(`conversation.dictationFailure.${failure}`)}
          action={
            failure === 'permissionDenied' && (
              <Button
                label={t('emergency.settings')}
                variant="neutral"
                isCompact
                onPress={() => Linking.openSettings()}
              />
            )
          }
        />
      )}
      {(isDictating || !!draft) && (
        <DraftBubble
          text={draft}
          placeholder={t(
            status === 'listening'
              ? 'conversation.speakNow'
              : 'conversation.oneMoment',
          )}
        />
      )}
      <Row gap="xs" align="stretch">
        {renderControls()}
      </Row>
    </>
  );
}
