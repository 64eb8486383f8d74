import type { ReactNode } from 'react';

import { Section } from '@/components/core';
import type { DispatchOrder } from '@/domain/dispatch/schemas';
import { useDispatchWorkingSet, useQueuedDispatchIds } from '@/hooks/useDispatch';
import { formatNumber } from '@/lib/format';

import { describeHandover } from './orderTexts';
import { ReadyOrderCard } from './ReadyOrderCard';

interface NextOrderSectionProps {
  previousOrder: DispatchOrder;
  onSelect: (id: string) => void;
}

/** Suggests the oldest ready order for the same driver or carrier, else the oldest of all. */
export function NextOrderSection({ previousOrder, onSelect }: NextOrderSectionProps): ReactNode {
  const { data: workingSet = [] } = useDispatchWorkingSet();
  const queuedIds = useQueuedDispatchIds();
  const readyOrders = workingSet.filter(
    ({ id, needsReview }) => id !== previousOrder.id && !needsReview && !queuedIds.has(id),
  );
  const handoverText = describeHandover(previousOrder).text;
  const nextOrder =
    readyOrders.find((order) => describeHandover(order).text === handoverText) ?? readyOrders[0];
  if (!nextOrder) return null;
  return (
    <Section variant="plain" title={`Up next · ${formatNumber(readyOrders.length)} left`}>
      <ReadyOrderCard order={nextOrder} onSelect={onSelect} />
    </Section>
  );
}
