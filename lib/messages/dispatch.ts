import {
  noPackingSlipDataSchema,
  packagingEventsDataSchema,
  type DispatchProblemCode,
  type PackagingEvent,
} from '@/domain/dispatch/problems';
import { formatDateTime } from '@/lib/format/dates';

import { createDataMessage, type ProblemMessages } from './problemMessages';

const packagingEventTexts: Record<PackagingEvent['type'], string> = {
  dispatch: 'Already dispatched',
  restock: 'Restocked',
  unpack: 'The order was unpacked',
  void_label: 'The label was voided',
  cancel: 'The order was cancelled',
};

/** Says who used or voided the scanned boxes and label, if the problem's `data` has those events. */
export function formatPackagingEvents(data: unknown): string | undefined {
  return packagingEventsDataSchema
    .safeParse(data)
    .data?.packagingEvents.map(
      ({ type, actorName, occurredAt }) =>
        `${packagingEventTexts[type]}${actorName ? ` by ${actorName}` : ''} on ${formatDateTime(occurredAt)}.`,
    )
    .join(' ');
}

export const dispatchMessages: ProblemMessages<DispatchProblemCode> = {
  box_mismatch: (data) => formatPackagingEvents(data) ?? "The scanned boxes don't match this order.",
  label_mismatch: (data) => formatPackagingEvents(data) ?? "The scanned label doesn't match this order.",
  nothing_to_print:
    "There is nothing to print. Box marks need a packed order, and a carrier's label is printed at the carrier.",
  no_packing_slip: createDataMessage(
    noPackingSlipDataSchema,
    ({ orderNumber }) =>
      `${orderNumber} has no packing slip, because it is new, cancelled or waiting for stock.`,
    'An order that is new, cancelled or waiting for stock has no packing slip.',
  ),
  no_carrier_shipments: 'There are no parcels for this carrier, location and day. Dispatch the orders first.',
  too_many_pages: 'That is too many pages for one print. Select fewer orders.',
};
