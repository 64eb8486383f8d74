import type { ReactNode } from 'react';

import { DetailRow, Section, Stack, Text } from '@/components/core';
import type { Product } from '@/domain/inventory/schemas';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';

export function ProductDetailsSection({ product }: { product: Product }): ReactNode {
  const formatAmount = useMoneyFormatter();
  return (
    <Section title="Details">
      {product.description !== '' && (
        <Stack padding="lg">
          <Text selectable color="subtle">
            {product.description}
          </Text>
        </Stack>
      )}
      <DetailRow label="SKU" value={product.sku} />
      <DetailRow label="Cost" value={product.unitCost && formatAmount(product.unitCost)} />
      <DetailRow label="Supplier" value={product.supplier} />
      <DetailRow label="Reorder point" value={product.reorderPoint} />
    </Section>
  );
}
