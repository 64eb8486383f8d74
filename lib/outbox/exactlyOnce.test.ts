import { mapValues, pick } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { TransportError } from '@/lib/errors';
import { createMemoryStorage } from '@/tests/device/memoryStorage';
import {
  createApiError,
  createNewItem,
  drainMicrotasks,
  startTestOutbox,
  testUser,
} from '@/tests/device/testOutbox';

const networkFaultArbitrary = fc.constantFrom('none', 'none', 'drop_request', 'drop_reply', 'expire_session');

const stepArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('enqueue'), isValid: fc.boolean() }) },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constantFrom('flush', 'run_timers', 'sign_in', 'retry', 'restart') }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('kill'), operationCount: fc.nat(8) }) },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant('set_capacity'), capacity: fc.constantFrom(0, 900, Infinity) }),
  },
);

/** An API that commits each idempotency key once, behind a network that applies `faults` in turn. */
function createServerModel(faults: string[]) {
  const bodiesByKey = new Map();
  const appliedIndexes = [];
  async function sendCommand({ id, payload: { body } }) {
    const fault = faults.shift();
    if (fault === 'drop_request') throw new TransportError('unreachable');
    if (fault === 'expire_session') throw createApiError(401, 'unauthenticated');
    if (!body.isValid) throw createApiError(409, 'invalid_transition');
    if (!bodiesByKey.has(id)) {
      bodiesByKey.set(id, JSON.stringify(body));
      appliedIndexes.push(body.stepIndex);
    }
    if (bodiesByKey.get(id) !== JSON.stringify(body)) throw createApiError(422, 'idempotency_key_reused');
    if (fault === 'drop_reply') throw new TransportError('timeout');
    return {};
  }
  return { sendCommand, appliedIndexes };
}

/** One run of the app. Once killed, its storage and network calls never return. */
async function startApp(disk, server) {
  const lifetime = { remainingOperationCount: Infinity };
  function addCrashPoints(operation) {
    return (...args) => (lifetime.remainingOperationCount-- > 0 ? operation(...args) : new Promise(() => {}));
  }
  const app = await startTestOutbox({
    storage: mapValues(
      pick(disk, ['getItem', 'setItem', 'getAllKeys', 'multiGet', 'multiRemove']),
      addCrashPoints,
    ),
    sendCommand: addCrashPoints(server.sendCommand),
    checkHealth: () => Promise.reject(new TransportError('unreachable')),
  });
  return { ...app, lifetime };
}

it('offline scenario 2: each command is applied once and in order, or kept, under kills and other faults', async () => {
  vi.spyOn(console, 'warn').mockReturnValue();
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
      fc.array(networkFaultArbitrary, { maxLength: 40, size: 'max' }),
      async (steps, networkFaults) => {
        const faults = [...networkFaults];
        const server = createServerModel(faults);
        const disk = createMemoryStorage();
        const expectedAppliedIndexes = [];
        const expectedStatuses = [];
        let app = await startApp(disk, server);

        for (const [stepIndex, step] of steps.entries()) {
          const { outbox, clock, lifetime } = app;
          if (step.type === 'enqueue') {
            outbox.enqueue(createNewItem(`item-${stepIndex}`, { stepIndex, isValid: step.isValid })).then(
              ({ id }) =>
                step.isValid
                  ? expectedAppliedIndexes.push(stepIndex)
                  : expectedStatuses.push(`${id}:rejected`),
              (error) => expect(error.message).toBe('QuotaExceededError'),
            );
          }
          if (step.type === 'flush') void outbox.flush();
          if (step.type === 'run_timers') await clock.runTimers();
          if (step.type === 'sign_in') outbox.setUser(testUser);
          if (step.type === 'retry')
            void Promise.allSettled(outbox.getItems().map(({ id }) => outbox.retryItem(id)));
          if (step.type === 'kill') lifetime.remainingOperationCount = step.operationCount;
          if (step.type === 'set_capacity') disk.capacity = step.capacity;
          await drainMicrotasks();
          if (step.type === 'restart' || lifetime.remainingOperationCount < 0)
            app = await startApp(disk, server);
        }

        faults.length = 0;
        disk.capacity = Infinity;
        app = await startApp(disk, server);
        expect(server.appliedIndexes).toEqual(expectedAppliedIndexes);
        expect(app.getStatuses()).toEqual(expectedStatuses);
      },
    ),
    { seed: 20_270_301, numRuns: 400 },
  );
});
