import { randomUUID } from 'node:crypto';

import { importEndpoints } from '@/domain/imports/endpoints';
import { summarizeRuns, type OrderResult } from '@/domain/imports/summary';
import { orderEndpoints } from '@/domain/orders/endpoints';
import { pickingEndpoints } from '@/domain/picking/endpoints';
import { returnEndpoints } from '@/domain/returns/endpoints';
import { validateNewReturn } from '@/domain/returns/rules';
import { customerReturnSchema, type CustomerReturn } from '@/domain/returns/schemas';
import { assertNoViolation } from '@/server/http/problems';

import { addOrder, type MemoryData } from './data';
import { createPage, createRecord, getRecord } from './records';
import { defineMemoryRoute } from './route';

function listOrderReturns({ returns }: MemoryData, orderId: string): CustomerReturn[] {
  return returns.filter((item) => item.orderId === orderId);
}

export const orderRoutes = [
  defineMemoryRoute(orderEndpoints.listOrders, ({ data }, { query: { status, search = '' } }) =>
    createPage(
      data.orders
        .filter((order) => status?.includes(order.status) ?? true)
        .filter((order) =>
          `${order.number} ${order.customerName}`.toLowerCase().includes(search.toLowerCase()),
        ),
    ),
  ),
  defineMemoryRoute(orderEndpoints.getOrder, ({ data }, { params }) => getRecord(data.orders, params.id)),
  defineMemoryRoute(importEndpoints.importOrders, ({ data }) => {
    const results = data.marketplaceOrders.map((fields): OrderResult =>
      data.orders.some((order) => order.externalRef === fields.externalRef)
        ? { outcome: 'skipped', reason: 'duplicate' }
        : { outcome: 'imported', orderId: addOrder(data, fields).id, needsReview: false },
    );
    return summarizeRuns([{ results, error: null }]);
  }),
  defineMemoryRoute(pickingEndpoints.listPickLists, () => createPage([])),
  defineMemoryRoute(returnEndpoints.listReturns, ({ data }) => createPage(data.returns)),
  defineMemoryRoute(returnEndpoints.listOrderReturns, ({ data }, { params }) => ({
    items: listOrderReturns(data, params.id),
  })),
  defineMemoryRoute(returnEndpoints.createReturn, ({ data, user }, { body }) => {
    const order = getRecord(data.orders, body.orderId);
    assertNoViolation(validateNewReturn(order, listOrderReturns(data, order.id), body.lines));
    const returnId = randomUUID();
    const customerReturn = createRecord(customerReturnSchema, {
      ...body,
      id: returnId,
      number: `RT-${1001 + data.returns.length}`,
      status: 'open',
      orderNumber: order.number,
      customerId: order.customerId,
      customerName: order.customerName,
      createdBy: user.id,
      createdByName: user.name,
      lines: body.lines.map((line) => {
        const { sku, name } = getRecord(data.products, line.productId);
        return { ...line, id: randomUUID(), returnId, sku, name };
      }),
    });
    data.returns.unshift(customerReturn);
    return customerReturn;
  }),
];
