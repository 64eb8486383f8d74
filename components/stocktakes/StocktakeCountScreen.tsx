import { createContext, use, useMemo, type ReactNode } from 'react';

import { Banner, QueryFallback, Text } from '@/components/core';
import { StockEntryScreen, type LineNoteProps } from '@/components/inventory/scanList';
import type { ScanResult } from '@/components/scanner';
import { ScreenLayout } from '@/components/shell';
import { createProductMatcher } from '@/domain/barcodes/productMatcher';
import { isBinInScope, sumCounts } from '@/domain/stocktakes/rules';
import type { Stocktake } from '@/domain/stocktakes/schemas';
import { useCodeResolution } from '@/hooks/inventory/useStockEntry';
import { useCountCommands, useCountDraft, usePendingCounts } from '@/hooks/stocktakes/useCounting';
import { useCountSheet, useStocktake, useStocktakeLine } from '@/hooks/stocktakes/useStocktakes';
import { useOfflineUpdatedAt } from '@/hooks/useOfflineUpdatedAt';
import { useCurrentUser } from '@/hooks/useSession';
import { formatCount, formatNumber } from '@/lib/format';
import { getUnresolvedScans, isProductLine } from '@/lib/inventory/scanList';

import { formatCounters, formatProgress } from './stocktakeTexts';

const StocktakeIdContext = createContext('');

/** Shows no expected quantity, so that it cannot bias the count. */
function EarlierCountsNote({ line: { product } }: LineNoteProps): ReactNode {
  const stocktakeId = use(StocktakeIdContext);
  const line = useStocktakeLine(stocktakeId, product.id);
  const counts = usePendingCounts(stocktakeId).applyQueuedCounts(product, line?.counts);
  const counterText = formatCounters(counts, useCurrentUser().id);
  return (
    <>
      {line?.binCode ? <Text color="muted">Bin {line.binCode}</Text> : null}
      {counterText !== '' && (
        <Text variant="bodySmall" color="warning" weight="medium" align="right">
          Adds to {counterText}
        </Text>
      )}
    </>
  );
}

function StocktakeCounting({
  stocktake,
  offlineUpdatedAt,
}: {
  stocktake: Stocktake;
  offlineUpdatedAt: number | undefined;
}): ReactNode {
  const { id, number, status, locationId } = stocktake;
  const draft = useCountDraft(id);
  const sheetLines = useCountSheet(id);
  const { addCounts } = useCountCommands(stocktake);
  const { applyQueuedCounts } = usePendingCounts(id);
  const matchSheetProduct = useMemo(
    () => createProductMatcher(sheetLines?.map((line) => line.product) ?? []),
    [sheetLines],
  );
  useCodeResolution(draft);

  function describeBin(binCode: string): ScanResult {
    if (!isBinInScope(binCode, stocktake))
      return { outcome: 'mismatch', message: `Bin ${binCode} is not part of ${number}` };
    const binLines = sheetLines?.filter((line) => line.binCode === binCode) ?? [];
    const countedLines = binLines.filter(
      (line) => sumCounts(applyQueuedCounts(line.product, line.counts)) !== null,
    );
    const title = `Bin ${binCode}`;
    if (countedLines.length === 0) return { outcome: 'match', title, message: 'Scan what is in it' };
    const message = `${formatNumber(countedLines.length)} of ${formatCount(binLines.length, 'product')} already counted`;
    return { outcome: 'duplicate', title, message };
  }

  async function saveCounts(): Promise<void> {
    const list = draft.getValue();
    const lines = list.lines
      .filter(isProductLine)
      .map(({ product, qty, updatedAt }) => ({ productId: product.id, qty, occurredAt: updatedAt }));
    await addCounts({ lines, unresolvedScans: getUnresolvedScans(list) }, draft);
  }

  return (
    <StockEntryScreen
      title={`Count ${number}`}
      subtitle={formatProgress(stocktake)}
      backHref={`/stocktake/${id}`}
      offlineUpdatedAt={offlineUpdatedAt}
      entry={{ draft, locationId }}
      fields={
        status !== 'open' && (
          <Banner
            tone="warning"
            title={`${number} has been ${status}`}
            message="Stop counting. Anything you save now goes to a manager to check."
          />
        )
      }
      scanHint="Scan what is on the shelf, and save as you go"
      minQty={0}
      LineNote={EarlierCountsNote}
      matchStoredProduct={matchSheetProduct}
      onBinScan={describeBin}
      submitButton={{ label: 'Save counts', onPress: () => void saveCounts() }}
    />
  );
}

export function StocktakeCountScreen({ id }: { id: string }): ReactNode {
  const query = useStocktake(id);
  const offlineUpdatedAt = useOfflineUpdatedAt(query);
  if (query.data)
    return (
      <StocktakeIdContext value={id}>
        <StocktakeCounting stocktake={query.data} offlineUpdatedAt={offlineUpdatedAt} />
      </StocktakeIdContext>
    );
  return (
    <ScreenLayout title="Count" backHref={`/stocktake/${id}`}>
      <QueryFallback query={query} />
    </ScreenLayout>
  );
}
