import type { ReactNode } from 'react';

import { Card, DetailRow, ProgressBar, Stack, Text } from '@/components/core';
import type { Stocktake, StocktakeTotals } from '@/domain/stocktakes/schemas';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { formatCount, formatDateTime, formatEnumLabel } from '@/lib/format';

import { formatProgress } from './stocktakeTexts';

export function StocktakeProgress({ stocktake }: { stocktake: Stocktake }): ReactNode {
  const { lineCount, uncountedLineCount } = stocktake.totals;
  return (
    <Stack gap="sm">
      <Text weight="medium" isTabular>
        {formatProgress(stocktake)}
      </Text>
      <ProgressBar
        label="Products done"
        value={lineCount - uncountedLineCount}
        max={Math.max(lineCount, 1)}
      />
    </Stack>
  );
}

export function VarianceTotals({ totals }: { totals: StocktakeTotals }): ReactNode {
  const formatMoney = useMoneyFormatter();
  return (
    <Stack gap="sm">
      <DetailRow
        isCompact
        label={`${formatCount(totals.gainLineCount, 'product')} over`}
        value={formatMoney(totals.gainValue)}
      />
      <DetailRow
        isCompact
        label={`${formatCount(totals.lossLineCount, 'product')} short`}
        value={formatMoney(totals.lossValue)}
      />
      <DetailRow isCompact isTotal label="Net change at cost" value={formatMoney(totals.netValue)} />
      {totals.uncostedLineCount > 0 && (
        <Text variant="bodySmall" color="muted">
          These amounts leave out {formatCount(totals.uncostedLineCount, 'product')} with no cost.
        </Text>
      )}
    </Stack>
  );
}

export function StocktakeSummary({
  stocktake,
  hasTotals,
}: {
  stocktake: Stocktake;
  hasTotals: boolean;
}): ReactNode {
  const { note, status, closedAt, closedByName } = stocktake;
  return (
    <Card isCompact aria-label="Summary">
      {note !== null && <Text color="subtle">{note}</Text>}
      <StocktakeProgress stocktake={stocktake} />
      {hasTotals && <VarianceTotals totals={stocktake.totals} />}
      {closedAt !== null && (
        <Text variant="bodySmall" color="muted">
          {formatEnumLabel(status)} {formatDateTime(closedAt)} by {closedByName}
          {status === 'cancelled' && '. No stock was changed.'}
        </Text>
      )}
    </Card>
  );
}
