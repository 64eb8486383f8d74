import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ActionBar, Banner, Button, ConfirmDialog, Text } from '@/components/core';
import { ScreenLayout, UnsavedChangesGuard } from '@/components/shell';
import { canEditOrderField, isLabelInvalidated } from '@/domain/orders/editRules';
import type { OrderField } from '@/domain/orders/requests';
import type { Order } from '@/domain/orders/schemas';
import { isTransitionAllowed } from '@/domain/orders/transitions';
import { formatMoney } from '@/lib/format';

import { OrderActionGate } from '../OrderActionGate';
import { getOrderHref } from '../orderLinks';
import { DeliveryFields } from './DeliveryFields';
import { LineFields } from './LineFields';
import { OrderCustomerFields } from './OrderCustomerFields';
import { sumValidLines, type OrderForm } from './orderFormValues';
import { useOrderEditor } from './useOrderEditor';

/** Names the side effects that saving the form would have. */
function useSaveWarning({ control }: OrderForm, order: Order): string {
  const [shipAddress, method, locationId, lines, amountDue] = useWatch({
    control,
    name: ['shipAddress', 'fulfillmentMethod', 'fulfillmentLocationId', 'lines', 'amountDue'],
  });
  const changedFields = compact<OrderField | false>([
    shipAddress.trim() !== order.shipAddress && 'shipAddress',
    Number(amountDue) !== Number(order.amountDue) && 'amountDue',
    method !== order.fulfillmentMethod && 'fulfillmentMethod',
  ]);
  const isLeavingRoute = method !== order.fulfillmentMethod || locationId !== order.fulfillmentLocationId;
  const isTotalChanged = (sumValidLines(lines) ?? order.total) !== order.total;
  return compact([
    isLabelInvalidated(order, changedFields) && 'The order will need a new label.',
    order.openRouteId && isLeavingRoute && 'It will be taken off its route.',
    isTotalChanged &&
      amountDue &&
      amountDue === order.amountDue &&
      `The amount to collect is still ${formatMoney(amountDue, order.currency)}.`,
  ]).join(' ');
}

function FormHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="titleLarge">
      {title}
    </Text>
  );
}

function EditOrderForm({ order, isDeliveryOnly }: { order: Order; isDeliveryOnly: boolean }): ReactNode {
  const { form, submitEdit, ...editor } = useOrderEditor(order);
  const saveWarning = useSaveWarning(form, order);
  const canEditLines = canEditOrderField(order, 'lines');

  return (
    <ScreenLayout
      title={`Edit ${order.number}`}
      backHref={getOrderHref(order.id)}
      footer={
        <ActionBar errorMessage={editor.errorMessage} hint={saveWarning}>
          <Button label="Save changes" isLoading={editor.isSaving} onPress={() => submitEdit(false)} />
        </ActionBar>
      }
    >
      {!isDeliveryOnly && canEditLines && (
        <>
          <FormHeading title="Items" />
          <LineFields form={form} currency={order.currency} editedOrder={order} />
        </>
      )}
      {!isDeliveryOnly && isTransitionAllowed(order.status, 'unpack') && (
        <Banner message="To change the items, unpack the order first." />
      )}
      <FormHeading title="Delivery" />
      <DeliveryFields
        form={form}
        currency={order.currency}
        canEditMethod={canEditOrderField(order, 'fulfillmentMethod')}
        canEditDestination={canEditOrderField(order, 'shipAddress')}
      />
      {!isDeliveryOnly && (
        <>
          <FormHeading title="Customer" />
          <OrderCustomerFields
            form={form}
            canEditCustomer={canEditOrderField(order, 'customerId')}
            canEditChannel={canEditOrderField(order, 'channel')}
          />
        </>
      )}
      <ConfirmDialog
        isOpen={editor.shortageMessage !== null}
        icon="hourglass-empty"
        title="Save as a backorder?"
        message={`${editor.shortageMessage} The order will wait for the rest.`}
        confirmLabel="Save as backorder"
        onConfirm={() => submitEdit(true)}
        onClose={editor.dismissShortage}
      />
      <UnsavedChangesGuard hasUnsavedChanges={editor.hasUnsavedChanges} />
    </ScreenLayout>
  );
}

export function EditOrderScreen({ id, section }: { id: string; section?: string }): ReactNode {
  return (
    <OrderActionGate
      id={id}
      action="edit"
      unavailableMessage="An order that is delivered, cancelled or returned can't be edited."
    >
      {(order) => <EditOrderForm order={order} isDeliveryOnly={section === 'delivery'} />}
    </OrderActionGate>
  );
}
