import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { customerSchema } from '@/domain/customers/schemas';
import { routeSchema, stopDetailSchema } from '@/domain/deliveries/schemas';
import { productSchema } from '@/domain/inventory/schemas';
import { locationSchema } from '@/domain/locations/schemas';
import { notificationPrefSchema } from '@/domain/notifications/schemas';
import { orderSchema } from '@/domain/orders/schemas';
import { purchaseOrderSchema } from '@/domain/purchasing/schemas';
import { customerReturnSchema } from '@/domain/returns/schemas';
import { todoSchema } from '@/domain/todos/schemas';
import { userSchema } from '@/domain/users/schemas';

/** The reply fields that scripts rely on, as `name:type`. The default type is `string`. */
const fieldsByRecord = {
  user: [userSchema, 'id authSub name role:warehouse|driver|office|manager homeLocationId active:boolean'],
  location: [locationSchema, 'id name address lat:number lng:number type:store|warehouse'],
  product: [productSchema, 'id sku barcode name description unitPrice reorderPoint:integer imageUrl'],
  stockLevel: [
    productSchema.shape.stockLevels.element,
    'productId locationId onHand:integer reserved:integer updatedAt',
  ],
  customer: [customerSchema, 'id name email phone defaultAddress createdAt'],
  order: [
    orderSchema,
    `id number channel:web|marketplace|phone|store externalRef customerId
     status:new|confirmed|packed|labelled|dispatched|out_for_delivery|delivered|cancelled|returned
     labelStatus:none|pending|ready|failed shipAddress lat:number lng:number createdAt updatedAt`,
  ],
  orderLine: [orderSchema.shape.lines.element, 'id orderId productId qty:integer unitPrice'],
  box: [orderSchema.shape.boxes.element, 'id orderId mark scannedAt'],
  shipment: [
    orderSchema.shape.shipment.unwrap(),
    'id orderId trackingNo status:ready|in_transit|delivered|failed dispatchedBy dispatchedAt',
  ],
  route: [routeSchema, 'id date driverId status:draft|active|done distanceKm:number etaMinutes:integer'],
  stop: [
    stopDetailSchema,
    `id routeId orderId seq:integer status:pending|arrived|delivered|failed checkInLat:number
     checkInLng:number checkInAt distanceM:integer note failReason:absent|refused|wrong_address`,
  ],
  signature: [stopDetailSchema.shape.signature.unwrap(), 'id stopId recipientName svgPath capturedAt'],
  purchaseOrder: [
    purchaseOrderSchema,
    'id number supplier locationId status:open|partial|received|closed expectedDate',
  ],
  purchaseOrderLine: [
    purchaseOrderSchema.shape.lines.element,
    'id poId productId qtyOrdered:integer qtyReceived:integer',
  ],
  customerReturn: [
    customerReturnSchema,
    'id orderId status:open|checked_in|cancelled reason createdBy createdAt',
  ],
  returnLine: [
    customerReturnSchema.shape.lines.element,
    'id returnId productId qty:integer condition:resellable|damaged',
  ],
  todo: [todoSchema, 'id userId text done:boolean createdAt'],
  notificationPref: [
    notificationPrefSchema,
    'userId type:new_order|pending_label|low_stock|route_assigned enabled:boolean',
  ],
};

/** A nullable field is an `anyOf` with its own type first. */
function formatType(property) {
  const { type, enum: values } = property.anyOf?.[0] ?? property;
  return values?.join('|') ?? [type].flat()[0];
}

test.each(Object.entries(fieldsByRecord))(
  'the %s record keeps its fields and types',
  (_name, [schema, fieldList]) => {
    const expectedTypes = fieldList.split(/\s+/).map((field) => {
      const [name, type = 'string'] = field.split(':');
      return [name, type];
    });
    const { properties } = z.toJSONSchema(schema, { io: 'input' });
    expect(mapValues(properties, formatType)).toMatchObject(Object.fromEntries(expectedTypes));
  },
);
