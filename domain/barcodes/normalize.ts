import { parseCarrierLabel } from './carrierLabels';
import { parseGs1Barcode } from './gs1';
import { cleanScanText } from './scan';

/** Returns the form in which a scan is compared with SKUs, box marks and document numbers. */
export function normalizeCode(text: string): string {
  return cleanScanText(text).toUpperCase();
}

/** Returns the lookup key of a product barcode: 14 digits for a GTIN in any form, else `normalizeCode`. */
export function normalizeProductCode(text: string, symbology?: string): string {
  const barcode = parseGs1Barcode({ text, symbology });
  return barcode?.kind === 'gtin' ? barcode.value : normalizeCode(text);
}

/** Returns `normalizeCode` without the spaces, brackets and control characters that group label data. */
export function compactLabelText(text: string): string {
  return cleanScanText(text.toUpperCase().replace(/[^!-\uffff]|[\s()]/g, ''));
}

/** Returns the tracking number inside a carrier label's barcode, else the compacted text. Idempotent. */
export function normalizeTrackingNo(text: string): string {
  const labelText = compactLabelText(text);
  return parseCarrierLabel(labelText)?.trackingNo ?? labelText;
}
