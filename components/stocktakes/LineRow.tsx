import { memo, type ReactNode } from 'react';

import { ListRow, Row, Stack, StatusChip, Text } from '@/components/core';
import { ProductImage } from '@/components/inventory/ProductImage';
import { formatDifference } from '@/components/inventory/stockTexts';
import { statuses } from '@/constants';
import { sumCounts } from '@/domain/stocktakes/rules';
import type { StocktakeCount, StocktakeLine } from '@/domain/stocktakes/schemas';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useCurrentUser } from '@/hooks/useSession';
import { formatNumber, joinDetails } from '@/lib/format';

import { formatCounters } from './stocktakeTexts';

interface LineProps {
  line: StocktakeLine;
  /** `line.counts` with the queued commands applied. */
  counts: StocktakeCount[];
}

export function LineChips({ line, counts }: LineProps): ReactNode {
  const formatMoney = useMoneyFormatter();
  const { status, qtyVariance, varianceValue, hasMoved, isOutOfRange } = line;
  if (counts !== line.counts) return <StatusChip {...statuses.flag.queued} />;
  const appearance = statuses.stocktakeLine[status];
  const label = joinDetails([
    status === 'variance' ? formatDifference(qtyVariance) : appearance.label,
    qtyVariance !== 0 && varianceValue && formatMoney(varianceValue.replace('-', '')),
  ]);
  return (
    <>
      <StatusChip {...appearance} label={label} />
      {status === 'variance' && hasMoved && (
        <StatusChip {...statuses.flag.flagged} label="Moved while counted" />
      )}
      {isOutOfRange && <StatusChip {...statuses.flag.flagged} label="Kept elsewhere" />}
    </>
  );
}

export const LineRow = memo(function LineRow({
  line,
  counts,
  onSelect,
}: LineProps & { onSelect: (line: StocktakeLine) => void }): ReactNode {
  const { product, binCode } = line;
  const counterText = formatCounters(counts, useCurrentUser().id);
  const qtyShelf = sumCounts(counts);
  return (
    <ListRow
      isCard
      leading={<ProductImage imageUrl={product.imageUrl} />}
      title={product.name}
      subtitle={joinDetails([binCode && `Bin ${binCode}`, product.sku])}
      trailing={
        qtyShelf === null ? undefined : (
          <Stack gap="none" align="end">
            <Text variant="titleLarge" weight="bold" isTabular>
              {formatNumber(qtyShelf)}
            </Text>
            <Text variant="bodySmall" color="muted">
              counted
            </Text>
          </Stack>
        )
      }
      onPress={() => onSelect(line)}
    >
      {(line.status !== 'uncounted' || counts !== line.counts) && (
        <Row canWrap>
          <LineChips line={line} counts={counts} />
          {counterText !== '' && (
            <Text variant="bodySmall" color="muted">
              {counterText}
            </Text>
          )}
        </Row>
      )}
    </ListRow>
  );
});
