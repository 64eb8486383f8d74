import { router } from 'expo-router';

import type { ReportRow } from './ReportTable';

export function createProductRow(
  { productId, sku, name }: { productId: string; sku: string; name: string },
  cells: ReportRow['cells'],
): ReportRow {
  return {
    key: productId,
    title: name,
    subtitle: sku,
    cells,
    onPress: () => router.push(`/product/${productId}`),
  };
}
