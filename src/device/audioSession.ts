/** The phone has one audio session, which speech and calls share. */
import { setAudioModeAsync } from 'expo-audio';

let openMicrophoneCount = 0;

/** Marks a call's microphone as open. Returns the function that marks it closed. */
export function registerOpenMicrophone(): () => void {
  openMicrophoneCount += 1;
  return () => {
    openMicrophoneCount -= 1;
  };
}

/**
 * Routes audio to the loudspeaker, whatever the iPhone's silent switch says.
 * It leaves the record mode that dictation sets, but keeps a call's microphone open.
 */
export function routeAudioToLoudspeaker(): Promise<void> {
  const isInCall = openMicrophoneCount > 0;
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: isInCall,
    shouldRouteThroughEarpiece: false,
    // On iOS only a category without options resets the session's mode. Dictation leaves it at
    // `measurement`, which plays quietly; a call must keep WebRTC's `voiceChat`.
    interruptionMode: isInCall ? 'duckOthers' : 'doNotMix',
  });
}
