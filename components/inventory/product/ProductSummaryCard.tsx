import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Row, Stack, StatusChip, Text } from '@/components/core';
import { ProductImage } from '@/components/inventory/ProductImage';
import { statuses } from '@/constants';
import type { IncomingStock, Product } from '@/domain/inventory/schemas';
import { sumIncomingQty, summarizeProduct } from '@/domain/inventory/stockChanges';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { usePermission } from '@/hooks/useSession';
import { formatNumber } from '@/lib/format';

import { PhotoMenu } from './PhotoMenu';
import { StockFigures } from './StockFigures';

interface ProductSummaryCardProps {
  product: Product;
  incoming: IncomingStock[] | undefined;
  isQueued: boolean;
}

export function ProductSummaryCard({ product, incoming, isQueued }: ProductSummaryCardProps): ReactNode {
  const canManage = usePermission('products.manage');
  const formatAmount = useMoneyFormatter();
  const { onHand, reserved, available } = summarizeProduct(product);
  const figures = { 'On hand': onHand, Reserved: reserved, Incoming: incoming && sumIncomingQty(incoming) };
  return (
    <Card aria-label="All locations" footer={<StockFigures figures={figures} />}>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="titleLarge" selectable>
          {product.name}
        </Text>
        <Row canWrap>
          <Text variant="bodyLarge" color="subtle">
            {formatAmount(product.unitPrice)}
          </Text>
          {product.archivedAt !== null && <StatusChip label="Archived" tone="neutral" icon="archive" />}
          {isQueued && <StatusChip {...statuses.flag.queued} />}
        </Row>
      </Stack>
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
