export interface Utterance {
  text: string;
  /** One of the tags that `listLanguageTags` returned. */
  languageTag: string;
  onStart: () => void;
  onDone: () => void;
  /** The utterance ended early, through `stop` or an interruption by the system. */
  onStopped: () => void;
  onError: () => void;
}

export interface SpeechAdapter {
  /** The BCP 47 tag of each installed voice. It can be empty while the engine starts. */
  listLanguageTags: () => Promise<string[]>;
  /** Replaces the current utterance. */
  speak: (utterance: Utterance) => void;
  stop: () => void;
}
