import { compact } from 'es-toolkit';

import type { DistanceFormatter } from '@/components/deliveries/formatting';
import type { IconName, Tone } from '@/constants';
import { checkInFlagLabels, failReasonLabels } from '@/domain/deliveries/labels';
import { canRestockOrder } from '@/domain/dispatch/scanCheck';
import type { IncidentContent } from '@/domain/incidents/schemas';
import { SHIPPED_STATUSES, type OrderStatus } from '@/domain/orders/transitions';
import { formatNumber, formatPartOfWhole } from '@/lib/format';
import { getProblemMessage } from '@/lib/messages';

import { describeRejectedCommand, getCommandText } from './rejectedCommandTexts';

interface IncidentHeading {
  title: string;
  /** Names the record. */
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

export function isWriteBackFailure({
  problem,
}: Extract<IncidentContent, { type: 'import_failed' }>): boolean {
  return problem.data?.cause === 'order_write_back' || problem.data?.cause === 'stock_write_back';
}

function getSubjectName(content: IncidentContent): string {
  if ('productName' in content) return `${content.productName} at ${content.locationName}`;
  if ('connectionName' in content) return content.connectionName;
  return 'subject' in content ? content.subject.number : content.orderNumber;
}

export function getIncidentHeading(content: IncidentContent): IncidentHeading {
  const subtitle = getSubjectName(content);
  switch (content.type) {
    case 'flagged_checkin':
      return { title: 'Check-in flagged', subtitle, icon: 'flag', tone: 'warning' };
    case 'failed_delivery':
      return { title: 'Delivery failed', subtitle, icon: 'local-shipping', tone: 'danger' };
    case 'rejected_command':
      return {
        title: `${getCommandText(content).name} rejected`,
        subtitle,
        icon: 'sync-problem',
        tone: 'danger',
      };
    case 'negative_stock':
      return { title: 'Stock below zero', subtitle, icon: 'trending-down', tone: 'danger' };
    case 'recount_required':
      return { title: 'Recount needed', subtitle, icon: 'fact-check', tone: 'warning' };
    case 'short_pick':
      return { title: 'Short pick', subtitle, icon: 'production-quantity-limits', tone: 'warning' };
    case 'source_cancelled':
      return { title: 'Cancelled in the shop', subtitle, icon: 'remove-shopping-cart', tone: 'warning' };
    case 'import_failed':
      return {
        title: isWriteBackFailure(content) ? 'Shop not updated' : 'Import failed',
        subtitle,
        icon: 'cloud-off',
        tone: 'danger',
      };
  }
}

function describeCancellation(status: OrderStatus): string {
  if (canRestockOrder(status))
    return 'The order had already left. Stop the delivery, then restock its boxes, which cancels it here too.';
  return SHIPPED_STATUSES.includes(status)
    ? 'The order has been delivered. Ask the customer to return the goods.'
    : 'The order was already packed, and is now cancelled here too. Unpack its boxes and put the goods back.';
}

/** Says what happened, as paragraphs. */
export function describeIncident(content: IncidentContent, formatLength: DistanceFormatter): string[] {
  switch (content.type) {
    case 'flagged_checkin': {
      const distance =
        content.distanceM === null ? '' : ` The driver checked in ${formatLength(content.distanceM)} away.`;
      return compact([
        `${checkInFlagLabels[content.flag]}.${distance}`,
        content.note && `Driver's note: “${content.note}”`,
      ]);
    }
    case 'failed_delivery':
      return [
        `${failReasonLabels[content.failReason]}. The order needs another attempt, or must go back into stock.`,
      ];
    case 'rejected_command':
      return describeRejectedCommand(content);
    case 'negative_stock':
      return [
        `On hand is ${formatNumber(content.onHand)}. A receipt may still be waiting on someone's phone. If not, count the product.`,
      ];
    case 'recount_required':
      return [
        content.cause === 'short_pick'
          ? 'A picker found fewer than the stock figure says. Count the product to correct it.'
          : 'Stock moved just before the last count, and was only reported afterwards. Count it again to be sure.',
      ];
    case 'short_pick':
      return [
        ...content.lines.map(({ productName, binCode, qty, qtyPicked }) => {
          const binText = binCode ? ` in bin ${binCode}` : '';
          return `${productName}: found ${formatPartOfWhole(qtyPicked, qty)}${binText}.`;
        }),
        `The order waits in its tote on ${content.pickListNumber}.`,
      ];
    case 'source_cancelled':
      return [describeCancellation(content.orderStatus)];
    case 'import_failed':
      return [getProblemMessage(content.problem)];
  }
}
