import { type ReactNode, useLayoutEffect } from 'react';

import { dispatchHardwareScan } from '@/lib/scanner/hardwareScans';
import { createKeystrokeDecoder } from '@/lib/scanner/keystrokeDecoder';

const TEXT_FIELD_SELECTOR = 'input:read-write, textarea, select, [contenteditable]';

/** Shared, so that a scan in progress survives a change of screen. */
const decodeKeystroke = createKeystrokeDecoder();

function handleKeyDown(event: KeyboardEvent): void {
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
