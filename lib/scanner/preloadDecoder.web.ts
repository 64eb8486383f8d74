import { logError } from '@/lib/logError';

import { loadFrameDecoder } from './frameDecoder';

/** Downloads the decoder, so that a scanner which is first opened offline works. */
export function preloadDecoder(): void {
  loadFrameDecoder().catch(logError);
}
