import { useState, type ReactNode } from 'react';

import { Banner, ListRow, Section, Sheet, Stack, StatusChip, Text } from '@/components/core';
import { allocateStock } from '@/domain/orders/allocation';
import type { Order } from '@/domain/orders/schemas';
import { getUnreservedMoves, validateSplit } from '@/domain/orders/split';
import { useLocations } from '@/hooks/useLocations';
import { useConfirmOrder, useSplitOrder, useUpdateOrder } from '@/hooks/useOrderMutations';
import { useLineHints } from '@/hooks/useOrders';
import { formatNumber } from '@/lib/format';
import { getErrorMessage } from '@/lib/messages';

import { getAvailableAt, type ProductShortage } from '../shortages';
import { showSplitToast } from '../showSplitToast';
import { useStepRunner } from '../useStepRunner';

interface ShortageSheetProps {
  order: Order;
  shortages: readonly ProductShortage[];
  onClose: () => void;
}

function ShortageRow({ shortage }: { shortage: ProductShortage }): ReactNode {
  const { name, sku, qtyRequired, qtyAvailable, otherLocations } = shortage;
  const otherStock = otherLocations.map(
    (location) => `${formatNumber(location.available)} at ${location.name}`,
  );
  return (
    <ListRow
      title={name}
      subtitle={sku}
      trailing={
        <StatusChip
          label={`${formatNumber(qtyRequired - qtyAvailable)} short`}
          tone="warning"
          icon="trending-down"
        />
      }
    >
      <Text color="subtle">
        {`${formatNumber(qtyRequired)} needed, ${formatNumber(qtyAvailable)} available. ${otherStock.join(', ') || 'None at other locations'}.`}
      </Text>
    </ListRow>
  );
}

/** Explains why an order could not be confirmed, and offers each way to confirm it in one tap. */
export function ShortageSheet({ order, shortages, onClose }: ShortageSheetProps): ReactNode {
  const confirmOrder = useConfirmOrder();
  const splitOrder = useSplitOrder();
  const updateOrder = useUpdateOrder();
  const { runStep, isRunning } = useStepRunner();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const locations = useLocations().data ?? [];
  const lines = order.lines.flatMap(({ productId, qty }) => (productId ? { productId, qty } : []));
  const hints = useLineHints(
    order.customerId,
    lines.map((line) => line.productId),
  );

  const stockedLocations = locations.filter(({ id }) => {
    const supplyByProductId = new Map(
      [...hints].map(([productId, hint]) => [productId, getAvailableAt(hint, id)]),
    );
    return (
      id !== order.fulfillmentLocationId && allocateStock(lines, supplyByProductId).shortages.length === 0
    );
  });
  const unavailableIds = shortages.flatMap(({ productId, qtyAvailable }) =>
    qtyAvailable === 0 ? productId : [],
  );
  const hasAvailableUnits = lines.some((line) => !unavailableIds.includes(line.productId));

  const params = { id: order.id };
  const options = { onError: (error: unknown) => setErrorMessage(getErrorMessage(error)) };

  async function confirmAsBackorder(isSplit: boolean): Promise<void> {
    const backorder = await confirmOrder.submit({ params, body: { allowBackorder: true } }, options);
    if (!backorder) return;
    const moves = getUnreservedMoves(backorder.lines);
    // Stock can have changed since the refusal, leaving nothing to split.
    if (isSplit && !validateSplit(backorder, moves)) {
      const reply = await splitOrder.submit({ params, body: { version: backorder.version, lines: moves } });
      if (reply) showSplitToast(reply);
    }
    onClose();
  }

  async function confirmAtLocation(fulfillmentLocationId: string): Promise<void> {
    const body = { version: order.version, fulfillmentLocationId };
    if (!(await updateOrder.submit({ params, body }, options))) return;
    await confirmOrder.submit({ params, body: {} });
    onClose();
  }

  const locationName = locations.find(({ id }) => id === order.fulfillmentLocationId)?.name;
  const isPickup = order.fulfillmentMethod === 'pickup';
  return (
    <Sheet isOpen title="Not enough stock" subtitle={locationName && `At ${locationName}`} onClose={onClose}>
      <Section>
        {shortages.map((shortage) => (
          <ShortageRow key={shortage.productId} shortage={shortage} />
        ))}
      </Section>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Section title="Choose how to confirm it" variant="plain">
        <Stack gap="sm">
          <ListRow
            isCard
            icon="hourglass-empty"
            title="Confirm as backorder"
            subtitle="Reserve what there is and wait for the rest"
            isDisabled={isRunning}
            onPress={() => runStep(() => confirmAsBackorder(false))}
          />
          {hasAvailableUnits && (
            <ListRow
              isCard
              icon="call-split"
              title="Split the order"
              subtitle="Send what there is now and backorder the rest"
              isDisabled={isRunning}
              onPress={() => runStep(() => confirmAsBackorder(true))}
            />
          )}
          {stockedLocations.map(({ id, name }) => (
            <ListRow
              key={id}
              isCard
              icon="warehouse"
              title={`${isPickup ? 'Collect' : 'Send'} from ${name}`}
              subtitle="Everything is in stock there"
              isDisabled={isRunning}
              onPress={() => runStep(() => confirmAtLocation(id))}
            />
          ))}
        </Stack>
      </Section>
    </Sheet>
  );
}
