import type {
  DictationAdapter,
  DictationFailure,
  DictationListener,
  DictationSession,
} from '@/src/device/dictation/types';

/** Opens no microphone. A test supplies the recognized text through `emitText`. */
export class FakeDictation implements DictationAdapter {
  /** Makes each session fail as it starts. */
  failure: DictationFailure | null = null;
  language: string | null = null;
  private listener: DictationListener | null = null;

  get isListening(): boolean {
    return this.listener !== null;
  }

  startDictation(
    language: string,
    listener: DictationListener,
  ): DictationSession {
    this.language = language;
    this.listener = listener;
    void Promise.resolve().then(() =>
      this.failure ? this.endSession(this.failure) : this.listener?.onStart(),
    );
    return {
      stop: () => this.endSession(),
      abort: () => void (this.listener = null),
    };
  }

  emitText(text: string): void {
    this.listener?.onText(text);
  }

  endSession(failure?: DictationFailure): void {
    const { listener } = this;
    this.listener = null;
    listener?.onEnd(failure);
  }
}
