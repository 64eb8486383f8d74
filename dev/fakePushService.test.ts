import { expect, test, vi } from 'vitest';

import { describeNotification } from '@/lib/push/alertTexts';

import { createFakePushService } from './fakePushService';

vi.mock('expo-crypto', () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));

const order = { orderId: 'o1', orderNumber: 'SO-1001' };

test.each([
  [{ type: 'new_order', ...order }, 'New order', '/order/o1'],
  [{ type: 'pending_label', labelStatus: 'pending', ...order }, 'Label pending', '/order/o1'],
  [
    { type: 'low_stock', productId: 'p1', locationId: 'l1', available: 2 },
    'Low stock',
    '/product/p1?locationId=l1',
  ],
  [
    { type: 'route_assigned', routeId: 'r1', date: '2027-03-02', stopCount: 3 },
    'Route assigned',
    '/route/r1',
  ],
])('an emitted $0.type becomes an alert for a subscribed handler only', async (content, title, path) => {
  const service = createFakePushService();
  const alerts = [];
  const unsubscribe = service.onMessage(
    (notification) => void alerts.push(describeNotification(notification)),
  );
  await service.emitNotification(content);
  unsubscribe();
  await service.emitNotification(content);

  expect(alerts).toMatchObject([{ title, target: { path } }]);
});
