import { compact, countBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Card, OutcomeRow } from '@/components/core';
import type { StatusAppearance } from '@/constants';
import type { PickList } from '@/domain/picking/schemas';
import { formatCount } from '@/lib/format';

import { toteStatuses } from '../pickingAppearance';

function describeOutcome(list: PickList): StatusAppearance & { message: string } {
  if (list.status === 'cancelled') {
    const message = list.isOpen ? 'Put back what is in the totes.' : 'Its orders can go on another list.';
    return { ...toteStatuses.cancelled, label: 'List cancelled', message };
  }
  const counts = countBy(list.orders, (order) => order.status);
  const message = compact([
    counts.picked && `${formatCount(counts.picked, 'order')} ready to pack.`,
    counts.packed && `${formatCount(counts.packed, 'order')} packed.`,
    counts.short && `${formatCount(counts.short, 'order')} short: leave it to the office, or see Totes.`,
    counts.on_hold && `${formatCount(counts.on_hold, 'order')} on hold for stock or a review.`,
  ]).join(' ');
  if (list.status === 'completed')
    return { ...toteStatuses.picked, label: 'List finished', message: message || 'No order is left on it.' };
  return counts.short || counts.on_hold
    ? { ...toteStatuses.short, label: 'Picking done', message }
    : { ...toteStatuses.picked, label: 'All picked', message };
}

export function PickOutcomeCard({ list }: { list: PickList }): ReactNode {
  return (
    <Card aria-label="Picking result">
      <OutcomeRow {...describeOutcome(list)} />
    </Card>
  );
}
