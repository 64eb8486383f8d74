import { MIN_SCAN_LENGTH, SCAN_TIMEOUT_MS } from './keystrokeDecoder';

/** No quantity has eight digits or a letter, so fast typing is never taken for a scan. */
export const QUANTITY_TEXT_PATTERN = /^[\d.,-]{0,7}$/;

export interface QuantityScanDecoder {
  recordChange: (fieldText: string, timeMs: number) => void;
  /** Returns the scan that ended at `timeMs`, with the field's text from before it. Null for typing. */
  decodeScan: (timeMs: number) => { scannedText: string; initialText: string } | null;
}

/**
 * Detects a hardware scan in the text changes of a phone's quantity field, which reports no key events.
 * Create it when the field gains the focus: `selectedText` is then replaced by the first key.
 */
export function createQuantityScanDecoder(selectedText: string): QuantityScanDecoder {
  let run = { initialText: selectedText, prefix: '' };
  let lastChange: { text: string; timeMs: number } | null = null;

  return {
    recordChange(text, timeMs) {
      if (lastChange && timeMs - lastChange.timeMs > SCAN_TIMEOUT_MS) {
        run = { initialText: lastChange.text, prefix: lastChange.text };
      }
      lastChange = { text, timeMs };
    },
    decodeScan(timeMs) {
      if (!lastChange || timeMs - lastChange.timeMs > SCAN_TIMEOUT_MS) return null;
      const { text } = lastChange;
      const scannedText = text.startsWith(run.prefix) ? text.slice(run.prefix.length) : text;
      const isScan = scannedText.length >= MIN_SCAN_LENGTH && !QUANTITY_TEXT_PATTERN.test(scannedText);
      return isScan ? { scannedText, initialText: run.initialText } : null;
    },
  };
}
