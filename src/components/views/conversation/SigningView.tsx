import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import Delete from 'lucide-react-native/icons/delete';
import Hand from 'lucide-react-native/icons/hand';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Square from 'lucide-react-native/icons/square';

import { Button } from '@/src/components/atoms/Button';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Row } from '@/src/components/atoms/Stack';
import { Screen } from '@/src/components/blocks/Screen';
import { SignCapture } from '@/src/components/blocks/SignCapture';
import { joinSegments } from '@/src/helpers/transcript';
import { useSignCapture } from '@/src/hooks/useSignCapture';
import {
  appendToDraft,
  setConversationDraft,
  useConversationStore,
} from '@/src/store/conversationStore';

import { DraftBubble } from './DraftBubble';

interface SigningViewProps {
  onEdit: () => void;
  onSend: () => void;
}

/** Recognised signs collect in the deaf side's draft. Nothing is spoken before the user sends it. */
export function SigningView({ onEdit, onSend }: SigningViewProps) {
  const { t } = useTranslation();
  const draft = useConversationStore((state) => state.drafts.deaf.trim());
  const capture = useSignCapture({
    onSegment: (segment) =>
      appendToDraft(
        'deaf',
        joinSegments([segment], { shouldMarkUncertain: true }),
      ),
  });
  const startCapture = useEffectEvent(capture.start);

  useEffect(() => startCapture(), []);

  return (
    <Screen
      title={t('conversation.signingTitle')}
      isScrollable={false}
      headerActions={
        <>
          <IconButton
            icon={Delete}
            label={t('conversation.deleteLastWord')}
            isDirectional
            disabled={!draft}
            onPress={() =>
              setConversationDraft('deaf', draft.replace(/\s*\S+$/, ''))
            }
          />
          <IconButton icon={Pencil} label={t('common.edit')} onPress={onEdit} />
        </>
      }
      footer={
        <Row gap="xs" align="stretch">
          <Button
            label={t('conversation.send')}
            icon={Send}
            grow
            disabled={!draft}
            onPress={onSend}
          />
          <Button
            label={t(
              capture.isRunning
                ? 'conversation.stopSigning'
                : 'conversation.sign',
            )}
            icon={capture.isRunning ? Square : Hand}
            variant="outline"
            grow
            disabled={!capture.isRunning && !capture.canStart}
            onPress={capture.isRunning ? capture.stop : capture.start}
          />
        </Row>
      }
    >
      <SignCapture capture={capture} />
      <DraftBubble text={draft} placeholder={t('conversation.signingHint')} />
    </Screen>
  );
}
