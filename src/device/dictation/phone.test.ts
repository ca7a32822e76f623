import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

import { dictationAdapter } from './phone';

const mockListeners = new Map();

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    isRecognitionAvailable: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    addListener: (name, listener) => {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
  },
}));

const listener = { onStart: jest.fn(), onText: jest.fn(), onEnd: jest.fn() };

function flushPromises() {
  return new Promise(setImmediate);
}

function emitEvent(name, payload = null) {
  mockListeners.get(name)?.(payload);
}

function emitResult(transcript, isFinal) {
  emitEvent('result', { results: [{ transcript }], isFinal });
}

async function startSession() {
  const session = dictationAdapter.startDictation('ar', listener);
  await flushPromises();
  emitEvent('start');
  return session;
}

beforeEach(() => {
  mockListeners.clear();
  recognizer.isRecognitionAvailable.mockReturnValue(true);
  recognizer.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('recognition starts in Arabic with interim results', async () => {
  await startSession();

  expect(recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'ar-SA', interimResults: true }),
  );
});

test('an interim result is revised and a final one is extended', async () => {
  await startSession();

  emitResult('أي', false);
  emitResult('أين', true);
  emitResult(' الألم', false);

  expect(listener.onText.mock.calls).toEqual([['أي'], ['أين'], ['أين الألم']]);
});

test('a denied permission never opens the microphone', async () => {
  recognizer.requestPermissionsAsync.mockResolvedValue({ granted: false });

  await startSession();

  expect(recognizer.start).not.toHaveBeenCalled();
  expect(listener.onEnd).toHaveBeenCalledWith('permissionDenied');
});

test('a phone without a recognizer reports unavailable', async () => {
  recognizer.isRecognitionAvailable.mockReturnValue(false);

  await startSession();

  expect(listener.onEnd).toHaveBeenCalledWith('unavailable');
});

test.each([
  ['network', 'network'],
  ['no-speech', 'noSpeech'],
  ['language-not-supported', 'unavailable'],
  ['audio-capture', 'unknown'],
])('the error %s ends the session once as %s', async (error, expected) => {
  await startSession();

  emitEvent('error', { error });
  emitEvent('end');

  expect(listener.onEnd.mock.calls).toEqual([[expected]]);
});

test('stop delivers the final text before the end', async () => {
  const session = await startSession();

  session.stop();
  emitResult('نعم', true);
  emitEvent('end');

  expect(recognizer.stop).toHaveBeenCalled();
  expect(listener.onText).toHaveBeenCalledWith('نعم');
  expect(listener.onEnd).toHaveBeenCalledWith(undefined);
});

test('abort releases the microphone and every listener', async () => {
  (await startSession()).abort();

  expect(recognizer.abort).toHaveBeenCalled();
  expect(mockListeners.size).toBe(0);
});

test('an abort during the permission prompt never opens the microphone', async () => {
  dictationAdapter.startDictation('ar', listener).abort();
  await flushPromises();

  expect(recognizer.start).not.toHaveBeenCalled();
  expect(listener.onEnd).not.toHaveBeenCalled();
});

test("the previous session's late end event is ignored", async () => {
  dictationAdapter.startDictation('ar', listener);
  await flushPromises();

  emitEvent('end');

  expect(listener.onEnd).not.toHaveBeenCalled();
});
