import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Row, StatusChip } from '@/components/core';
import { statuses, type StatusAppearance } from '@/constants';
import type { StopEta } from '@/domain/deliveries/etas';
import type { DisplayedStop } from '@/domain/deliveries/queuedCommands';
import { isStopOpen, validateDispatched } from '@/domain/deliveries/rules';

import { formatCashDue, formatWindow, getFlagAppearance } from '../formatting';

export const sourceCancellationChip: StatusAppearance = {
  label: 'Cancelled in the shop',
  tone: 'danger',
  icon: 'remove-shopping-cart',
};

/** What the driver should know before reaching the door. */
function getReminderChips(
  { order }: DisplayedStop,
  eta: StopEta | undefined,
  isDraft: boolean,
): StatusAppearance[] {
  const chips: StatusAppearance[] = [];
  if (order.isCancelledAtSource) chips.push(sourceCancellationChip);
  if (!isDraft && validateDispatched(order))
    chips.push({ label: 'Not dispatched', tone: 'warning', icon: 'warning' });
  if (order.deliveryWindow) {
    const label = `${eta?.isLate ? 'Late for' : 'Window'} ${formatWindow(order.deliveryWindow)}`;
    chips.push({ label, tone: eta?.isLate ? 'danger' : 'info', icon: 'schedule' });
  }
  const cashDue = formatCashDue(order);
  if (cashDue) chips.push({ label: `Collect ${cashDue}`, tone: 'warning', icon: 'payments' });
  return chips;
}

export function getStopStatusChips({ status, flag, isQueued }: DisplayedStop): StatusAppearance[] {
  return compact([statuses.stop[status], flag && getFlagAppearance(flag), isQueued && statuses.flag.queued]);
}

interface StopChipsProps {
  stop: DisplayedStop;
  eta: StopEta | undefined;
  /** A draft's orders are not expected to be dispatched yet. */
  isDraft?: boolean;
}

/** Omits "Pending", which the stop's ETA already implies. */
export function StopChips({ stop, eta, isDraft = false }: StopChipsProps): ReactNode {
  const chips = [
    ...(stop.status === 'pending' ? [] : getStopStatusChips(stop)),
    ...(isStopOpen(stop) ? getReminderChips(stop, eta, isDraft) : []),
  ];
  if (chips.length === 0) return null;
  return (
    <Row canWrap>
      {chips.map((chip) => (
        <StatusChip key={chip.label} {...chip} />
      ))}
    </Row>
  );
}
