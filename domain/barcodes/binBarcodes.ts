import { attempt } from 'es-toolkit';

import { normalizeCode } from './normalize';

/** Reserved: no SKU or product barcode may start with it. */
const BIN_BARCODE_PREFIX = 'BIN:';

/**
 * Returns the text that the label of `binCode` encodes. `%` and non-ASCII characters are percent-encoded,
 * because Code 128 and keyboard-mode scanners carry ASCII only.
 */
export function formatBinBarcode(binCode: string): string {
  // `encodeURIComponent` throws for a lone surrogate.
  const wellFormedCode = binCode.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
  return BIN_BARCODE_PREFIX + wellFormedCode.toUpperCase().replace(/[^ -$&-~]+/g, encodeURIComponent);
}

/** Returns the upper-case bin code in scanned `text`, or null when `text` is not a bin label. */
export function parseBinBarcode(text: string): string | null {
  const code = normalizeCode(text);
  if (!code.startsWith(BIN_BARCODE_PREFIX)) return null;
  const encodedBinCode = code.slice(BIN_BARCODE_PREFIX.length);
  const binCode = attempt(() => decodeURIComponent(encodedBinCode))[1] ?? encodedBinCode;
  return normalizeCode(binCode) || null;
}
