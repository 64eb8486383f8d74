import { keyBy, range } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect, useMemo, useRef, type ReactNode, type RefObject } from 'react';

import {
  Banner,
  ChoiceChips,
  NoteBanner,
  SCAN_DRAW_DISTANCE,
  VirtualList,
  type ListHandle,
} from '@/components/core';
import type { ProductReference } from '@/domain/inventory/schemas';
import type { ContentLine } from '@/domain/orders/boxContents';
import type { Order } from '@/domain/orders/schemas';
import type { PackBatch } from '@/hooks/packing/usePackData';
import {
  getPackDraft,
  updatePackDraft,
  usePackDraft,
  usePackDraftFields,
} from '@/hooks/packing/usePackDraft';
import type { PackFlow } from '@/hooks/packing/usePackFlow';
import { useLatestRef } from '@/hooks/scanner/useLatestRef';
import { getPackItems, getSurplusItems, type PackLine } from '@/lib/packing/packDraft';

import { PackItemRow, type PackItemActions } from './PackItemRow';

interface PackItemListProps {
  order: Order;
  products: readonly ProductReference[];
  batch: PackBatch;
  flow: PackFlow;
  footer: ReactNode;
  onEditItem: (line: PackLine) => void;
}

type ItemListRef = RefObject<ListHandle | null>;

function getItemKey(item: ContentLine): string {
  return item.productId;
}

function LastItemScroller({
  order,
  items,
  listRef,
}: {
  order: Order;
  items: ContentLine[];
  listRef: ItemListRef;
}): ReactNode {
  const lastAddition = usePackDraft(order).additions.at(-1);
  const rowIndex = items.findIndex((item) => item.productId === lastAddition?.productId);
  useEffect(() => {
    if (lastAddition) void listRef.current?.scrollToRow(rowIndex);
  }, [lastAddition, rowIndex, listRef]);
  return null;
}

/** A scan does not render the list: each row reads its own quantities. */
export function PackItemList({
  order,
  products,
  batch,
  flow,
  footer,
  onEditItem,
}: PackItemListProps): ReactNode {
  const { boxCount, boxIndex, surplusCount } = usePackDraftFields(order, (draft) => ({
    boxCount: draft.boxCount,
    boxIndex: draft.boxIndex,
    surplusCount: getSurplusItems(order, draft).length,
  }));
  const items = getPackItems(order, getPackDraft(order));
  const productsById = useMemo(() => keyBy(products, (product) => product.id), [products]);
  const listRef: ItemListRef = useRef(null);
  const actionsRef = useLatestRef<PackItemActions>({
    editItem: onEditItem,
    packUnit: (line) => flow.packUnitWithoutScan(order, line),
  });

  const headerParts = [
    surplusCount > 0 && (
      <Banner
        key="surplus"
        tone="danger"
        title="This order has changed"
        message="Take out the items marked below."
      />
    ),
    batch.currentTote?.status === 'short' && (
      <Banner
        key="short"
        tone="warning"
        message="Some items were missing at picking."
        action={{
          label: 'Open pick list',
          onPress: () => router.dismissTo(`/pick-list/${batch.pickList?.id}`),
        }}
      />
    ),
    order.note ? <NoteBanner key="note" note={order.note} /> : null,
    boxCount > 1 && (
      <ChoiceChips
        key="boxes"
        label="Box to fill"
        isLabelHidden
        options={range(boxCount).map((index) => ({ value: String(index), label: `Box ${index + 1}` }))}
        value={String(boxIndex)}
        onChange={(value) => updatePackDraft(order, (current) => ({ ...current, boxIndex: Number(value) }))}
      />
    ),
  ];

  return (
    <>
      <VirtualList
        listRef={listRef}
        drawDistance={SCAN_DRAW_DISTANCE}
        items={items}
        getItemKey={getItemKey}
        renderItem={(item) => (
          <PackItemRow
            order={order}
            item={item}
            product={productsById[item.productId]}
            isDisabled={flow.isSubmitting}
            actionsRef={actionsRef}
          />
        )}
        header={headerParts.some(Boolean) && headerParts}
        footer={footer}
      />
      <LastItemScroller order={order} items={items} listRef={listRef} />
    </>
  );
}
