import { logError } from '@/lib/logError';

import { loadFrameDecoder } from './frameDecoder';
import { loadTonePlayers } from './scanFeedback';

/** Downloads the tones and the decoder, so that a scanner which is first opened offline works. */
export function preloadScanner(): void {
  loadTonePlayers();
  loadFrameDecoder().catch(logError);
}
