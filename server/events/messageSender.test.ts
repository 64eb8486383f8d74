import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createMessageSender } from './messageSender';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createTestSender(homeLocationId: string | null) {
  const sentLocationIds = [];
  const sendMessage = createMessageSender({
    send: (text) => sentLocationIds.push(JSON.parse(text).events.map((event) => event.locationId)),
  });
  function sendChange(locationId?: string) {
    const events = [{ entityType: 'order', id: 'order-id', locationId }];
    sendMessage({ type: 'changes', events, refetchGapMs: 60_000 }, homeLocationId);
  }
  return { sendChange, sentLocationIds };
}

test("other locations' changes share a message, which is sent within 500 ms of the first", () => {
  const { sendChange, sentLocationIds } = createTestSender('home');
  sendChange('north');
  vi.advanceTimersByTime(200);
  sendChange('south');
  vi.advanceTimersByTime(300);
  expect(sentLocationIds).toEqual([['north', 'south']]);
});

test.each(['home', undefined])(
  'a change with locationId %s is sent at once, after the batched ones',
  (locationId) => {
    const { sendChange, sentLocationIds } = createTestSender('home');
    sendChange('north');
    sendChange(locationId);
    expect(sentLocationIds).toEqual([['north', locationId]]);
    vi.runAllTimers();
    expect(sentLocationIds).toHaveLength(1);
  },
);

test('a user without a home location gets every change at once', () => {
  const { sendChange, sentLocationIds } = createTestSender(null);
  sendChange('north');
  expect(sentLocationIds).toEqual([['north']]);
});

test('notifications are batched with their change events', () => {
  const messages = [];
  const sendMessage = createMessageSender({ send: (text) => messages.push(JSON.parse(text)) });
  const notifications = [{ id: 'first-id' }, { id: 'second-id' }];
  for (const { id } of notifications) {
    sendMessage({ type: 'changes', events: [{ entityType: 'notification', id }], refetchGapMs: 60_000 });
    sendMessage({ type: 'notifications', notifications: [{ id }] });
  }
  expect(messages).toEqual([]);
  vi.advanceTimersByTime(500);
  expect(messages).toMatchObject([{ events: notifications }, { notifications }]);
});
