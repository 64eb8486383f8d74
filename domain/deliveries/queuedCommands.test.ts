import { expect, test } from 'vitest';

import { applyQueuedCommands } from './queuedCommands';

const occurredAt = '2027-03-02T09:00:00.000Z';
const route = {
  id: 'route',
  status: 'active',
  startedAt: null,
  stops: ['a', 'b'].map((id) => Object.freeze({ id, status: 'pending', lat: 51, lng: -2 })),
};
const checkIn = { type: 'checkIn', targetId: 'a', occurredAt, body: { note: 'In a tunnel' } };
const signature = { type: 'sign', targetId: 'a', occurredAt, body: { recipientName: 'Ada' } };
const failure = { type: 'fail', targetId: 'b', occurredAt, body: { reason: 'absent' } };

test('queued visits start the route, close its stops and finish it', () => {
  expect(
    applyQueuedCommands(route, [checkIn, signature, { type: 'photo', targetId: 'a', occurredAt }, failure]),
  ).toMatchObject({
    status: 'done',
    startedAt: occurredAt,
    stops: [
      { status: 'delivered', flag: 'no_gps', recipientName: 'Ada', hasPhoto: true, isQueued: true },
      { status: 'failed', failReason: 'absent', isQueued: true },
    ],
  });
});

test("a command that the stop's status forbids, or that is for another route, changes nothing", () => {
  expect(applyQueuedCommands(route, [signature, { type: 'start', targetId: 'other', occurredAt }])).toBe(
    route,
  );
});
