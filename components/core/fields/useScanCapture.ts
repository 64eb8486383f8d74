import { useRef } from 'react';
import type { TextInputProps } from 'react-native';

import { dispatchHardwareScan, hardwareScanListeners } from '@/lib/scanner/hardwareScans';
import { createQuantityScanDecoder, type QuantityScanDecoder } from '@/lib/scanner/quantityScanDecoder';

/**
 * Returns the props with which a focused quantity field passes a hardware scan on and restores its text.
 * The scanner's Enter or Tab suffix ends the editing.
 */
export function useScanCapture(text: string, restoreText: (text: string) => void): TextInputProps {
  const decoderRef = useRef<QuantityScanDecoder>(null);
  return {
    onChange({ nativeEvent }) {
      decoderRef.current ??= createQuantityScanDecoder(text);
      decoderRef.current.recordChange(nativeEvent.text, performance.now());
    },
    onEndEditing() {
      const scan = decoderRef.current?.decodeScan(performance.now());
      decoderRef.current = null;
      if (!scan || !hardwareScanListeners.getTopValue()) return;
      restoreText(scan.initialText);
      dispatchHardwareScan(scan.scannedText);
    },
  };
}
