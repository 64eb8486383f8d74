import type { ReactNode } from 'react';

import { ProductImage } from '@/components/inventory/ProductImage';
import type { ProductLine } from '@/lib/inventory/scanList';

import { LineCard, type LineCardProps } from './LineCard';

export function ProductLineRow(
  props: Omit<LineCardProps, 'leading' | 'subtitle'> & { line: ProductLine },
): ReactNode {
  const { imageUrl, sku } = props.line.product;
  return <LineCard {...props} leading={<ProductImage imageUrl={imageUrl} />} subtitle={sku} />;
}
