import { vi } from 'vitest';

import { createTestRoute, TEST_SIGNATURE } from '@/tests/helpers/deliveries';
import { createTestConnection } from '@/tests/helpers/imports';
import { createReceiptBody } from '@/tests/helpers/purchasing';
import { advanceOrder, createTestProduct } from '@/tests/helpers/records';

/**
 * Performs work through the API, and records each input in `facts`, from which `expectedReports.ts` computes
 * the reports. Only ids and numbers are taken from replies. A line is `[product, qty]`; every unit costs 10.
 */
export function createRecorder(company) {
  const { manager } = company;
  const facts = {
    products: [],
    orders: [],
    movements: [],
    transits: [],
    visits: [],
    returns: [],
    purchases: [],
  };
  const formatLines = (lines) => lines.map(([product, qty]) => ({ productId: product.id, qty }));
  const getOrder = (order) => manager.get(`/orders/${order.id}`);
  const getNow = () => new Date().toISOString();

  function addFact(list, fact) {
    list.push(fact);
    return fact;
  }

  function recordLines(list, lines, sign, fields) {
    list.push(...lines.map(([product, qty]) => ({ product, qty: sign * qty, ...fields })));
  }

  return {
    facts,
    async createProduct(fields) {
      const { id } = await createTestProduct(company, { ...fields, onHand: null });
      return addFact(facts.products, { id, unitCost: null, ...fields });
    },
    async addStock(locationId, occurredAt, lines) {
      await manager.post('/stock/adjustments', {
        locationId,
        occurredAt,
        direction: 'add',
        reason: 'Found',
        lines: formatLines(lines),
      });
      recordLines(facts.movements, lines, 1, { locationId, occurredAt });
    },
    async sellAtCounter(locationId, occurredAt, lines) {
      await manager.post('/stock/counter-sales', { locationId, occurredAt, lines: formatLines(lines) });
      recordLines(facts.movements, lines, -1, { locationId, occurredAt, isSale: true });
    },
    async sendTransfer(fromLocationId, toLocationId, occurredAt, lines) {
      recordLines(facts.movements, lines, -1, { locationId: fromLocationId, occurredAt });
      recordLines(facts.transits, lines, 1, { locationId: toLocationId, occurredAt });
      // This endpoint takes no `occurredAt`, and uses the clock of the API, which runs in this process.
      vi.setSystemTime(occurredAt);
      return manager
        .post('/transfers', { fromLocationId, toLocationId, lines: formatLines(lines) })
        .finally(vi.useRealTimers);
    },
    async receiveTransfer({ id, toLocationId: locationId }, occurredAt, lines) {
      await manager.post(`/transfers/${id}/receive`, { occurredAt, lines: formatLines(lines) });
      recordLines(facts.movements, lines, 1, { locationId, occurredAt });
      recordLines(facts.transits, lines, -1, { locationId, occurredAt });
    },
    /** Imports the order, because only an import can set `createdAt` and `currency`. */
    async placeOrder(locationId, createdAt, lines, { channel = 'web', currency = 'USD' } = {}) {
      const connection = await createTestConnection(company, { channel, fulfillmentLocationId: locationId });
      const sourceLines = lines.map(([{ sku }, qty]) => ({ sku, qty, unitPrice: '10.00' }));
      const sourceOrder = {
        number: '1',
        createdAt,
        currency,
        customer: { name: 'Ada Byrne' },
        shipAddress: '2 Mill Lane',
        lines: sourceLines,
      };
      await connection.uploadFile(JSON.stringify([sourceOrder]));
      const { id, number } = await connection.getOrder('1');
      return addFact(facts.orders, { id, number, locationId, createdAt, lines, channel, currency });
    },
    async editOrder(order, changes) {
      await manager.patch(`/orders/${order.id}`, { ...changes, version: (await getOrder(order)).version });
      Object.assign(order, changes, { locationId: changes.fulfillmentLocationId ?? order.locationId });
    },
    /** Moves the order's last line to a new part. */
    async splitOrder(order) {
      const { version, lines } = await getOrder(order);
      const movedLine = order.lines.pop();
      const { parts } = await manager.post(`/orders/${order.id}/split`, {
        version,
        lines: [{ lineId: lines.at(-1).id, qty: movedLine[1] }],
      });
      const { id, number } = parts.at(-1);
      return addFact(facts.orders, { ...order, id, number, root: order, lines: [movedLine] });
    },
    async cancelOrder(order) {
      await advanceOrder(company, order, 'cancelled');
      order.isCancelled = true;
    },
    async dispatchOrder(order, occurredAt) {
      const { boxes, shipment } = await advanceOrder(company, await getOrder(order), 'labelled');
      const boxMarks = boxes.map((box) => box.mark);
      await manager.post('/dispatch/confirm', {
        orderId: order.id,
        boxMarks,
        trackingNo: shipment.trackingNo,
        occurredAt,
      });
      recordLines(facts.movements, order.lines, -1, {
        locationId: order.locationId,
        occurredAt,
        isSale: true,
      });
      Object.assign(order, { boxMarks, dispatchedAt: occurredAt });
    },
    async restockOrder(order) {
      await manager.post(`/orders/${order.id}/restock`, { boxMarks: order.boxMarks });
      recordLines(facts.movements, order.lines, 1, {
        locationId: order.locationId,
        occurredAt: getNow(),
        isSale: true,
      });
      order.dispatchedAt = undefined;
    },
    /** Delivers the order on a route of its own, unless `failReason` is given. */
    async visitOrder(order, driver, occurredAt, failReason?) {
      const { stops } = await createTestRoute(company, {
        orders: [order],
        driverId: driver.user.id,
        locationId: order.locationId,
      });
      const path = `/stops/${stops[0].id}`;
      await driver.post(`${path}/checkin`, { note: 'At the door', occurredAt });
      if (failReason) await driver.post(`${path}/fail`, { reason: failReason, occurredAt });
      else await driver.post(`${path}/signature`, { ...TEST_SIGNATURE, occurredAt });
      facts.visits.push({ order, locationId: order.locationId, driver: driver.user, occurredAt, failReason });
    },
    async returnItems(order, reason, reasonGroup, lines, condition = 'resellable') {
      const { id } = await manager.post('/returns', {
        orderId: order.id,
        reason,
        lines: formatLines(lines).map((line) => ({ ...line, condition })),
      });
      return addFact(facts.returns, {
        id,
        locationId: order.locationId,
        createdAt: getNow(),
        reasonGroup,
        lines,
        condition,
      });
    },
    async cancelReturn(customerReturn) {
      await manager.post(`/returns/${customerReturn.id}/cancel`);
      customerReturn.isCancelled = true;
    },
    async placePurchaseOrder(supplier, locationId, expectedDate, lines) {
      const reply = await manager.post('/purchase-orders', {
        supplier,
        locationId,
        expectedDate,
        lines: lines.map(([{ id }, qty]) => ({ productId: id, qtyOrdered: qty })),
      });
      return addFact(facts.purchases, { reply, supplier, locationId, expectedDate, lines, receipts: [] });
    },
    async postponePurchaseOrder(purchase, expectedDate) {
      const path = `/purchase-orders/${purchase.reply.id}`;
      await manager.patch(path, { expectedDate, version: (await manager.get(path)).version });
      purchase.expectedDate = expectedDate;
    },
    async closePurchaseOrder(purchase) {
      await manager.post(`/purchase-orders/${purchase.reply.id}/close`, {});
      purchase.closedAt = getNow();
    },
    /** `quantities` holds one quantity per line of the purchase order. */
    async receiveGoods(purchase, occurredAt, quantities) {
      const { receipts } = await manager.post(
        '/receipts',
        createReceiptBody(purchase.reply, quantities, { occurredAt, confirmOverReceipt: true }),
      );
      const { id } = receipts.find((receipt) => Date.parse(receipt.occurredAt) === Date.parse(occurredAt));
      const lines = purchase.lines
        .map(([product], index) => [product, quantities[index]])
        .filter(([, qty]) => qty > 0);
      const movement = { locationId: purchase.locationId, occurredAt };
      recordLines(facts.movements, lines, 1, movement);
      return addFact(purchase.receipts, { id, occurredAt, quantities, lines, movement });
    },
    async reverseReceipt(receipt) {
      await manager.post(`/receipts/${receipt.id}/reverse`, { reason: 'Scanned twice' });
      recordLines(facts.movements, receipt.lines, -1, receipt.movement);
      receipt.isReversed = true;
    },
  };
}
