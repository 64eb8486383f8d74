import { cleanScanText } from '@/domain/barcodes/scan';
import { sumQty } from '@/domain/common/quantities';
import { formatCount, joinDetails } from '@/lib/format';
import { isCodeLine, isProductLine, type ScanList, type ScanListLine } from '@/lib/inventory/scanList';

export function getLineName(line: ScanListLine): string {
  return isProductLine(line) ? line.product.name : cleanScanText(line.scan.text);
}

export function formatListSize({ lines }: ScanList): string {
  const productLines = lines.filter(isProductLine);
  const codeCount = lines.length - productLines.length;
  return joinDetails([
    productLines.length > 0 && formatCount(productLines.length, 'product'),
    productLines.length > 0 && formatCount(sumQty(productLines), 'unit'),
    codeCount > 0 && formatCount(codeCount, 'code'),
  ]);
}

/** Says which line must be corrected before the list can be submitted. */
export function getLineProblem({ lines }: ScanList): string | null {
  const invalidLine = lines.find((line) => line.hasInvalidQty);
  if (invalidLine) return `Check the quantity of ${getLineName(invalidLine)}`;
  const unknownLine = lines.filter(isCodeLine).find((line) => line.isUnknown);
  return unknownLine ? `Add or remove the code ${getLineName(unknownLine)}` : null;
}
