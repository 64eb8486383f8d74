import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { createAlertBatcher } from './alertBatcher';
import { createDeviceInbox } from './deviceInbox';

function createNotification(recordCount = 1) {
  const content = { type: 'new_order', locationId: 'location', orderId: 'order', orderNumber: 'SO-1001' };
  return { id: randomUUID(), type: 'new_order', content, recordCount };
}

function createTestInbox(notifications) {
  const acknowledgedIds = new Set();
  const api = {
    registerDevice: { send: async () => ({ id: 'device' }) },
    listUndeliveredNotifications: {
      send: async () => ({ items: notifications.filter(({ id }) => !acknowledgedIds.has(id)) }),
    },
    acknowledgeNotifications: {
      send: vi.fn(async ({ body }) => body.ids.forEach((id) => acknowledgedIds.add(id))),
    },
  };
  return {
    ...createDeviceInbox(api, async () => ({ token: 'token', platform: 'ios' })),
    api,
    acknowledgedIds,
  };
}

test('a notification whose acknowledgement fails is acknowledged later and not shown again', async () => {
  const notifications = [createNotification()];
  const inbox = createTestInbox(notifications);
  const handler = vi.fn();
  inbox.api.acknowledgeNotifications.send.mockRejectedValueOnce(new Error('timeout'));
  await expect(inbox.deliverNotifications(notifications, handler)).rejects.toThrow('timeout');
  await inbox.deliverMissedNotifications(handler);
  expect(handler).toHaveBeenCalledOnce();
  expect(inbox.acknowledgedIds.size).toBe(1);
});

test('a notification that could not be shown is delivered again', async () => {
  const inbox = createTestInbox([createNotification()]);
  const handler = vi.fn().mockRejectedValueOnce(new Error('not shown'));
  await expect(inbox.deliverMissedNotifications(handler)).rejects.toThrow('not shown');
  await inbox.deliverMissedNotifications(handler);
  expect(handler).toHaveBeenCalledTimes(2);
});

test.each([
  [
    [1, 200],
    [{ title: 'New order', target: { path: '/order/order' } }, { title: '200 new orders' }],
  ],
  [
    [1, 1, 1, 200],
    [{ title: '4 notifications', body: '203 new orders.', target: { path: '/notifications' } }],
  ],
])(
  'notifications with record counts %j that arrive together give the expected alerts',
  async (recordCounts, expectedAlerts) => {
    const showAlert = vi.fn();
    await createTestInbox(recordCounts.map(createNotification)).deliverMissedNotifications(
      createAlertBatcher(showAlert),
    );
    expect(showAlert.mock.calls.flat()).toMatchObject(expectedAlerts);
  },
);
