import { Platform } from 'react-native';

import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { registerOpenMicrophone } from '../audioSession';
import { speechAdapter } from './phone';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  maxSpeechInputLength: 20,
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: async () => [{ language: 'ar-001' }],
}));

function createUtterance(text = 'شكراً') {
  return {
    text,
    languageTag: 'ar-AE',
    onStart: jest.fn(),
    onDone: jest.fn(),
    onStopped: jest.fn(),
    onError: jest.fn(),
  };
}

const flushPromises = () => new Promise(setImmediate);

test('playback mode is set before the engine speaks', async () => {
  speechAdapter.speak(createUtterance());

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      playsInSilentMode: true,
      allowsRecording: false,
    }),
  );
  expect(Speech.speak).not.toHaveBeenCalled();
});

test("speech outside a call resets dictation's session mode", () => {
  speechAdapter.speak(createUtterance());

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ interruptionMode: 'doNotMix' }),
  );
});

test('Android gets the language without its region', async () => {
  speechAdapter.speak(createUtterance());
  await flushPromises();

  expect(Speech.speak).toHaveBeenLastCalledWith(
    'شكراً',
    expect.objectContaining({
      language: Platform.OS === 'android' ? 'ar' : 'ar-AE',
    }),
  );
});

test("speaking during a call keeps the call's microphone open", async () => {
  const closeMicrophone = registerOpenMicrophone();

  speechAdapter.speak(createUtterance());
  await flushPromises();
  closeMicrophone();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsRecording: true }),
  );
});

test('an utterance stopped before it starts is never spoken', async () => {
  speechAdapter.speak(createUtterance());
  speechAdapter.stop();
  await flushPromises();

  expect(Speech.speak).not.toHaveBeenCalled();
});

test("text over the engine's limit fails", async () => {
  const utterance = createUtterance('a'.repeat(21));

  speechAdapter.speak(utterance);
  await flushPromises();

  expect(utterance.onError).toHaveBeenCalled();
});

test('voices are listed by language tag', async () => {
  expect(await speechAdapter.listLanguageTags()).toEqual(['ar-001']);
});
