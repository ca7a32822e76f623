import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useStore } from 'zustand';

import type {
  Framing,
  TranslationMode,
  TranslationSegment,
} from '@/src/api/translation';

import { SignCamera, type SignCameraState } from './signCapture/SignCamera';
import { TranslationSession } from './signCapture/TranslationSession';
import { useIsOnline } from './useIsOnline';
import { useIsScreenActive } from './useIsScreenActive';

const KEEP_AWAKE_TAG = 'signCapture';

export interface SignCaptureOptions {
  /** May change while running. */
  mode?: TranslationMode;
  /** Keeps the camera open while stopped. Otherwise it is open only from `start` to `stop`. */
  hasIdlePreview?: boolean;
  /** Can be called shortly after `stop`, with the sign that was still open. */
  onSegment: (segment: TranslationSegment) => void;
}

export type SignCaptureStatus =
  'idle' | 'connecting' | 'reconnecting' | Framing;

export interface SignCaptureControls extends SignCameraState {
  camera: SignCamera;
  mode: TranslationMode;
  status: SignCaptureStatus;
  isRunning: boolean;
  isOnline: boolean;
  canStart: boolean;
  /** Why the last run ended by itself. */
  error: unknown;
  start: () => void;
  stop: () => void;
}

/** Recognises signing. Render the result with SignCapture. Leaving the screen stops it and releases the camera. */
export function useSignCapture({
  mode = 'words',
  hasIdlePreview = false,
  onSegment,
}: SignCaptureOptions): SignCaptureControls {
  const [camera] = useState(() => new SignCamera());
  const { source, facing } = useStore(camera.store);
  const [status, setStatus] = useState<SignCaptureStatus>('idle');
  const [error, setError] = useState<unknown>();
  const sessionRef = useRef<TranslationSession>(undefined);
  const isOnline = useIsOnline();
  const isScreenActive = useIsScreenActive();

  const isStarted = status !== 'idle';
  const isBlocked = source.kind === 'denied' || source.kind === 'unavailable';
  const shouldOpenCamera = isScreenActive && (hasIdlePreview || isStarted);
  const hasCamera = source.kind === 'track' || source.kind === 'stills';
  const shouldStream = isScreenActive && isStarted && hasCamera;

  const handleSegment = useEffectEvent(onSegment);
  const getMode = useEffectEvent(() => mode);

  useEffect(() => {
    if (!shouldStream) {
      return;
    }
    // A report that races Stop must not start the run again.
    const updateStatus = (newStatus: SignCaptureStatus) =>
      setStatus((current) => (current === 'idle' ? current : newStatus));
    const session = new TranslationSession(getMode(), {
      onSegment: (segment) => handleSegment(segment),
      onFraming: updateStatus,
      onReconnecting: () => updateStatus('reconnecting'),
      onTrackFailed: camera.switchToStills,
      onError(sessionError) {
        setError(sessionError);
        setStatus('idle');
      },
    });
    sessionRef.current = session;
    // Signing touches no screen. If the lock is refused, the display only dims as usual.
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => {});
    return () => {
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {});
      sessionRef.current = undefined;
      void session.stop();
      setStatus('idle');
    };
  }, [camera, shouldStream]);

  useEffect(() => {
    if (shouldOpenCamera) {
      void camera.open();
      return camera.close;
    }
  }, [camera, shouldOpenCamera]);

  useEffect(
    () => sessionRef.current?.setSource(source),
    [source, shouldStream],
  );

  useEffect(() => sessionRef.current?.setMode(mode), [mode]);

  useEffect(() => {
    if (!isOnline) {
      sessionRef.current?.handleConnectionLoss();
    }
  }, [isOnline]);

  useEffect(() => () => setError(undefined), [isScreenActive]);

  return {
    camera,
    source,
    facing,
    mode,
    status,
    error,
    isOnline,
    isRunning: isStarted && !isBlocked,
    canStart: isOnline && !isBlocked,
    start() {
      setError(undefined);
      setStatus((current) => (current === 'idle' ? 'connecting' : current));
    },
    stop: () => setStatus('idle'),
  };
}
