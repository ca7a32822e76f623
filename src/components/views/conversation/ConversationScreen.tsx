import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreventRemove } from '@react-navigation/native';

import { KeepAwake } from '@/src/components/atoms/KeepAwake';
import { PhraseBoard } from '@/src/components/blocks/PhraseBoard';
import { QuickReplyBar } from '@/src/components/blocks/QuickReplyBar';
import { Screen } from '@/src/components/blocks/Screen';
import { useSpeech } from '@/src/hooks/useSpeech';
import { useWording } from '@/src/hooks/useWording';
import type { Phrase } from '@/src/locale/phrases';
import {
  type Side,
  type Turn,
  addTurn,
  setConversationDraft,
  useConversationStore,
} from '@/src/store/conversationStore';

import { DeafHalf, type DeafInput } from './DeafHalf';
import { HearingHalf } from './HearingHalf';
import { SigningView } from './SigningView';
import { SplitView } from './SplitView';
import { TypingView } from './TypingView';
import { useDictation } from './useDictation';

type Input = DeafInput | 'hearingTyping';

/** The inputs replace the split view inside one screen, so that speech outlives the view that started it. */
export function ConversationScreen() {
  const { t } = useTranslation();
  const speech = useSpeech();
  const { partnerLanguage, getPartnerWording, getUserWording } = useWording();
  const dictation = useDictation(partnerLanguage);
  const [input, setInput] = useState<Input>();
  usePreventRemove(input !== undefined, () => setInput(undefined));

  function openInput(newInput: Input): void {
    dictation.abort();
    setInput(newInput);
  }

  function speakTurn({ text, spokenText }: Omit<Turn, 'id'>): void {
    dictation.abort();
    speech.speak(text, { spokenText });
  }

  function sendTurn(turn: Omit<Turn, 'id'>): void {
    if (turn.side === 'deaf') {
      speakTurn(turn);
    } else {
      dictation.abort();
      speech.stop();
    }
    addTurn(turn);
    setInput(undefined);
  }

  function sendDraft(side: Side): void {
    const text = useConversationStore.getState().drafts[side].trim();
    if (text) {
      sendTurn({ side, text });
      setConversationDraft(side, '');
    }
  }

  function sendPhrase(phrase: Phrase): void {
    const { text, spokenText } = getPartnerWording(phrase);
    const userText = getUserWording(phrase).text;
    sendTurn({ side: 'deaf', text, spokenText, userText });
  }

  function renderView() {
    switch (input) {
      case 'hearingTyping':
        return (
          <TypingView side="hearing" onSend={() => sendDraft('hearing')} />
        );
      case 'deafTyping':
        return <TypingView side="deaf" onSend={() => sendDraft('deaf')} />;
      case 'signing':
        return (
          <SigningView
            onEdit={() => openInput('deafTyping')}
            onSend={() => sendDraft('deaf')}
          />
        );
      case 'board':
        return (
          <Screen
            title={t('boards.title')}
            isScrollable={false}
            footer={<QuickReplyBar onSelect={sendPhrase} />}
          >
            <PhraseBoard onSelect={sendPhrase} />
          </Screen>
        );
      default:
        return (
          <SplitView
            hearingHalf={
              <HearingHalf
                dictation={dictation}
                onType={() => openInput('hearingTyping')}
                onSend={() => sendDraft('hearing')}
              />
            }
            deafHalf={
              <DeafHalf
                speech={speech}
                isPartnerDictating={dictation.status === 'listening'}
                onSpeak={speakTurn}
                onOpen={openInput}
              />
            }
          />
        );
    }
  }

  return (
    <>
      <KeepAwake />
      {renderView()}
    </>
  );
}
