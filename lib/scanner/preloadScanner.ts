import { loadTonePlayers } from './scanFeedback';

export function preloadScanner(): void {
  loadTonePlayers();
}
