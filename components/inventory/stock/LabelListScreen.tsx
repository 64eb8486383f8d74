import type { ReactNode } from 'react';

import { StockEntryScreen } from '@/components/inventory/scanList';
import { sumQty } from '@/domain/common/quantities';
import { MAX_LABEL_COUNT } from '@/domain/inventory/schemas';
import { useStockEntry } from '@/hooks/inventory/useStockEntry';
import { usePrintProductLabels } from '@/hooks/usePrintLabels';
import { formatCount } from '@/lib/format';
import { getQtyLines } from '@/lib/inventory/scanList';

/** The list stays after printing, in case the printer jams. */
export function LabelListScreen(): ReactNode {
  const entry = useStockEntry('labels');
  const { printProductLabels, isPrinting } = usePrintProductLabels();
  const lines = getQtyLines(entry.draft.value);
  const labelCount = sumQty(lines);
  return (
    <StockEntryScreen
      title="Print barcodes"
      entry={entry}
      fields={null}
      isOnlineOnly
      scanHint="Scan or add products, then set how many labels each needs"
      disabledReason={
        labelCount > MAX_LABEL_COUNT
          ? `Print at most ${formatCount(MAX_LABEL_COUNT, 'label')} at a time`
          : null
      }
      submitButton={{
        label: labelCount > 0 ? `Print ${formatCount(labelCount, 'label')}` : 'Print labels',
        isLoading: isPrinting,
        onPress: () => printProductLabels(lines),
      }}
    />
  );
}
