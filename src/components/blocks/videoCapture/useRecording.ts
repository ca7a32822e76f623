import { type RefObject, useEffect, useEffectEvent, useState } from 'react';

import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

import type {
  LocalFile,
  RecordingCameraHandle,
} from '@/src/device/media/types';

const COUNTDOWN_SECONDS = 3;

export interface Recording {
  phase: 'idle' | 'countdown' | 'recording';
  /** Of the countdown, then of the recording. */
  remainingSeconds: number;
  hasFailed: boolean;
  startCountdown: () => void;
  stop: () => void;
}

function vibrate(): void {
  // A phone without a vibration motor rejects; the frame's colour shows the change too.
  impactAsync(ImpactFeedbackStyle.Heavy).catch(() => {});
}

/** Counts down, then records until `maxSeconds`: a signer has no free hand for a button. */
export function useRecording(
  camera: RefObject<RecordingCameraHandle | null>,
  maxSeconds: number,
  onCaptured: (file: LocalFile) => void,
): Recording {
  // Negative during the countdown.
  const [elapsedSeconds, setElapsedSeconds] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);
  const isActive = elapsedSeconds !== undefined;
  const isRecording = isActive && elapsedSeconds >= 0;

  const recordClip = useEffectEvent(async () => {
    vibrate();
    const file = await camera.current
      ?.startRecording(maxSeconds)
      .catch(() => undefined);
    vibrate();
    setElapsedSeconds(undefined);
    setHasFailed(!file);
    if (file) {
      onCaptured(file);
    }
  });

  useEffect(() => {
    if (!isActive) {
      return;
    }
    let seconds = -COUNTDOWN_SECONDS;
    const timer = setInterval(() => {
      seconds += 1;
      setElapsedSeconds(seconds);
      if (seconds === 0) {
        void recordClip();
      }
    }, 1000);
    return () => clearInterval(timer);
  }, [isActive]);

  const activePhase = isRecording ? 'recording' : 'countdown';
  return {
    phase: isActive ? activePhase : 'idle',
    remainingSeconds: Math.max(
      0,
      (isRecording ? maxSeconds : 0) - (elapsedSeconds ?? 0),
    ),
    hasFailed,
    startCountdown: () => setElapsedSeconds(-COUNTDOWN_SECONDS),
    stop: () =>
      isRecording
        ? camera.current?.stopRecording()
        : setElapsedSeconds(undefined),
  };
}
