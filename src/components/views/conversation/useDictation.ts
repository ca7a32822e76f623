import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { getDeviceAdapters } from '@/src/device/adapters';
import type {
  DictationFailure,
  DictationSession,
} from '@/src/device/dictation/types';
import { useIsScreenActive } from '@/src/hooks/useIsScreenActive';
import { useIsAppSpeaking } from '@/src/hooks/useSpeech';
import type { Language } from '@/src/locale/i18n';
import {
  setConversationDraft,
  useConversationStore,
} from '@/src/store/conversationStore';
import { stopSpeech } from '@/src/store/speechStore';

export interface Dictation {
  status: 'idle' | 'starting' | 'listening' | 'stopping';
  failure: DictationFailure | undefined;
  start: () => void;
  /** Keeps listening for the final text. */
  stop: () => void;
  /** Keeps the text heard so far. */
  abort: () => void;
}

/** Dictates into the hearing side's draft, after any text that it already holds. */
export function useDictation(language: Language): Dictation {
  const [status, setStatus] = useState<Dictation['status']>('idle');
  const [failure, setFailure] = useState<DictationFailure>();
  const session = useRef<DictationSession>(undefined);
  const isScreenActive = useIsScreenActive();
  const isAppSpeaking = useIsAppSpeaking();

  function abortDictation(): void {
    session.current?.abort();
    session.current = undefined;
    setStatus('idle');
    setFailure(undefined);
  }

  function startDictation(): void {
    abortDictation();
    stopSpeech();
    setStatus('starting');
    const previousText = useConversationStore.getState().drafts.hearing.trim();
    let hasText = false;
    session.current = getDeviceAdapters().dictation.startDictation(language, {
      onStart: () => setStatus('listening'),
      onText(text) {
        hasText = true;
        setConversationDraft('hearing', `${previousText} ${text}`.trim());
      },
      onEnd(endFailure) {
        const isSilence = endFailure === undefined || endFailure === 'noSpeech';
        session.current = undefined;
        setStatus('idle');
        setFailure(isSilence ? (hasText ? undefined : 'noSpeech') : endFailure);
      },
    });
  }

  function stopDictation(): void {
    if (status === 'listening') {
      setStatus('stopping');
      session.current?.stop();
    } else {
      abortDictation();
    }
  }

  // Android reports the background under the permission prompt, while the status is `starting`.
  const canListen = !isAppSpeaking && (isScreenActive || status === 'starting');
  const interruptSession = useEffectEvent(
    () => session.current && abortDictation(),
  );

  useEffect(
    () => (canListen ? () => interruptSession() : undefined),
    [canListen],
  );

  return {
    status,
    failure,
    start: startDictation,
    stop: stopDictation,
    abort: abortDictation,
  };
}
