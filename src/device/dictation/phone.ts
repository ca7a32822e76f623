import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognizer,
} from 'expo-speech-recognition';

import type { DictationAdapter, DictationFailure } from './types';

// ar-SA is the Arabic locale of iOS dictation; Android's recognizer accepts it too.
const LOCALES = { ar: 'ar-SA', en: 'en-US' };

const FAILURES_BY_CODE: Partial<
  Record<ExpoSpeechRecognitionErrorCode, DictationFailure>
> = {
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  network: 'network',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
};

export const dictationAdapter: DictationAdapter = {
  startDictation(language, { onStart, onText, onEnd }) {
    let subscriptions: { remove: () => void }[] = [];
    let isClosed = false;
    let hasStarted = false;
    let finalText = '';

    function closeSession(): void {
      isClosed = true;
      subscriptions.forEach((subscription) => subscription.remove());
      subscriptions = [];
    }

    function endSession(failure?: DictationFailure): void {
      if (!isClosed) {
        closeSession();
        onEnd(failure);
      }
    }

    async function openMicrophone(): Promise<void> {
      if (!recognizer.isRecognitionAvailable()) {
        return endSession('unavailable');
      }
      const { granted } = await recognizer.requestPermissionsAsync();
      if (!granted || isClosed) {
        return endSession('permissionDenied');
      }
      subscriptions = [
        recognizer.addListener('start', () => {
          hasStarted = true;
          onStart();
        }),
        // In continuous mode, each result after a final one starts a new segment.
        recognizer.addListener('result', ({ results, isFinal }) => {
          const segment = results[0]?.transcript.trim();
          if (segment) {
            const text = `${finalText} ${segment}`.trim();
            finalText = isFinal ? text : finalText;
            onText(text);
          }
        }),
        // An `aborted` error, or an `end` before `start`, belongs to the previous session.
        recognizer.addListener('error', ({ error }) => {
          if (error !== 'aborted') {
            endSession(FAILURES_BY_CODE[error] ?? 'unknown');
          }
        }),
        recognizer.addListener('end', () => hasStarted && endSession()),
      ];
      recognizer.start({
        lang: LOCALES[language],
        interimResults: true,
        continuous: true,
        iosTaskHint: 'dictation',
      });
    }

    function releaseMicrophone(): void {
      if (subscriptions.length > 0) {
        recognizer.abort();
      }
    }

    Promise.resolve()
      .then(openMicrophone)
      .catch(() => endSession('unknown'));

    return {
      stop() {
        if (hasStarted && !isClosed) {
          recognizer.stop();
        } else {
          releaseMicrophone();
          endSession();
        }
      },
      abort() {
        releaseMicrophone();
        closeSession();
      },
    };
  },
};
