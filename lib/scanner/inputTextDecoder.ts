import { MIN_SCAN_LENGTH } from './keystrokeDecoder';

interface InputTextDecoder {
  /** Takes the input's whole text, and returns the scans that it completes. */
  decodeText: (inputText: string) => string[];
  /** Returns the unterminated text as a scan. On Android, a Tab suffix moves the focus and adds no text. */
  flushText: () => string[];
  hasPendingText: () => boolean;
}

/**
 * Assembles scans from the text of the hidden input that receives a scanner's keys on a phone.
 * Clearing that input is asynchronous and is skipped while keys arrive, so decoded text can reappear.
 */
export function createInputTextDecoder(): InputTextDecoder {
  let previousText = '';
  let pendingText = '';

  function appendText(addedText: string): string[] {
    const segments = (pendingText + addedText).split(/[\r\n\t]/);
    pendingText = segments.pop() ?? '';
    return segments.filter((segment) => segment.length >= MIN_SCAN_LENGTH);
  }

  function decodeText(inputText: string): string[] {
    const isAppended = inputText.length > previousText.length && inputText.startsWith(previousText);
    const addedText = isAppended ? inputText.slice(previousText.length) : inputText;
    if (!isAppended) pendingText = '';
    previousText = inputText;
    return appendText(addedText);
  }

  return { decodeText, flushText: () => appendText('\t'), hasPendingText: () => pendingText !== '' };
}
