import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, ButtonGroup, Card, ListRow, NoteBanner, Section, Stack, Text } from '@/components/core';
import { BoxContents } from '@/components/packing/BoxContents';
import { getRefusedQty, isStopOpen } from '@/domain/deliveries/rules';
import type { Stop } from '@/domain/deliveries/schemas';
import { getBoxContents } from '@/domain/orders/boxContents';
import { useStopEtas, type RouteStop } from '@/hooks/deliveries/useDeliveries';
import { usePermission } from '@/hooks/useSession';
import { formatBoxCount, formatNumber, joinDetails } from '@/lib/format';
import { callPhoneNumber } from '@/lib/links';

import { formatWindow } from '../formatting';
import { CashDueRow } from './CashDueRow';
import { NavigateButton } from './NavigateButton';

export function StopAddressCard({ route, stop }: RouteStop): ReactNode {
  const eta = useStopEtas(route).get(stop.id);
  const { customerName, address, phone, note, deliveryWindow } = stop.order;
  const isPending = stop.status === 'pending';
  const timing = joinDetails([
    eta && `ETA ${eta.time}`,
    deliveryWindow && `${eta?.isLate ? 'Late for' : 'Window'} ${formatWindow(deliveryWindow)}`,
  ]);
  return (
    <>
      <Card aria-label="Customer">
        <Stack gap="xs">
          <Text variant="titleLarge">{customerName}</Text>
          <Text variant="bodyLarge" color="subtle" selectable>
            {address}
          </Text>
          {timing ? (
            <Text variant="titleSmall" color={eta?.isLate ? 'danger' : 'accent'} isTabular>
              {timing}
            </Text>
          ) : null}
        </Stack>
        {note ? <NoteBanner note={note} /> : null}
        {(isPending || phone !== null) && (
          <ButtonGroup>
            {isPending && <NavigateButton stop={stop} isCompact />}
            {phone ? (
              <Button
                label={phone}
                aria-label={`Call ${phone}`}
                icon="call"
                variant="secondary"
                isCompact
                onPress={() => callPhoneNumber(phone)}
              />
            ) : null}
          </ButtonGroup>
        )}
      </Card>
      {isStopOpen(stop) && <CashDueRow order={stop.order} />}
    </>
  );
}

export function StopItems({ stop: { orderId, order, refusedLines } }: { stop: Stop }): ReactNode {
  const canReadOrders = usePermission('orders.read');
  const orderAction = { label: 'Open order', onPress: () => router.navigate(`/order/${orderId}`) };
  const boxContents = getBoxContents(order);
  const isListedByBox = boxContents.filter((items) => items.length > 0).length > 1;
  return (
    <>
      <Section title="Items" action={canReadOrders ? orderAction : undefined}>
        {order.boxMarks.length > 0 && !isListedByBox && (
          <ListRow
            icon="inventory-2"
            title={formatBoxCount(order.boxMarks.length)}
            subtitle={order.boxMarks.join(', ')}
          />
        )}
        {order.lines.map(({ productId, name, sku, qty }) => {
          const qtyRefused = getRefusedQty(refusedLines, productId);
          return (
            <ListRow
              key={productId}
              title={name}
              subtitle={joinDetails([sku, qtyRefused > 0 && `${formatNumber(qtyRefused)} refused`])}
              value={`× ${formatNumber(qty)}`}
            />
          );
        })}
      </Section>
      {isListedByBox && (
        <Section title={formatBoxCount(order.boxMarks.length)}>
          {order.boxMarks.map((mark, index) => (
            <ListRow key={mark} icon="inventory-2" title={`Box ${index + 1}`} subtitle={mark}>
              <BoxContents items={boxContents[index]} />
            </ListRow>
          ))}
        </Section>
      )}
    </>
  );
}
