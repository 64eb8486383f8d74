import { useState, type ReactNode } from 'react';

import { Banner, DetailRow, Row, Section, Sheet } from '@/components/core';
import { sumCounts } from '@/domain/stocktakes/rules';
import type { Stocktake, StocktakeLine } from '@/domain/stocktakes/schemas';
import { usePendingCounts } from '@/hooks/stocktakes/useCounting';
import { useStocktakeLine } from '@/hooks/stocktakes/useStocktakes';
import { formatDateTime, formatNumber, joinDetails } from '@/lib/format';

import { CountEntrySheet, type CountMode } from './CountEntrySheet';
import { LineActions } from './LineActions';
import { LineChips } from './LineRow';
import { getLineWarning } from './stocktakeTexts';

interface LineSheetProps {
  stocktake: Stocktake;
  /** Shown until the current line is known. */
  listedLine: StocktakeLine;
  canWork: boolean;
  onClose: () => void;
}

export function LineSheet({ stocktake, listedLine, canWork, onClose }: LineSheetProps): ReactNode {
  const line = useStocktakeLine(stocktake.id, listedLine.product.id) ?? listedLine;
  const { product, binCode, qtyPacked, qtyExpected } = line;
  const counts = usePendingCounts(stocktake.id).applyQueuedCounts(product, line.counts);
  const [countMode, setCountMode] = useState<CountMode | null>(null);
  const qtyShelf = sumCounts(counts);
  const warning = getLineWarning(line);
  const lineProps = { stocktake, line, counts };

  if (countMode) return <CountEntrySheet {...lineProps} mode={countMode} onClose={onClose} />;
  return (
    <Sheet
      isOpen
      title={product.name}
      subtitle={joinDetails([binCode && `Bin ${binCode}`, product.sku])}
      onClose={onClose}
    >
      <Row canWrap>
        <LineChips line={line} counts={counts} />
      </Row>
      {warning !== null && stocktake.status === 'open' && <Banner tone="warning" message={warning} />}
      <Section>
        <DetailRow label="On the shelf" value={qtyShelf === null ? null : formatNumber(qtyShelf)} />
        {qtyPacked > 0 && <DetailRow label="Picked or packed" value={`+ ${formatNumber(qtyPacked)}`} />}
        <DetailRow
          label={line.qtyShelf === null ? 'Expected' : 'Expected when counted'}
          value={formatNumber(qtyExpected)}
        />
      </Section>
      {canWork && <LineActions {...lineProps} onCount={setCountMode} onDone={onClose} />}
      {counts.length > 0 && (
        <Section title="Counts">
          {counts.map(({ userName, occurredAt, qty, isVoided }, countIndex) => (
            <DetailRow
              key={countIndex}
              label={`${userName}\n${formatDateTime(occurredAt)}`}
              value={formatNumber(qty) + (isVoided ? ' (replaced)' : '')}
              color={isVoided ? 'muted' : undefined}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
