import { once } from 'es-toolkit';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import matchTone from '@/assets/tones/match.wav';
import mismatchTone from '@/assets/tones/mismatch.wav';
import { logError } from '@/lib/logError';
import { useSettingsStore } from '@/store/settings';

import type { ScanOutcome } from './types';

/** The players are never released, so that a tone finishes when its scan closes the screen. */
export const loadTonePlayers = once(() => {
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(logError);
  // Otherwise iOS deactivates its audio session after each tone, and the next one waits for the activation.
  const options = { keepAudioSessionActive: true };
  return { match: createAudioPlayer(matchTone, options), mismatch: createAudioPlayer(mismatchTone, options) };
});

async function playTone(outcome: 'match' | 'mismatch'): Promise<void> {
  const player = loadTonePlayers()[outcome];
  await player.seekTo(0);
  player.play();
}

/** Plays the outcome's haptic and, if the scan sound is on, its tone. A duplicate has neither. */
export function playScanFeedback(outcome: ScanOutcome): void {
  if (outcome === 'duplicate') return;
  if (useSettingsStore.getState().isScanSoundEnabled) playTone(outcome).catch(logError);
  const haptic =
    outcome === 'match'
      ? impactAsync(ImpactFeedbackStyle.Medium)
      : notificationAsync(NotificationFeedbackType.Error);
  haptic.catch(logError);
}
