import type { FlashListRef } from '@shopify/flash-list';
import { keyBy, range } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';

import { Banner, ChoiceChips, VirtualList } from '@/components/core';
import type { ProductReference } from '@/domain/inventory/schemas';
import type { Order } from '@/domain/orders/schemas';
import type { PackBatch } from '@/hooks/packing/usePackData';
import { updatePackDraft, usePackDraft } from '@/hooks/packing/usePackDraft';
import type { PackFlow } from '@/hooks/packing/usePackFlow';
import { useScrollIntoView } from '@/hooks/useScrollIntoView';
import { getPackLines, type PackLine } from '@/lib/packing/packDraft';

import { PackItemRow } from './PackItemRow';

/** Short, because a scan renders every drawn row. */
const DRAW_DISTANCE = 80;

interface PackItemListProps {
  order: Order;
  products: readonly ProductReference[];
  batch: PackBatch;
  flow: PackFlow;
  footer: ReactNode;
  onEditItem: (line: PackLine) => void;
}

function getLineKey(line: PackLine): string {
  return line.productId;
}

export function PackItemList({
  order,
  products,
  batch,
  flow,
  footer,
  onEditItem,
}: PackItemListProps): ReactNode {
  const draft = usePackDraft(order);
  const lines = useMemo(() => getPackLines(order, draft), [order, draft]);
  const productsById = useMemo(() => keyBy(products, (product) => product.id), [products]);
  const listRef = useRef<FlashListRef<PackLine>>(null);
  const scrollIntoView = useScrollIntoView(listRef);
  const lastAddition = draft.additions.at(-1);
  const lastLineIndex = lines.findIndex((line) => line.productId === lastAddition?.productId);

  useEffect(() => {
    if (lastAddition) void scrollIntoView(lastLineIndex);
  }, [lastAddition, lastLineIndex, scrollIntoView]);

  const headerParts = [
    lines.some((line) => line.qtyPacked > line.qtyOrdered) && (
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
    order.note ? (
      <Banner key="note" tone="warning" icon="sticky-note-2" title="Note" message={order.note} />
    ) : null,
    draft.boxCount > 1 && (
      <ChoiceChips
        key="boxes"
        label="Box to fill"
        isLabelHidden
        options={range(draft.boxCount).map((index) => ({ value: String(index), label: `Box ${index + 1}` }))}
        value={String(draft.boxIndex)}
        onChange={(value) => updatePackDraft(order, (current) => ({ ...current, boxIndex: Number(value) }))}
      />
    ),
  ];

  return (
    <VirtualList
      listRef={listRef}
      drawDistance={DRAW_DISTANCE}
      items={lines}
      getItemKey={getLineKey}
      renderItem={(line, index) => (
        <PackItemRow
          line={line}
          product={productsById[line.productId]}
          isSelected={index === lastLineIndex}
          isDisabled={flow.isSubmitting}
          onEdit={() => onEditItem(line)}
          onPackOne={() => flow.packUnitWithoutScan(order, line)}
        />
      )}
      header={headerParts.some(Boolean) && headerParts}
      footer={footer}
    />
  );
}
