import type { ReactNode } from 'react';

import { Section, Timeline, type TimelineItem } from '@/components/core';
import { statuses, type StatusAppearance } from '@/constants';
import type { OrderEvent, OrderEventType } from '@/domain/orders/schemas';
import { formatDateTime, formatEnumLabel } from '@/lib/format';

const eventAppearances: Partial<Record<string, StatusAppearance>> = {
  create: { label: 'Created', tone: 'neutral', icon: 'add' },
  import: { label: 'Imported', tone: 'neutral', icon: 'cloud-download' },
  edit: { label: 'Edited', tone: 'neutral', icon: 'edit' },
  split: { label: 'Split', tone: 'neutral', icon: 'call-split' },
  map_sku: { label: 'SKU mapped', tone: 'neutral', icon: 'link' },
  change_at_source: { label: 'Changed in the shop', tone: 'warning', icon: 'sync' },
  confirm: statuses.order.confirmed,
  fill_backorder: { label: 'Stock arrived and was reserved', tone: 'info', icon: 'move-to-inbox' },
  pack: statuses.order.packed,
  unpack: { label: 'Unpacked', tone: 'warning', icon: 'unarchive' },
  request_label: { label: 'Label requested', tone: 'neutral', icon: 'schedule' },
  fail_label: { ...statuses.label.failed, label: 'Label not created' },
  store_label: statuses.order.labelled,
  void_label: { label: 'Label voided', tone: 'warning', icon: 'label-off' },
  dispatch: statuses.order.dispatched,
  start_delivery: statuses.order.out_for_delivery,
  abort_delivery: { label: 'No longer out for delivery', tone: 'warning', icon: 'undo' },
  deliver: statuses.order.delivered,
  restock: { label: 'Restocked', tone: 'warning', icon: 'move-to-inbox' },
  cancel: statuses.order.cancelled,
  open_return: { ...statuses.return.open, label: 'Return opened' },
  check_in_return: { ...statuses.return.checked_in, label: 'Return checked in' },
  cancel_return: { label: 'Return cancelled', tone: 'neutral', icon: 'cancel' },
  complete_return: statuses.order.returned,
} satisfies Record<OrderEventType, StatusAppearance>;

function createTimelineItem({ id, type, note, actorName, occurredAt }: OrderEvent): TimelineItem {
  const appearance = eventAppearances[type];
  return {
    key: id,
    title: appearance?.label ?? formatEnumLabel(type),
    icon: appearance?.icon,
    tone: appearance?.tone,
    description: note,
    caption: `${formatDateTime(occurredAt)} · ${actorName ?? 'Automatic'}`,
  };
}

export function HistorySection({ events }: { events: readonly OrderEvent[] }): ReactNode {
  return (
    <Section title="History" variant="padded">
      <Timeline items={events.map(createTimelineItem).reverse()} />
    </Section>
  );
}
