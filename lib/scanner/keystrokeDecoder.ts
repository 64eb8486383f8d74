import { median } from 'es-toolkit';

import { GROUP_SEPARATOR } from '@/domain/barcodes/scan';

type Keystroke = Pick<KeyboardEvent, 'key' | 'timeStamp' | 'ctrlKey' | 'altKey' | 'metaKey' | 'repeat'>;

interface KeystrokeResult {
  /** The keystroke came from a scanner, and must not reach a button or a shortcut. */
  isConsumed: boolean;
  scannedText?: string;
}

export const MIN_SCAN_LENGTH = 2;

/** Scanners send a key every 5 to 50 ms; people are slower. */
export const MAX_MEDIAN_INTERVAL_MS = 70;
/** A wireless scanner can pause this long within a code. */
export const SCAN_TIMEOUT_MS = 500;
const MODIFIER_KEYS = new Set(['Shift', 'Control', 'Alt', 'AltGraph', 'CapsLock', 'NumLock']);
const TERMINATOR = '\n';

/** Scanners send an ASCII control character as Ctrl plus a key. STX and ETX carry no data. */
const CHARACTERS_BY_CONTROL_KEY: Record<string, string> = {
  b: '',
  c: '',
  i: TERMINATOR,
  j: TERMINATOR,
  m: TERMINATOR,
  ']': GROUP_SEPARATOR,
};

/** Returns '' for a key that a scan can contain but that adds no text, and null for any other non-character. */
function getCharacter({ key, ctrlKey, altKey, metaKey, repeat }: Keystroke): string | null {
  if (MODIFIER_KEYS.has(key)) return '';
  if (metaKey || repeat) return null;
  if (key === 'Enter' || key === 'Tab') return TERMINATOR;
  // Windows reports AltGr as Ctrl plus Alt.
  if (ctrlKey && !altKey) return CHARACTERS_BY_CONTROL_KEY[key.toLowerCase()] ?? null;
  return key.length === 1 ? key : null;
}

/** Returns a function that assembles scans from key events, and tells them from typing by their speed. */
export function createKeystrokeDecoder(): (keystroke: Keystroke) => KeystrokeResult {
  let text = '';
  let intervalsMs: number[] = [];
  let previousTimeMs = -Infinity;
  let isAfterScan = false;

  return (keystroke) => {
    const character = getCharacter(keystroke);
    if (character === '') return { isConsumed: false };

    const intervalMs = keystroke.timeStamp - previousTimeMs;
    const isLineFeedOfCrlf = isAfterScan && character === TERMINATOR && intervalMs <= SCAN_TIMEOUT_MS;
    previousTimeMs = keystroke.timeStamp;
    isAfterScan = false;
    if (character === null || intervalMs > SCAN_TIMEOUT_MS) text = '';
    intervalsMs = text === '' ? [] : [...intervalsMs, intervalMs];

    if (character === TERMINATOR) {
      const scannedText = text;
      text = '';
      isAfterScan = scannedText.length >= MIN_SCAN_LENGTH && median(intervalsMs) <= MAX_MEDIAN_INTERVAL_MS;
      return isAfterScan ? { isConsumed: true, scannedText } : { isConsumed: isLineFeedOfCrlf };
    }
    if (character === null || (text === '' && character === ' ')) return { isConsumed: false };

    const isConsumed =
      text !== '' && (intervalMs <= MAX_MEDIAN_INTERVAL_MS || median(intervalsMs) <= MAX_MEDIAN_INTERVAL_MS);
    text += character;
    return { isConsumed };
  };
}
