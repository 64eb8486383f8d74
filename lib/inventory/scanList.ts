import { z } from 'zod';

import { normalizeCode } from '@/domain/barcodes/normalize';
import { createProductMatcher, type ProductMatch } from '@/domain/barcodes/productMatcher';
import type { Scan } from '@/domain/barcodes/scan';
import { adjustmentDirectionSchema, type StockCommand } from '@/domain/inventory/documentSchemas';
import { productReferenceSchema, scanSchema, type ProductReference } from '@/domain/inventory/schemas';

const MAX_UNDO_COUNT = 50;

const lineStateSchema = z.object({
  key: z.string(),
  qty: z.int(),
  /** The quantity field holds text that is not a valid quantity, so `qty` cannot be trusted. */
  hasInvalidQty: z.boolean(),
  /** The corrected time of the last scan or edit. */
  updatedAt: z.string(),
});

const productLineSchema = lineStateSchema.extend({ product: productReferenceSchema });
export type ProductLine = z.infer<typeof productLineSchema>;

/** A code whose product could not be looked up. Its `qty` counts scans, since its pack quantity is unknown. */
const codeLineSchema = lineStateSchema.extend({
  scan: scanSchema,
  /** The server has since answered that no product has the code. */
  isUnknown: z.boolean(),
});
type CodeLine = z.infer<typeof codeLineSchema>;

export type ScanListLine = ProductLine | CodeLine;
type LineSubject = Pick<ProductLine, 'key' | 'product'> | Pick<CodeLine, 'key' | 'scan' | 'isUnknown'>;

export const scanListSchema = z.object({
  /** The most recently scanned first. */
  lines: z.array(z.union([productLineSchema, codeLineSchema])),
  /** The additions that can be undone, oldest first. */
  additions: z.array(z.object({ key: z.string(), qty: z.int(), previousUpdatedAt: z.string().nullable() })),
  /** Of an adjustment. */
  direction: adjustmentDirectionSchema.optional(),
});
export type ScanList = z.infer<typeof scanListSchema>;

export const EMPTY_SCAN_LIST: ScanList = { lines: [], additions: [] };

export function isProductLine(line: ScanListLine): line is ProductLine {
  return 'product' in line;
}

export function isCodeLine(line: ScanListLine): line is CodeLine {
  return 'scan' in line;
}

export function createProductSubject(product: ProductReference): Pick<ProductLine, 'key' | 'product'> {
  return { key: product.id, product: productReferenceSchema.parse(product) };
}

export function createCodeSubject(scan: Scan): LineSubject {
  return { key: `code:${normalizeCode(scan.text)}`, scan, isUnknown: false };
}

export function findLine({ lines }: ScanList, key: string): ScanListLine | undefined {
  return lines.find((line) => line.key === key);
}

export function matchListedProduct({ lines }: ScanList, scan: Scan): ProductMatch<ProductReference> | null {
  return createProductMatcher(lines.filter(isProductLine).map((line) => line.product))(scan);
}

export function updateLine(
  list: ScanList,
  key: string,
  changes: Partial<Pick<CodeLine, 'qty' | 'hasInvalidQty' | 'updatedAt' | 'isUnknown'>>,
): ScanList {
  return { ...list, lines: list.lines.map((line) => (line.key === key ? { ...line, ...changes } : line)) };
}

function discardAdditions(list: ScanList, key: string): ScanList {
  return { ...list, additions: list.additions.filter((addition) => addition.key !== key) };
}

/** Adds `qty` to the subject's line, and moves that line to the top. */
export function addToLine(list: ScanList, subject: LineSubject, qty: number, updatedAt: string): ScanList {
  const line = findLine(list, subject.key);
  const addition = { key: subject.key, qty, previousUpdatedAt: line?.updatedAt ?? null };
  return {
    ...list,
    lines: [
      { hasInvalidQty: false, ...line, ...subject, qty: (line?.qty ?? 0) + qty, updatedAt },
      ...list.lines.filter((otherLine) => otherLine !== line),
    ],
    additions: [...list.additions, addition].slice(-MAX_UNDO_COUNT),
  };
}

/** A typed quantity replaces the line's scans, which can then no longer be undone. */
export function setLineQty(list: ScanList, key: string, qty: number, updatedAt: string): ScanList {
  return discardAdditions(updateLine(list, key, { qty, hasInvalidQty: false, updatedAt }), key);
}

export function removeLine(list: ScanList, key: string): ScanList {
  return discardAdditions({ ...list, lines: list.lines.filter((line) => line.key !== key) }, key);
}

export function undoLastAddition(list: ScanList): ScanList {
  const addition = list.additions.at(-1);
  const line = addition && findLine(list, addition.key);
  if (!line) return list;
  const remainingList = { ...list, additions: list.additions.slice(0, -1) };
  const qty = line.qty - addition.qty;
  if (qty === 0 && addition.previousUpdatedAt === null) return removeLine(remainingList, line.key);
  return updateLine(remainingList, line.key, {
    qty,
    updatedAt: addition.previousUpdatedAt ?? line.updatedAt,
  });
}

/** Converts a code's scans to units of `product`, merging them with that product's line. They keep their time. */
export function resolveCodeLine(
  list: ScanList,
  key: string,
  product: ProductReference,
  packQty: number,
): ScanList {
  const codeLine = findLine(list, key);
  if (!codeLine) return list;
  const productLine = findLine(list, product.id);
  const mergedLine: ProductLine = {
    ...createProductSubject(product),
    qty: codeLine.qty * packQty + (productLine?.qty ?? 0),
    hasInvalidQty: codeLine.hasInvalidQty || Boolean(productLine?.hasInvalidQty),
    updatedAt:
      productLine && productLine.updatedAt > codeLine.updatedAt ? productLine.updatedAt : codeLine.updatedAt,
  };
  return {
    ...list,
    lines: list.lines
      .filter((line) => line !== productLine)
      .map((line) => (line === codeLine ? mergedLine : line)),
    additions: list.additions.map((addition) =>
      addition.key === key ? { ...addition, key: product.id, qty: addition.qty * packQty } : addition,
    ),
  };
}

export function getQtyLines({ lines }: ScanList): { productId: string; qty: number }[] {
  return lines
    .filter(isProductLine)
    .flatMap(({ product, qty }) => (qty > 0 ? { productId: product.id, qty } : []));
}

export function getUnresolvedScans({ lines }: ScanList): StockCommand['unresolvedScans'] {
  return lines
    .filter(isCodeLine)
    .map(({ scan, qty, updatedAt }) => ({ ...scan, scanCount: qty, occurredAt: updatedAt }));
}
