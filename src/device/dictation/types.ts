export type DictationFailure =
  'permissionDenied' | 'unavailable' | 'network' | 'noSpeech' | 'unknown';

export interface DictationListener {
  /** Called once the microphone is open. */
  onStart: () => void;
  /** Receives the whole text of the session so far, which later calls may revise. */
  onText: (text: string) => void;
  /** The last call of a session, unless it is aborted. */
  onEnd: (failure?: DictationFailure) => void;
}

export interface DictationSession {
  /** Closes the microphone and waits for the final text. */
  stop: () => void;
  /** Closes the microphone at once. The listener is not called again. */
  abort: () => void;
}

/** The phone's speech-to-text. */
export interface DictationAdapter {
  /** Asks for permission if needed, then listens. */
  startDictation: (
    language: 'ar' | 'en',
    listener: DictationListener,
  ) => DictationSession;
}
