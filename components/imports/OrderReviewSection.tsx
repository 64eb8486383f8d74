import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner, Button, ButtonGroup, Section, Stack, Text } from '@/components/core';
import type {
  OrderReview,
  ReviewReason,
  SettleReview,
  SourceChange,
  SourceField,
} from '@/domain/imports/review';
import type { Order } from '@/domain/orders/schemas';
import { useOrderReview, useSettleOrderReview } from '@/hooks/useImports';
import { usePermission } from '@/hooks/useSession';
import { formatCount, formatEnumLabel } from '@/lib/format';
import { editBlockerMessages } from '@/lib/messages/imports';

const fieldLabels: Record<SourceField, string> = {
  lines: 'Items',
  shipName: 'Recipient',
  shipPhone: 'Phone',
  shipAddress: 'Address',
  fulfillmentMethod: 'Delivery method',
  amountDue: 'Cash to collect',
  note: 'Note',
};

const reasonMessages: Record<ReviewReason, string> = {
  edited: 'This order was edited there after it was imported.',
  reopened:
    'This order was cancelled there, but the last import lists it as open. If it is, copy it to a new order.',
  closed_earlier: 'An earlier export listed this order as shipped or cancelled. Check it before you send it.',
  unpaid: 'This order is no longer marked as paid there. Check the payment before you send it.',
  shipped: 'This order is marked as shipped there. Cancel it here if it has already gone.',
  fulfilled_by_marketplace: 'The marketplace now ships this order itself. Cancel it here.',
  nothing_to_ship: 'This order has nothing left to ship there. Check it before you send it.',
};

function Difference({ field, before, after }: SourceChange['differences'][number]): ReactNode {
  function formatValue(value: string | null): string {
    if (!value) return 'None';
    return field === 'fulfillmentMethod' ? formatEnumLabel(value) : value;
  }

  const separator = field === 'lines' ? '\n' : ' ';
  return (
    <Stack gap="xs">
      <Text variant="labelSmall" color="muted">
        {fieldLabels[field]}
      </Text>
      <Text color="muted">{`Was:${separator}${formatValue(before)}`}</Text>
      <Text color="accent">{`Now:${separator}${formatValue(after)}`}</Text>
    </Stack>
  );
}

function SourceChangeSection({
  orderId,
  review: { change, version },
}: {
  orderId: string;
  review: OrderReview;
}): ReactNode {
  const canSettle = usePermission('orders.manage');
  const settleReview = useSettleOrderReview();
  const differences = change?.differences ?? [];
  const canApply = differences.length > 0 && !change?.blocker;

  function submitDecision(action: SettleReview['action']): void {
    void settleReview.submit({ params: { id: orderId }, body: { action, version } });
  }

  return (
    <Section title={`Changed in ${change?.connectionName ?? 'the shop'}`} variant="padded">
      <Text variant="bodyLarge">{reasonMessages[change?.reason ?? 'edited']}</Text>
      {differences.map((difference) => (
        <Difference key={difference.field} {...difference} />
      ))}
      {!canSettle && <Banner tone="warning" message="Ask the office before you send this order." />}
      {canSettle && change?.blocker ? (
        <Banner tone="warning" message={editBlockerMessages[change.blocker]} />
      ) : null}
      {canSettle && (
        <ButtonGroup>
          <Button
            isCompact
            variant="secondary"
            label={canApply ? 'Keep as it is' : 'Mark as reviewed'}
            isDisabled={settleReview.isPending}
            onPress={() => submitDecision('dismiss')}
          />
          {change?.blocker === 'unmapped' && (
            <Button
              isCompact
              variant="outlined"
              label="Map SKUs"
              onPress={() => router.push(`/sku-mapping?orderId=${orderId}`)}
            />
          )}
          {canApply && (
            <Button
              isCompact
              variant="outlined"
              label="Apply changes"
              isDisabled={settleReview.isPending}
              onPress={() => submitDecision('apply')}
            />
          )}
        </ButtonGroup>
      )}
    </Section>
  );
}

function PendingReview({ order }: { order: Order }): ReactNode {
  const review = useOrderReview(order.id).data;
  const unmappedCount = order.status === 'new' ? order.lines.filter((line) => !line.productId).length : 0;
  return (
    <>
      {unmappedCount > 0 && (
        <Banner
          tone="warning"
          icon="link-off"
          title={`${formatCount(unmappedCount, 'item matches', 'items match')} no product`}
          message="The order can be confirmed once every item is mapped."
        />
      )}
      {review && (review.change !== null || unmappedCount === 0) && (
        <SourceChangeSection orderId={order.id} review={review} />
      )}
    </>
  );
}

/** Says why an order has `needsReview`, and lets the office settle a change at its source. */
export function OrderReviewSection({ order }: { order: Order }): ReactNode {
  return order.needsReview ? <PendingReview order={order} /> : null;
}
