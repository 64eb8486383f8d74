import { type ReactNode, useLayoutEffect } from 'react';

import { TEXT_FIELD_SELECTOR } from '@/lib/keyboard/elements';
import { dispatchHardwareScan, hardwareScanListeners } from '@/lib/scanner/hardwareScans';
import { createKeystrokeDecoder, SCAN_TIMEOUT_MS } from '@/lib/scanner/keystrokeDecoder';
import { QUANTITY_TEXT_PATTERN } from '@/lib/scanner/quantityScanDecoder';

/** Shared, so that a scan in progress survives a change of screen. */
const decodeKeystroke = createKeystrokeDecoder();

let keystrokeRun = { initialText: '', lastTimeMs: -Infinity };

/** Lets keys reach the field. If they turn out to be a scan, restores its text and dispatches the scan. */
function handleQuantityKeyDown(event: KeyboardEvent, field: HTMLInputElement): void {
  const isNewRun = event.timeStamp - keystrokeRun.lastTimeMs > SCAN_TIMEOUT_MS;
  const { scannedText } = decodeKeystroke(event);
  keystrokeRun = {
    initialText: isNewRun ? field.value : keystrokeRun.initialText,
    // A scan ends its run, so that the next one restores the text that the field has by then.
    lastTimeMs: scannedText ? -Infinity : event.timeStamp,
  };
  if (!scannedText || QUANTITY_TEXT_PATTERN.test(scannedText) || !hardwareScanListeners.getTopValue()) return;
  event.preventDefault();
  event.stopPropagation();
  field.setRangeText(keystrokeRun.initialText, 0, field.value.length);
  field.dispatchEvent(new Event('input', { bubbles: true }));
  field.blur();
  dispatchHardwareScan(scannedText);
}

function handleKeyDown(event: KeyboardEvent): void {
  if (event.target instanceof HTMLInputElement && event.target.dataset.quantityInput) {
    return handleQuantityKeyDown(event, event.target);
  }
  if (event.target instanceof Element && event.target.matches(TEXT_FIELD_SELECTOR)) return;
  const { isConsumed, scannedText } = decodeKeystroke(event);
  if (!isConsumed) return;
  event.preventDefault();
  event.stopPropagation();
  if (scannedText) dispatchHardwareScan(scannedText);
}

export function KeystrokeCapture(): ReactNode {
  useLayoutEffect(() => {
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
  return null;
}
