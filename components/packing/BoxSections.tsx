import type { ReactNode } from 'react';

import { ListRow, Section } from '@/components/core';
import { sumQty } from '@/domain/common/quantities';
import { getBoxContents } from '@/domain/orders/boxContents';
import type { Order } from '@/domain/orders/schemas';
import { usePackDraft } from '@/hooks/packing/usePackDraft';
import { formatCount } from '@/lib/format';
import { getDraftContents } from '@/lib/packing/packDraft';

import { BoxContents } from './BoxContents';

export function DraftBoxSection({ order }: { order: Order }): ReactNode {
  const draft = usePackDraft(order);
  return (
    <Section title="Boxes">
      {getDraftContents(draft).map((items, boxIndex) => (
        <ListRow
          key={boxIndex}
          icon="inventory-2"
          tone={boxIndex === draft.boxIndex ? 'warning' : 'neutral'}
          title={`Box ${boxIndex + 1}`}
          value={items.length > 0 ? formatCount(sumQty(items), 'item') : 'Empty'}
        >
          <BoxContents items={items} />
        </ListRow>
      ))}
    </Section>
  );
}

export function PackedBoxSection({ order }: { order: Order }): ReactNode {
  if (order.boxes.length === 0) return null;
  const boxContents = getBoxContents(order);
  return (
    <Section title="Boxes">
      {order.boxes.map(({ id, mark }, boxIndex) => (
        <ListRow key={id} icon="inventory-2" title={`Box ${boxIndex + 1}`} value={mark}>
          <BoxContents items={boxContents[boxIndex]} />
        </ListRow>
      ))}
    </Section>
  );
}
