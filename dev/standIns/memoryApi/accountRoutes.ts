import { mapValues, pull } from 'es-toolkit';

import { authEndpoints } from '@/domain/auth/endpoints';
import { hasPermission } from '@/domain/auth/permissions';
import { companyEndpoints } from '@/domain/company/endpoints';
import { companyReplySchema } from '@/domain/company/schemas';
import { dashboardEndpoints } from '@/domain/dashboard/endpoints';
import { dashboardSchema, orderFigureSchema } from '@/domain/dashboard/schemas';
import { summarizeProduct } from '@/domain/inventory/stockChanges';
import { locationEndpoints } from '@/domain/locations/endpoints';
import { notificationEndpoints } from '@/domain/notifications/endpoints';
import { deviceSchema } from '@/domain/notifications/schemas';
import { orderStatusSchema, type OrderStatus } from '@/domain/orders/transitions';
import { todoEndpoints } from '@/domain/todos/endpoints';
import { todoSchema, type Todo } from '@/domain/todos/schemas';

import { createPage, createRecord, getRecord } from './records';
import { defineMemoryRoute, type MemoryContext } from './route';

function listOwnTodos({ data, user }: MemoryContext): Todo[] {
  return data.todos.filter((todo) => todo.userId === user.id);
}

export const accountRoutes = [
  defineMemoryRoute(authEndpoints.getProfile, ({ user }) => user),
  defineMemoryRoute(companyEndpoints.getCompany, () =>
    createRecord(companyReplySchema, {
      name: 'Harbour Goods',
      timeZone: 'UTC',
      currency: 'GBP',
      unitSystem: 'metric',
    }),
  ),
  defineMemoryRoute(locationEndpoints.listLocations, ({ data }) => createPage([data.location])),
  defineMemoryRoute(notificationEndpoints.listNotifications, ({ data }) => createPage(data.notifications)),
  defineMemoryRoute(notificationEndpoints.registerDevice, ({ user }, { body }) =>
    createRecord(deviceSchema, { ...body, userId: user.id }),
  ),
  defineMemoryRoute(
    dashboardEndpoints.getDashboard,
    ({ data: { date, orders, products }, user }, { query }) => {
      function countOrders(...statuses: OrderStatus[]): number {
        return orders.filter((order) => statuses.includes(order.status)).length;
      }
      if (!hasPermission(user.role, 'orders.read')) return createRecord(dashboardSchema, { date });
      return createRecord(dashboardSchema, {
        date,
        locationId: query.locationId ?? null,
        lowStockCount: products.filter((product) => summarizeProduct(product).isLowStock).length,
        todayOrderCounts: mapValues(orderStatusSchema.enum, (status) => countOrders(status)),
        orderCounts: {
          ...mapValues(orderFigureSchema.enum, () => 0),
          inTransit: countOrders('dispatched', 'out_for_delivery'),
          pendingLabel: orders.filter(
            ({ labelStatus }) => labelStatus === 'pending' || labelStatus === 'failed',
          ).length,
          toConfirm: countOrders('new'),
          toDispatch: countOrders('labelled'),
        },
      });
    },
  ),
  defineMemoryRoute(todoEndpoints.listTodos, (context) => createPage(listOwnTodos(context))),
  defineMemoryRoute(todoEndpoints.createTodo, ({ data, user }, { body }) => {
    const todo = createRecord(todoSchema, { ...body, userId: user.id });
    data.todos.unshift(todo);
    return todo;
  }),
  defineMemoryRoute(todoEndpoints.updateTodo, (context, { params, body }) =>
    Object.assign(getRecord(listOwnTodos(context), params.id), { done: body.done }),
  ),
  defineMemoryRoute(todoEndpoints.deleteTodo, (context, { params }) => {
    const todo = getRecord(listOwnTodos(context), params.id);
    pull(context.data.todos, [todo]);
    return todo;
  }),
];
