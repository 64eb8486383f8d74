import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Row, Stack, Text } from '@/components/core';
import { ProductImage } from '@/components/inventory/ProductImage';
import type { IncomingStock, Product } from '@/domain/inventory/schemas';
import { sumIncomingQty, summarizeProduct } from '@/domain/inventory/stockChanges';
import { usePermission } from '@/hooks/useSession';
import { formatNumber } from '@/lib/format';

import { PhotoMenu } from './PhotoMenu';
import { StockFigures } from './StockFigures';

interface ProductSummaryCardProps {
  product: Product;
  incoming: IncomingStock[] | undefined;
}

export function ProductSummaryCard({ product, incoming }: ProductSummaryCardProps): ReactNode {
  const canManage = usePermission('products.manage');
  const { onHand, reserved, available } = summarizeProduct(product);
  const figures = { 'On hand': onHand, Reserved: reserved, Incoming: incoming && sumIncomingQty(incoming) };
  return (
    <Card aria-label="All locations" footer={<StockFigures figures={figures} />}>
      <Row gap="md">
        <Stack gap="xs" isFlexible>
          <Text variant="labelSmall" color="muted">
            Available
          </Text>
          <Text variant="headlineLarge" color={available > 0 ? 'accent' : 'danger'} isTabular>
            {formatNumber(available)}
          </Text>
          {product.stockLevels.length > 1 && (
            <Text color="muted">at {product.stockLevels.length} locations</Text>
          )}
        </Stack>
        <View>
          <ProductImage imageUrl={product.imageUrl} size={104} label={`Photo of ${product.name}`} />
          {canManage && <PhotoMenu product={product} />}
        </View>
      </Row>
    </Card>
  );
}
