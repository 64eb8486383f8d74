import { useState, type ReactNode } from 'react';

import { Button, Text } from '@/components/core';
import { cleanScanText } from '@/domain/barcodes/scan';
import type { AddCounts } from '@/domain/stocktakes/requests';
import { useProduct } from '@/hooks/useProducts';
import { formatCount, formatNumber } from '@/lib/format';

/** Each visible line fetches its product. */
const INITIAL_ROW_COUNT = 10;

export function ProductQtyText({ productId, qty }: { productId: string; qty: number }): ReactNode {
  const product = useProduct(productId).data;
  return <Text>{`${formatNumber(qty)} × ${product?.name ?? '…'}`}</Text>;
}

export function RejectedCountLines({ lines, unresolvedScans = [] }: AddCounts): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const rows = [
    ...lines.map((line) => <ProductQtyText key={line.productId} {...line} />),
    ...unresolvedScans.map(({ text, scanCount }) => (
      <Text key={text}>{`${formatCount(scanCount, 'scan')} of ${cleanScanText(text)}`}</Text>
    )),
  ];
  return (
    <>
      {rows.slice(0, visibleCount)}
      {rows.length > visibleCount && (
        <Button
          variant="text"
          isCompact
          label={`Show more (${formatNumber(rows.length - visibleCount)} left)`}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </>
  );
}
