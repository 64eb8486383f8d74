import { getPickItems } from '@/domain/picking/pickList';
import { createPickEntry } from '@/lib/picking/pickScans';
import { getTestDate, TEST_SIGNATURE } from '@/tests/helpers/deliveries';
import { createDispatchBody } from '@/tests/helpers/dispatch';

/**
 * Returns the API operations of the concurrency property test. Each takes generated integers, from which it
 * derives its target and quantities, and returns the reply, or nothing when no record is in the needed state.
 */
export function createRandomOperations({ manager, driver, pool }, { productIds, locationIds, customerId }) {
  function pickItem(items, index: number) {
    return items[index % items.length];
  }

  /** Returns few matches, so that concurrent operations often choose the same record. */
  async function selectIds(fromClause: string) {
    const { rows } = await pool.query(`select id from ${fromClause} order by id limit 3`);
    return rows.map((row) => row.id);
  }

  function postBody(path: string, body = {}) {
    return manager.sendRequest('POST', path, { body });
  }

  /** Two distinct products in either order, which would deadlock without ordered locking. */
  function createLines([first, second], qtyField = 'qty', qtyFactor = 1) {
    return [first, first + 1 + (second % (productIds.length - 1))].map((productIndex) => ({
      productId: pickItem(productIds, productIndex),
      [qtyField]: (1 + ((productIndex + second) % 3)) * qtyFactor,
    }));
  }

  function createStockBody(inputs, qtyField?: string, qtyFactor?: number) {
    return {
      locationId: pickItem(locationIds, inputs[2]),
      lines: createLines(inputs, qtyField, qtyFactor),
      occurredAt: new Date(Date.now() - inputs[0]).toISOString(),
    };
  }

  function defineOperation(resource: string, condition: string, sendOperation) {
    return async (inputs) => {
      const id = pickItem(await selectIds(`${resource.replace('-', '_')} where ${condition}`), inputs[2]);
      const reply = id && (await manager.sendRequest('GET', `/${resource}/${id}`));
      // A concurrent operation can remove a stop before it is read.
      return reply?.status === 200 ? sendOperation(reply.body, inputs) : reply;
    };
  }

  function defineAction(resource: string, action: string, condition: string, createBody = () => ({})) {
    return defineOperation(resource, condition, async (record, inputs) =>
      postBody(`/${resource}/${record.id}/${action}`, await createBody(record, inputs)),
    );
  }

  function defineBulkAction(action: string, status: string) {
    return async () => {
      const orderIds = await selectIds(`orders where status = '${status}'`);
      return orderIds.length > 0 && postBody(`/orders/bulk-${action}`, { orderIds: orderIds.reverse() });
    };
  }

  const reasonBody = { reason: 'Property test' };
  const pickableCondition = `status = 'confirmed' and not is_backordered
    and id not in (select order_id from pick_list_orders where released_at is null)`;
  const openStopCondition = `removed_at is null and status in ('pending', 'arrived')`;

  return {
    createOrder: (inputs) =>
      postBody('/orders', {
        customerId,
        channel: 'phone',
        fulfillmentMethod: pickItem(['own_delivery', 'own_delivery', 'pickup'], inputs[1]),
        fulfillmentLocationId: pickItem(locationIds, inputs[2]),
        shipAddress: '1 High Street',
        lines: createLines(inputs),
      }),
    confirmOrder: defineAction('orders', 'confirm', `status = 'new'`, () => ({ allowBackorder: true })),
    confirmOrders: defineBulkAction('confirm', 'new'),
    packOrder: defineAction('orders', 'pack', `status = 'confirmed' and not is_backordered`),
    packOrders: defineBulkAction('pack', 'confirmed'),
    packScannedOrder: defineAction(
      'orders',
      'pack',
      `status = 'confirmed' and not is_backordered`,
      ({ lines }) => ({
        boxes: lines.map(({ productId, qty }) => ({ items: [{ productId, qty }] })),
      }),
    ),
    labelOrders: defineBulkAction('label', 'packed'),
    unpackOrder: defineAction('orders', 'unpack', `status in ('packed', 'labelled')`),
    cancelOrder: defineAction('orders', 'cancel', `status in ('confirmed', 'labelled')`, () => reasonBody),
    splitOrder: defineAction('orders', 'split', `status = 'confirmed'`, ({ version, lines }) => ({
      version,
      lines: [{ lineId: lines[0].id, qty: 1 }],
    })),
    editOrder: defineOperation('orders', `status = 'confirmed'`, ({ id, version }, inputs) => {
      const { lines, locationId } = createStockBody(inputs);
      const body = { version, lines, fulfillmentLocationId: locationId, allowBackorder: true };
      return manager.sendRequest('PATCH', `/orders/${id}`, { body });
    }),
    dispatchOrder: defineOperation(
      'orders',
      `status = 'labelled'`,
      (order) => order.shipment && postBody('/dispatch/confirm', createDispatchBody(order)),
    ),
    restockOrder: defineAction('orders', 'restock', `status = 'dispatched'`, ({ boxes }) => ({
      boxMarks: boxes.map((box) => box.mark),
    })),
    deliverOrder: defineAction(
      'orders',
      'deliver',
      `status = 'dispatched' and fulfillment_method = 'pickup'`,
    ),

    createPickList: defineOperation('orders', pickableCondition, async ({ id, fulfillmentLocationId }) =>
      postBody('/pick-lists', {
        locationId: fulfillmentLocationId,
        orderIds: [id, ...(await selectIds(`orders where ${pickableCondition}`))],
        skipUnavailable: true,
      }),
    ),
    recordPicks: defineAction(
      'pick-lists',
      'picks',
      `status in ('picking', 'picked')`,
      ({ lines }, inputs) => ({
        entries: getPickItems({ lines }).map((item) =>
          createPickEntry(item, inputs[0] % 2, inputs[1] % 4 > 0),
        ),
        occurredAt: createStockBody(inputs).occurredAt,
      }),
    ),
    putBackPicks: defineAction('pick-lists', 'picks', 'is_open', (list) => ({
      entries: getPickItems(list).map((item) => createPickEntry(item, -item.qtyToPutBack)),
    })),
    assignPickList: defineAction('pick-lists', 'assign', 'is_open', () => ({ assigneeId: manager.user.id })),
    cancelPickList: defineAction('pick-lists', 'cancel', `status in ('picking', 'picked')`),
    removePickListOrder: defineOperation('pick-lists', 'is_open', ({ id, orders }, inputs) =>
      postBody(`/pick-lists/${id}/orders/${pickItem(orders, inputs[0]).orderId}/remove`),
    ),
    splitShortOrder: defineOperation(
      'pick-lists',
      `status in ('picking', 'picked')`,
      async (list, inputs) => {
        const item = pickItem(getPickItems(list), inputs[0]);
        const reply = await postBody(`/pick-lists/${list.id}/picks`, {
          entries: [createPickEntry(item, 0, true)],
        });
        return reply.status === 200 ? postBody(`/pick-lists/${list.id}/orders/${item.orderId}/split`) : reply;
      },
    ),

    createRoute: defineOperation(
      'orders',
      `fulfillment_method = 'own_delivery' and status in ('labelled', 'dispatched') and id not in (select order_id from stops where ${openStopCondition})`,
      async ({ id, fulfillmentLocationId: locationId }) => {
        const reply = await postBody('/routes', {
          date: getTestDate(),
          locationId,
          driverId: driver.user.id,
          orderIds: [id],
        });
        return reply.status === 200 ? postBody(`/routes/${reply.body.id}/publish`) : reply;
      },
    ),
    startRoute: defineAction('routes', 'start', `status = 'active'`),
    moveStops: defineAction('routes', 'move-stops', `status = 'active'`, async ({ id, locationId }) => ({
      stopIds: await selectIds(
        `stops where status = 'pending' and removed_at is null
          and route_id in (select id from routes where id <> '${id}' and location_id = '${locationId}')`,
      ),
    })),
    checkInStop: defineAction('stops', 'checkin', openStopCondition, () => ({ note: 'At the door' })),
    signStop: defineAction(
      'stops',
      'signature',
      `status = 'arrived' and removed_at is null`,
      () => TEST_SIGNATURE,
    ),
    failStop: defineAction('stops', 'fail', openStopCondition, () => ({ reason: 'absent' })),

    createReturn: defineOperation('orders', `status = 'delivered'`, ({ id, lines }, inputs) => {
      const { productId, qty } = pickItem(lines, inputs[0]);
      const condition = pickItem(['resellable', 'damaged'], inputs[1]);
      return postBody('/returns', { ...reasonBody, orderId: id, lines: [{ productId, qty, condition }] });
    }),
    checkInReturn: defineAction('returns', 'checkin', `status = 'open'`, (_, inputs) => ({
      locationId: pickItem(locationIds, inputs[0]),
    })),

    createPurchaseOrder: (inputs) =>
      postBody('/purchase-orders', {
        ...createStockBody(inputs, 'qtyOrdered', 4),
        supplier: 'Supplier',
        expectedDate: getTestDate(),
      }),
    postReceipt: defineOperation(
      'purchase-orders',
      `status in ('open', 'partial')`,
      ({ id, lines }, inputs) =>
        postBody('/receipts', {
          ...createStockBody(inputs),
          poId: id,
          confirmOverReceipt: true,
          lines: lines.map((line) => ({ poLineId: line.id, qty: 3 })),
        }),
    ),
    editPurchaseOrder: defineOperation('purchase-orders', `status = 'open'`, ({ id, version }, inputs) => {
      const body = { version, lines: createLines(inputs, 'qtyOrdered', 4) };
      return manager.sendRequest('PATCH', `/purchase-orders/${id}`, { body });
    }),
    reverseReceipt: defineOperation('purchase-orders', `status = 'partial'`, ({ receipts }, inputs) =>
      postBody(`/receipts/${pickItem(receipts, inputs[0]).id}/reverse`, reasonBody),
    ),

    postCount: (inputs) => postBody('/stock/counts', createStockBody(inputs, 'qtyCounted', 8)),
    postAdjustment: (inputs) =>
      postBody('/stock/adjustments', { ...createStockBody(inputs), ...reasonBody, direction: 'add' }),
    editReorderPoint: defineOperation('products', 'true', ({ id, version }, inputs) =>
      manager.sendRequest('PATCH', `/products/${id}`, { body: { version, reorderPoint: inputs[0] % 20 } }),
    ),
    postCounterSale: (inputs) => postBody('/stock/counter-sales', createStockBody(inputs)),
    // Of concurrent runs at one location, the later ones count into the stocktake that the first one started.
    async postStocktake(inputs) {
      const { locationId, ...countBody } = createStockBody(inputs, 'qty', 8);
      await postBody('/stocktakes', { locationId });
      const [{ id }] = (await manager.get(`/stocktakes?locationId=${locationId}`)).items;
      const countReply = await postBody(`/stocktakes/${id}/counts`, countBody);
      if (countReply.status !== 200) return countReply;
      return postBody(`/stocktakes/${id}/post`, {
        version: countReply.body.stocktake.version,
        uncountedAction: 'keep',
      });
    },
    sendTransfer: (inputs) =>
      postBody('/transfers', {
        fromLocationId: pickItem(locationIds, inputs[2]),
        toLocationId: pickItem(locationIds, inputs[2] + 1),
        lines: createLines(inputs),
      }),
    cancelTransfer: defineAction('transfers', 'cancel', `status = 'in_transit'`),
    receiveTransfer: defineAction('transfers', 'receive', `status = 'in_transit'`, ({ lines }) => ({
      lines: [{ productId: lines[0].productId, qty: 1 }],
      closeShort: true,
    })),
  };
}
