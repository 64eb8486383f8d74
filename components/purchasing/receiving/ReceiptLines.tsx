import {
  memo,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';

import {
  EmptyState,
  getRecordKey,
  SearchBar,
  SCAN_DRAW_DISTANCE,
  VirtualList,
  type ListHandle,
} from '@/components/core';
import type { PurchaseOrderLine, ReceivingOrder } from '@/domain/purchasing/schemas';
import { useLineBins } from '@/hooks/purchasing/useReceiptBins';
import { getReceiptDraft } from '@/hooks/purchasing/useReceiptDraft';
import { filterBySearch } from '@/lib/filterBySearch';

import { getLineSearchFields } from './lineSearch';
import { ReceiptLineRow } from './ReceiptLineRow';
import { ReceiptOptions } from './ReceiptOptions';

const MAX_LINE_COUNT_WITHOUT_SEARCH = 8;

export interface ReceiptLinesHandle {
  scrollToLine: (lineId: string) => void;
}

/** A line that was removed from the order stays listed while the draft has a quantity for it. */
function getListedLines({ id, lines, removedLines }: ReceivingOrder): PurchaseOrderLine[] {
  const { qtyByLineId } = getReceiptDraft(id);
  return [...lines, ...removedLines.filter((line) => line.id in qtyByLineId)];
}

/** Does not subscribe to the draft: each row reads its own quantity. */
export const ReceiptLines = memo(function ReceiptLines({
  order,
  ref,
}: {
  order: ReceivingOrder;
  ref: Ref<ReceiptLinesHandle>;
}): ReactNode {
  const listRef = useRef<ListHandle>(null);
  const getLineBin = useLineBins(order);
  const [search, setSearch] = useState('');
  const lines = useMemo(() => getListedLines(order), [order]);

  useImperativeHandle(ref, () => ({
    scrollToLine(lineId) {
      if (search) setSearch('');
      void listRef.current?.scrollToRow(lines.findIndex((line) => line.id === lineId));
    },
  }));

  function renderLine(line: PurchaseOrderLine): ReactElement {
    return <ReceiptLineRow line={line} binCode={getLineBin(line)} />;
  }

  return (
    <VirtualList
      listRef={listRef}
      drawDistance={SCAN_DRAW_DISTANCE}
      items={filterBySearch(lines, search, getLineSearchFields)}
      getItemKey={getRecordKey}
      renderItem={renderLine}
      header={
        <>
          <ReceiptOptions order={order} />
          {lines.length > MAX_LINE_COUNT_WITHOUT_SEARCH && (
            <SearchBar label="Find a product" value={search} onChange={setSearch} />
          )}
        </>
      }
      empty={<EmptyState icon="search-off" title="Not on this purchase order" />}
    />
  );
});
