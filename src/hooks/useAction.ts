import { useRef, useState } from 'react';

import { captureException } from '@sentry/react-native';

import { ApiError } from '@/src/api/errors';

export interface Action<Arguments extends unknown[]> {
  /** Never rejects, and is ignored while an earlier run is pending. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isPending: boolean;
  error: unknown;
  clearError: () => void;
}

/** Tracks the pending and error states of a user's asynchronous action. */
export function useAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
): Action<Arguments> {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>();

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    setError(undefined);
    try {
      await action(...actionArguments);
    } catch (caughtError) {
      if (!(caughtError instanceof ApiError)) {
        captureException(caughtError);
      }
      setError(caughtError);
    }
    isRunning.current = false;
    setIsPending(false);
  }

  return { run, isPending, error, clearError: () => setError(undefined) };
}
