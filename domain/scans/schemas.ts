import { z } from 'zod';

import type { Scan } from '@/domain/barcodes/scan';

const MAX_SCAN_LENGTH = 500;

export const scanQuerySchema = z.object({
  /** The text as scanned. It is not trimmed, because leading control characters mark GS1 data. */
  code: z.string().min(1).max(MAX_SCAN_LENGTH),
  symbology: z.string().max(40).optional(),
});
export type ScanQuery = z.infer<typeof scanQuerySchema>;

export function createScanQuery({ text, symbology }: Scan): ScanQuery {
  return { code: text.slice(0, MAX_SCAN_LENGTH), symbology };
}

export const scanMatchSchema = z.object({
  entityType: z.enum(['order', 'pick_list', 'product', 'purchase_order', 'transfer', 'return', 'stop']),
  id: z.string(),
  /** The record's number or SKU. */
  code: z.string(),
  /** The customer, supplier, destination or product. */
  name: z.string(),
  status: z.string().nullable(),
  /** Set when the scan is one of an order's box marks or labels. */
  packaging: z.object({ part: z.enum(['box', 'label']), isVoided: z.boolean() }).optional(),
});
export type ScanMatch = z.infer<typeof scanMatchSchema>;
