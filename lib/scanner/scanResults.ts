import { getOwnCodeType } from '@/domain/barcodes/ownCodes';
import type { Scan } from '@/domain/barcodes/scan';
import { formatNumber, formatPartOfWhole } from '@/lib/format';

import type { ScanResult } from './types';

export const UNKNOWN_CODE_RESULT: ScanResult = { outcome: 'mismatch', message: 'No product has this code' };

/** A box mark, label or document number is never offered as a product's barcode. */
export function createUnknownCodeResult({ text }: Scan, onAddCode: () => void): ScanResult {
  if (getOwnCodeType(text)) return UNKNOWN_CODE_RESULT;
  return { ...UNKNOWN_CODE_RESULT, action: { label: 'Add this code', onPress: onAddCode } };
}

/** For a line whose typed quantity is invalid, or would exceed `MAX_QTY`. */
export function createInvalidQtyResult(productName: string): ScanResult {
  return { outcome: 'mismatch', message: `Not counted. Check the quantity of ${productName}.` };
}

function formatProgress(qty: number, expectedQty: number | undefined): string {
  if (expectedQty === undefined) return `${formatNumber(qty)} so far`;
  if (qty > expectedQty) return `${formatNumber(qty - expectedQty)} more than ordered`;
  return formatPartOfWhole(qty, expectedQty);
}

/** `lineQty` includes `addedQty`. */
export function createAddedResult(
  productName: string,
  addedQty: number,
  lineQty: number,
  expectedQty?: number,
): ScanResult {
  return {
    outcome: 'match',
    title: `+${formatNumber(addedQty)} · ${formatProgress(lineQty, expectedQty)}`,
    message: productName,
  };
}
