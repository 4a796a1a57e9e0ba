import Speech from '@mhpdev/react-native-speech';
import { logError } from '../utils/logError';

// The countdown is spoken when the user cannot see the screen, so it overrides the silent switch.
const VOICE_OPTIONS = { language: 'en-GB', silentMode: 'ignore' };

/**
 * A phone may have no speech engine. Capture continues with haptics alone.
 *
 * @returns {import('./types').Speech}
 */
export function createSpeech() {
  return {
    speak(text) {
      Speech.speak(text, VOICE_OPTIONS).catch(error =>
        logError('Failed to start speech', error),
      );
    },
    stop() {
      Speech.stop().catch(error => logError('Failed to stop speech', error));
    },
  };
}
