import type { PurchaseOrderLine } from '@/domain/purchasing/schemas';

export function getLineSearchFields({ name, sku, barcodes }: PurchaseOrderLine): string[] {
  return [name, sku, ...barcodes.map((barcode) => barcode.code)];
}
