import { parseGs1Barcode } from '@/domain/barcodes/gs1';
import { cleanScanText } from '@/domain/barcodes/scan';

/** Returns the part of scanned `text` that every unit of the product has: no lot, serial number or expiry. */
export function extractProductCode(text: string): string {
  const code = cleanScanText(text);
  const barcode = parseGs1Barcode({ text });
  if (barcode?.kind === 'sscc') return barcode.contentGtin ?? code;
  if (barcode?.kind !== 'gtin') return code;
  const digits = code.replaceAll(' ', '');
  return /^\d{8,14}$/.test(digits) ? digits : barcode.value;
}
