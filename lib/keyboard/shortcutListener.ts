import { debounce } from 'es-toolkit';

import {
  createKeystrokeDecoder,
  MAX_MEDIAN_INTERVAL_MS,
  SCAN_TIMEOUT_MS,
} from '@/lib/scanner/keystrokeDecoder';

const MODIFIER_KEYS = new Set(['Shift', 'Control', 'Alt', 'AltGraph', 'Meta', 'CapsLock', 'NumLock']);
/** Only movement repeats: a held Mod+Enter would take orders through one step after another. */
const REPEATABLE_CHORD_PATTERN = /Arrow|Tab|^[JK]$/;
const SEQUENCE_PREFIX = 'G';
const SEQUENCE_TIMEOUT_MS = 1_500;
const CHARACTER_DELAY_MS = MAX_MEDIAN_INTERVAL_MS + 10;
const LETTER_PATTERN = /^[A-Z]$/;
const INVERSE_BINDINGS: Record<string, string> = { J: 'K', K: 'J', X: 'X' };

export type ShortcutAction = () => void;

/** Shift and AltGr, which Windows reports as Ctrl plus Alt, are part of the character that they produce. */
function formatChord({ key, ctrlKey, metaKey, altKey, shiftKey }: KeyboardEvent): string {
  const isCharacter = key.length === 1;
  if (isCharacter && ctrlKey && altKey) return key;
  return [
    (ctrlKey || metaKey) && 'Mod',
    altKey && 'Alt',
    shiftKey && !isCharacter && 'Shift',
    isCharacter ? key.toUpperCase() : key,
  ]
    .filter(Boolean)
    .join('+');
}

/**
 * Returns a `keydown` listener that runs the action which `findAction` returns for a binding. A scanner's
 * first character is indistinguishable from a person's, so a character's action is delayed, and is
 * cancelled when another key follows at a scanner's speed. A scanner can also pause after a code's first
 * letter: an action that has an inverse is then undone, and any other waits until the longest pause is over.
 */
export function createShortcutListener(
  findAction: (binding: string) => ShortcutAction | undefined,
): (event: KeyboardEvent) => void {
  const decodeKeystroke = createKeystrokeDecoder();
  const scheduleIrreversibleAction = debounce(
    (action: ShortcutAction) => action(),
    SCAN_TIMEOUT_MS + CHARACTER_DELAY_MS,
  );
  const scheduleAction = debounce((action: ShortcutAction, binding: string) => {
    scheduleIrreversibleAction.flush();
    action();
    undoBinding = INVERSE_BINDINGS[binding];
  }, CHARACTER_DELAY_MS);
  let undoBinding: string | undefined;
  let characterTimeMs = -Infinity;
  let prefixTimeMs = -Infinity;

  function undoScannedAction(event: KeyboardEvent): void {
    const { scannedText } = decodeKeystroke(event);
    if (scannedText && undoBinding) findAction(undoBinding)?.();
    if (scannedText || event.timeStamp - characterTimeMs > SCAN_TIMEOUT_MS) undoBinding = undefined;
  }

  return (event) => {
    // Autofill dispatches `keydown` events that have no `key`.
    if (!event.key || event.isComposing || MODIFIER_KEYS.has(event.key)) return;
    undoScannedAction(event);
    const isNewCharacter = event.key.length === 1 && !event.repeat;
    const isFromScanner = event.timeStamp - characterTimeMs <= MAX_MEDIAN_INTERVAL_MS;
    const isAfterPrefix = event.timeStamp - prefixTimeMs <= SEQUENCE_TIMEOUT_MS;
    if (isNewCharacter || isFromScanner) characterTimeMs = event.timeStamp;
    prefixTimeMs = -Infinity;
    if (isFromScanner) {
      scheduleIrreversibleAction.cancel();
      return scheduleAction.cancel();
    }

    scheduleAction.flush();
    if (!isNewCharacter) scheduleIrreversibleAction.flush();
    const chord = formatChord(event);
    if (chord === SEQUENCE_PREFIX) prefixTimeMs = event.timeStamp;
    const binding = isAfterPrefix && chord.length === 1 ? `${SEQUENCE_PREFIX} ${chord}` : chord;
    const action = findAction(binding);
    if (!action) return;
    event.preventDefault();
    // A focused button would take Mod+Enter as a press of its own.
    event.stopPropagation();
    const isIrreversibleLetter = LETTER_PATTERN.test(binding) && !INVERSE_BINDINGS[binding];
    if (isNewCharacter && isIrreversibleLetter) scheduleIrreversibleAction(action);
    else if (isNewCharacter) scheduleAction(action, binding);
    else if (!event.repeat || REPEATABLE_CHORD_PATTERN.test(chord)) action();
  };
}
