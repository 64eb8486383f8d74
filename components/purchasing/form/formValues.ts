import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { MAX_LINE_COUNT } from '@/domain/common/schemas';
import type { InventoryItem } from '@/domain/inventory/schemas';
import { createPurchaseOrderSchema, orderedLineSchema } from '@/domain/purchasing/requests';
import type { PurchaseOrder } from '@/domain/purchasing/schemas';

export const formSchema = createPurchaseOrderSchema.extend({
  lines: z
    .array(orderedLineSchema.extend({ name: z.string(), sku: z.string() }))
    .min(1)
    .max(MAX_LINE_COUNT),
});
export type FormValues = z.input<typeof formSchema>;
export type FormLine = FormValues['lines'][number];
export type FormControl = Control<FormValues, unknown, z.output<typeof formSchema>>;

export function createFormLine(
  { id, name, sku, unitCost }: Pick<InventoryItem, 'id' | 'name' | 'sku' | 'unitCost'>,
  qtyOrdered: number,
): FormLine {
  return { productId: id, name, sku, qtyOrdered, unitCost: unitCost ?? '' };
}

export function getFormValues({
  supplier,
  locationId,
  expectedDate,
  reference,
  note,
  lines,
}: PurchaseOrder): FormValues {
  return {
    supplier,
    locationId,
    expectedDate,
    reference: reference ?? '',
    note: note ?? '',
    lines: lines.flatMap((line) =>
      line.qtyOrdered > 0 ? createFormLine({ ...line, id: line.productId }, line.qtyOrdered) : [],
    ),
  };
}
