import { memo, type ComponentType, type ReactNode } from 'react';

import { Button, IconBox } from '@/components/core';
import type { Scan } from '@/domain/barcodes/scan';
import type { ScanListActions } from '@/hooks/inventory/useScanList';
import { isProductLine, type ProductLine, type ScanListLine } from '@/lib/inventory/scanList';

import { LineCard } from './LineCard';
import { ProductLineRow } from './ProductLineRow';

export interface LineNoteProps {
  line: ProductLine;
  locationId: string;
}

interface StockEntryRowProps {
  line: ScanListLine;
  actions: ScanListActions;
  min: number;
  locationId: string;
  LineNote?: ComponentType<LineNoteProps>;
  onAddCode: (scan: Scan) => void;
}

export const StockEntryRow = memo(function StockEntryRow({
  line,
  locationId,
  LineNote,
  onAddCode,
  ...cardProps
}: StockEntryRowProps): ReactNode {
  if (isProductLine(line)) {
    return (
      <ProductLineRow {...cardProps} line={line}>
        {LineNote && <LineNote line={line} locationId={locationId} />}
      </ProductLineRow>
    );
  }
  if (!line.isUnknown) {
    return (
      <LineCard
        {...cardProps}
        line={line}
        leading={<IconBox icon="cloud-off" tone="warning" />}
        subtitle="Not matched yet"
      />
    );
  }
  return (
    <LineCard
      {...cardProps}
      line={line}
      leading={<IconBox icon="help" tone="danger" />}
      subtitle="No product has this code"
    >
      <Button variant="outlined" isCompact label="Add code" onPress={() => onAddCode(line.scan)} />
    </LineCard>
  );
});
