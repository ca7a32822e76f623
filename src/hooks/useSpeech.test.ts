import { act, renderHook } from '@testing-library/react-native';

import { createFakeSpeech } from '@/dev/fakes/jest/speech';
import { setDeviceAdapters } from '@/src/device/adapters';
import { SPEECH_START_TIMEOUT_MS } from '@/src/store/speechStore';

import { useIsAppSpeaking, useSpeech } from './useSpeech';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: {},
  notificationAsync: async () => {},
}));

let engine;

const advanceTime = (durationMs = 0) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderSpeech() {
  const hook = renderHook(() => ({
    ...useSpeech(),
    isAppSpeaking: useIsAppSpeaking(),
  }));
  await advanceTime();
  return hook;
}

beforeEach(() => {
  jest.useFakeTimers();
  engine = createFakeSpeech();
  setDeviceAdapters({ speech: engine });
});

test('a tap reaches the engine in the same tick', async () => {
  const { result } = await renderSpeech();

  act(() => result.current.speak('ماء', { spokenText: 'مَاء' }));

  expect(engine.utterances).toMatchObject([
    { text: 'مَاء', languageTag: 'ar-001' },
  ]);
  expect(result.current).toMatchObject({
    status: 'speaking',
    text: 'ماء',
    isAppSpeaking: true,
  });
});

test('English text gets an English voice', async () => {
  const { result } = await renderSpeech();

  act(() => result.current.speak('Water'));

  expect(engine.utterances[0].languageTag).toBe('en-US');
});

test.each([
  ['onDone', 'finished'],
  ['onError', 'failed'],
  ['onStopped', 'failed'],
])("the engine's %s gives the status %s", async (listenerName, status) => {
  const { result } = await renderSpeech();
  act(() => result.current.speak('ماء'));

  act(() => engine.utterances[0][listenerName]());

  expect(result.current).toMatchObject({ status, isAppSpeaking: false });
});

test('a voice list that is empty at first is read again', async () => {
  engine.listLanguageTags.mockResolvedValueOnce([]).mockResolvedValueOnce([]);
  const { result } = await renderSpeech();

  act(() => result.current.speak('ماء'));
  await advanceTime(1000);

  expect(engine.utterances).toHaveLength(1);
});

test('without an Arabic voice nothing is spoken and the status says why', async () => {
  engine.listLanguageTags.mockResolvedValue(['en-US']);
  const { result } = await renderSpeech();

  act(() => result.current.speak('ماء'));
  await advanceTime();

  expect(result.current.status).toBe('noVoice');
  expect(engine.speak).not.toHaveBeenCalled();
});

test('an utterance that never starts fails', async () => {
  engine.speak.mockImplementation(() => {});
  const { result } = await renderSpeech();

  act(() => result.current.speak('ماء'));
  await advanceTime(SPEECH_START_TIMEOUT_MS);

  expect(result.current.status).toBe('failed');
});

test('the end of a replaced utterance leaves the new one speaking', async () => {
  const { result } = await renderSpeech();
  act(() => result.current.speak('نعم'));
  act(() => result.current.speak('لا'));

  act(() => engine.utterances[0].onStopped());

  expect(result.current).toMatchObject({ status: 'speaking', text: 'لا' });
});

test('a queued text is spoken after the current one', async () => {
  const { result } = await renderSpeech();
  act(() => result.current.speak('نعم'));
  act(() => result.current.speak('لا', { shouldQueue: true }));
  expect(engine.utterances).toHaveLength(1);

  act(() => engine.utterances[0].onDone());

  expect(engine.utterances[1].text).toBe('لا');
});

test('unmounting stops the speech', async () => {
  const { result, unmount } = await renderSpeech();
  act(() => result.current.speak('ماء'));

  unmount();

  expect(engine.stop).toHaveBeenCalled();
});
