import { attempt } from 'es-toolkit';

import { normalizeCode } from './normalize';

const PREFIX_LENGTH = 4;

/** `B`, two check digits and a colon. A SKU can be any text, so a fixed prefix could not identify a bin label. */
function computePrefix(encodedBinCode: string): string {
  const checksum = [...encodedBinCode].reduce(
    (sum, character) => (sum * 10 + character.charCodeAt(0)) % 97,
    0,
  );
  return `B${String(checksum).padStart(2, '0')}:`;
}

/**
 * Returns the text that the label of `binCode` encodes. `%` and non-ASCII characters are percent-encoded,
 * because Code 128 and keyboard-mode scanners carry ASCII only.
 */
export function formatBinBarcode(binCode: string): string {
  // `encodeURIComponent` throws for a lone surrogate.
  const wellFormedCode = binCode.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
  const encodedBinCode = wellFormedCode.toUpperCase().replace(/[^ -$&-~]+/g, encodeURIComponent);
  return computePrefix(encodedBinCode) + encodedBinCode;
}

/** Returns the upper-case bin code in scanned `text`, or null when `text` is not a bin label. */
export function parseBinBarcode(text: string): string | null {
  const code = normalizeCode(text);
  const encodedBinCode = code.slice(PREFIX_LENGTH);
  if (code[PREFIX_LENGTH - 1] !== ':' || !code.startsWith(computePrefix(encodedBinCode))) return null;
  const binCode = attempt(() => decodeURIComponent(encodedBinCode))[1] ?? encodedBinCode;
  return normalizeCode(binCode) || null;
}
