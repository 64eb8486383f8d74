import { compact } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';

import { ActionBar, Button, ListRow, QuantityStepper, Section, Text } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { sumLineValues } from '@/domain/common/money';
import { sumQty } from '@/domain/common/quantities';
import { splitOrderSchema } from '@/domain/orders/requests';
import type { Order, OrderLine } from '@/domain/orders/schemas';
import { divideOrder, getUnreservedMoves, validateSplit, type OrderPart } from '@/domain/orders/split';
import { DOUBLE_TAP_WINDOW_MS } from '@/hooks/useApiMutation';
import { useSplitOrder } from '@/hooks/useOrderMutations';
import { formatCount, formatMoney, formatNumber } from '@/lib/format';
import { getErrorMessage, getProblemMessage } from '@/lib/messages';
import { goBack } from '@/lib/navigation';
import { findCodeMessage } from '@/lib/validation/issueMessages';

import { OrderActionGate } from '../OrderActionGate';
import { getOrderHref } from '../orderLinks';
import { showSplitToast } from '../showSplitToast';

function PartSummary({
  title,
  part,
  order,
}: {
  title: string;
  part: OrderPart<OrderLine>;
  order: Order;
}): ReactNode {
  const isReserved = part.lines.every((line) => line.qtyReserved === line.qty);
  const details = compact([
    formatCount(sumQty(part.lines), 'unit'),
    order.status === 'confirmed' && (isReserved ? 'ready to pack' : 'backordered'),
    part.amountDue && `collect ${formatMoney(part.amountDue, order.currency)}`,
  ]);
  return (
    <ListRow
      title={title}
      subtitle={details.join(', ')}
      value={formatMoney(sumLineValues(part.lines), order.currency)}
    />
  );
}

function SplitOrderForm({ order }: { order: Order }): ReactNode {
  const splitOrder = useSplitOrder();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [qtyByLineId, setQtyByLineId] = useState<Record<string, number>>(() =>
    Object.fromEntries(
      getUnreservedMoves(order.isBackordered ? order.lines : []).map((move) => [move.lineId, move.qty]),
    ),
  );

  const body = {
    version: order.version,
    lines: order.lines.map(({ id }) => ({ lineId: id, qty: qtyByLineId[id] ?? 0 })),
  };
  const hasInvalidText = !splitOrderSchema.safeParse(body).success;
  const violation = hasInvalidText ? null : validateSplit(order, body.lines);
  const parts = hasInvalidText || violation ? null : divideOrder(order, body.lines);

  // The submit button appears where the one that opens this screen was, and the quantities can be prefilled.
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);

  function findFieldMessage(field: string): string | undefined {
    return findCodeMessage(violation?.errors?.find((error) => error.field === field)?.code);
  }

  async function handleSubmit(): Promise<void> {
    const reply = await splitOrder.submit(
      { params: { id: order.id }, body },
      { onError: (error) => setErrorMessage(getErrorMessage(error)) },
    );
    if (!reply) return;
    showSplitToast(reply);
    goBack(getOrderHref(order.id));
  }

  return (
    <ScreenLayout
      title={`Split ${order.number}`}
      backHref={getOrderHref(order.id)}
      footer={
        <ActionBar
          errorMessage={errorMessage}
          hint={
            parts
              ? null
              : (findFieldMessage('lines') ?? getProblemMessage(violation ?? { code: 'invalid_input' }))
          }
        >
          <Button
            icon="call-split"
            label="Split order"
            isDisabled={!parts || isOpening}
            isLoading={splitOrder.isPending}
            onPress={() => void handleSubmit()}
          />
        </ActionBar>
      }
    >
      <Text color="subtle">What you move becomes a separate order, which is packed and sent on its own.</Text>
      <Section title="Move to the new order">
        {order.lines.map(({ id, name, sku, qty, qtyReserved }, index) => (
          <ListRow
            key={id}
            title={name}
            subtitle={compact([sku, order.isBackordered && `${formatNumber(qtyReserved)} reserved`]).join(
              ' · ',
            )}
          >
            <QuantityStepper
              label={`Quantity of ${name}`}
              value={qtyByLineId[id] ?? 0}
              max={qty}
              total={qty}
              errorMessage={findFieldMessage(`lines.${index}.qty`)}
              onChange={(movedQty) => setQtyByLineId({ ...qtyByLineId, [id]: movedQty })}
              onInvalidText={() => setQtyByLineId({ ...qtyByLineId, [id]: NaN })}
            />
          </ListRow>
        ))}
      </Section>
      {parts && (
        <Section title="After the split">
          <PartSummary title={order.number} part={parts.kept} order={order} />
          <PartSummary title="New order" part={parts.moved} order={order} />
        </Section>
      )}
    </ScreenLayout>
  );
}

export function SplitOrderScreen({ id }: { id: string }): ReactNode {
  return (
    <OrderActionGate
      id={id}
      action="split"
      unavailableMessage="An order can be split before it is packed, if it has more than one unit."
    >
      {(order) => <SplitOrderForm order={order} />}
    </OrderActionGate>
  );
}
