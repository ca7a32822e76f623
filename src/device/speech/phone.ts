import { Platform } from 'react-native';

import * as Speech from 'expo-speech';

import { routeAudioToLoudspeaker } from '../audioSession';
import type { SpeechAdapter, Utterance } from './types';

let currentUtterance: Utterance | undefined;

async function startUtterance(utterance: Utterance): Promise<void> {
  const { text, languageTag, ...listeners } = utterance;
  // Speech can be audible even when the audio mode is refused.
  await Promise.allSettled([Speech.stop(), routeAudioToLoudspeaker()]);
  if (utterance !== currentUtterance) {
    listeners.onStopped();
  } else if (text.length > Speech.maxSpeechInputLength) {
    listeners.onError();
  } else {
    // Android discards a tag that has a region, and then uses the phone's language.
    const language =
      Platform.OS === 'android' ? languageTag.split('-')[0] : languageTag;
    Speech.speak(text, { language, ...listeners });
  }
}

export const speechAdapter: SpeechAdapter = {
  async listLanguageTags() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.map((voice) => voice.language);
  },
  speak(utterance) {
    currentUtterance = utterance;
    startUtterance(utterance).catch(utterance.onError);
  },
  stop() {
    currentUtterance = undefined;
    void Speech.stop();
  },
};
