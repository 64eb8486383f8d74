import type { ReactNode } from 'react';

import { Text } from '@/components/core';
import type { StockQuantities } from '@/domain/inventory/schemas';
import { summarizeProduct } from '@/domain/inventory/stockChanges';
import { useProduct } from '@/hooks/useProducts';
import { formatNumber } from '@/lib/format';

import type { LineNoteProps } from './StockEntryRow';

/** A row that scrolls back into view does not fetch its product again. */
const STALE_TIME_MS = 60_000;

/** Undefined while the line's product is not on the device. */
export function useStockQuantities({ line, locationId }: LineNoteProps): StockQuantities | undefined {
  const product = useProduct(line.product.id, STALE_TIME_MS).data;
  return product && summarizeProduct(product, locationId);
}

/** Warns when a line takes more than is available. The goods are in the user's hands, so it is not refused. */
export function AvailabilityNote(props: LineNoteProps): ReactNode {
  const available = useStockQuantities(props)?.available;
  if (available === undefined) return null;
  if (props.line.qty <= available) return <Text color="muted">{formatNumber(available)} available</Text>;
  return (
    <Text color="warning" weight="medium" align="right">
      {available > 0 ? `Only ${formatNumber(available)}` : 'None'} available
    </Text>
  );
}
