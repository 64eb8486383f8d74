import { randomUUID } from 'node:crypto';

import { attemptAsync, chunk } from 'es-toolkit';

import { authEndpoints } from '@/domain/auth/endpoints';
import type { Session } from '@/domain/auth/schemas';
import { syncEndpoints } from '@/domain/sync/endpoints';
import type { User } from '@/domain/users/schemas';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { Random } from '@/server/solver/search/random';

import { createMemoryStorage } from '../device/memoryStorage';
import { TEST_PASSWORD } from '../helpers/company';
import type { SimulationBuild } from './build';
import type { Cluster } from './cluster';
import { simulatedCommands } from './commands';
import type { FaultType } from './faults';
import type { AcceptedCommand } from './model';
import { startNetwork } from './network';
import { createPendingWork, type PendingWork } from './pendingWork';
import { createVirtualClock, type VirtualClock } from './virtualClock';
import type { PlannedCommand } from './workload';

const MAX_CLOCK_ERROR_HOURS = 12;
const MAX_OFFLINE_MS = 600_000;
const MAX_ACTION_INTERVAL_MS = 30_000;
const MAX_ATTEMPT_COUNT = 1_000;
const KEYS_PER_REQUEST = 100;

export interface DeviceContext {
  cluster: Cluster;
  random: Random;
  drawFault: (type: FaultType) => boolean;
  clock: VirtualClock;
  pendingWork: PendingWork;
}

/** What outlives an app kill. */
export interface DeviceState {
  apiUrl: string;
  commands: typeof simulatedCommands;
  storage: KeyValueStorage;
  session: Session | null;
  clockErrorMs: number;
}

/** A phone with a wrong clock, and the user who relaunches the app, signs in and handles its sync problems. */
export async function startDevice(
  { startAppProcess }: SimulationBuild,
  user: User,
  { cluster, random, drawFault }: Omit<DeviceContext, 'clock' | 'pendingWork'>,
) {
  const clock = createVirtualClock();
  const pendingWork = createPendingWork();
  const context = { cluster, random, drawFault, clock, pendingWork };
  const { link, apiUrl, stopNetwork } = await startNetwork(context);
  const drawClockErrorMs = () =>
    (random.drawIndex(2 * MAX_CLOCK_ERROR_HOURS + 1) - MAX_CLOCK_ERROR_HOURS) * 3_600_000;
  const state: DeviceState = {
    apiUrl,
    commands: simulatedCommands,
    storage: createMemoryStorage(),
    session: null,
    clockErrorMs: drawClockErrorMs(),
  };
  const acceptedCommands: AcceptedCommand[] = [];
  const reviewedIds = new Set<string>();
  let app = startAppProcess(context, state);

  async function advanceClock(durationMs: number) {
    await pendingWork.waitUntilIdle();
    clock.advanceTime(durationMs);
  }

  async function runSignedIn<Result>(runAction: () => Promise<Result> | Result) {
    await app.launchPromise;
    if (!state.session) {
      const body = { username: user.username, password: TEST_PASSWORD };
      state.session = await app.send(authEndpoints.signIn, { body });
      app.outbox.setUser(user);
    }
    return { result: await runAction() };
  }

  /** Repeats `runAction` until it finishes with neither an error nor an app kill. */
  async function completeAction<Result>(runAction: () => Promise<Result> | Result) {
    let lastError: unknown;
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
      if (app.lifetime.signal.aborted) app = startAppProcess(context, state);
      const [error, outcome] = await attemptAsync(() =>
        Promise.race([runSignedIn(runAction), app.killPromise]),
      );
      if (outcome) return outcome.result;
      lastError = error;
      await advanceClock(MAX_ACTION_INTERVAL_MS);
    }
    throw new Error(`action of ${user.username} failed ${MAX_ATTEMPT_COUNT} times`, { cause: lastError });
  }

  async function injectDeviceFaults() {
    if (drawFault('killedApp')) app.lifetime.abort();
    if (drawFault('expiredSession')) await cluster.expireSessions(user.id);
    // No device can correct for a change made while offline, and the stock model needs the true times.
    if (user.role === 'driver' && drawFault('changedClock')) state.clockErrorMs = drawClockErrorMs();
    if (link.hasSignal && drawFault('lostSignal')) {
      link.hasSignal = false;
      clock.startTimer(() => (link.hasSignal = true), random.drawIndex(MAX_OFFLINE_MS));
    }
  }

  /** Retries some of the new sync problems, confirming an over-receipt. The rest stay as they are. */
  async function reviewProblems() {
    const { outbox } = app;
    for (const { id, status, problem, payload } of outbox.getItems()) {
      if (status !== 'rejected' || reviewedIds.has(id)) continue;
      reviewedIds.add(id);
      if (random.drawBoolean(0.5)) continue;
      const isOverReceipt = problem?.code === 'over_receipt';
      await outbox.retryItem(
        id,
        isOverReceipt ? { body: { ...payload.body, confirmOverReceipt: true } } : payload,
      );
    }
  }

  return {
    user,
    acceptedCommands,
    stopDevice: stopNetwork,
    async performCommand(command: PlannedCommand) {
      await injectDeviceFaults();
      const { action, payload } = command;
      const newItem = { id: randomUUID(), action, payload, title: action, link: null };
      const trueTimeMs = Date.now();
      const { id, createdAt } = await completeAction(() => app.outbox.enqueue(newItem));
      acceptedCommands.push({ ...command, id, occurredAtMs: Date.parse(createdAt), trueTimeMs });
      // Otherwise the next command, or an app kill, comes while this one is in flight.
      if (random.drawBoolean(0.7)) await advanceClock(random.drawIndex(MAX_ACTION_INTERVAL_MS));
      await completeAction(reviewProblems);
    },
    /** Lets time pass, with no "Send now", until the outbox and the network have nothing left to send. */
    async drainOutbox() {
      for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
        await completeAction(reviewProblems);
        await pendingWork.waitUntilIdle();
        if (!clock.hasTimers() && !app.lifetime.signal.aborted && state.session) return;
        clock.advanceTime(MAX_ACTION_INTERVAL_MS);
      }
    },
    /** Returns the stored items, without the problems that the app clears because they have since been applied. */
    async listRemainingItems() {
      app.lifetime.abort();
      const items = await completeAction(() => app.outbox.getItems());
      const appliedKeys: string[] = [];
      for (const itemChunk of chunk(items, KEYS_PER_REQUEST)) {
        const query = { keys: itemChunk.map((item) => item.id).join(',') };
        const { keys } = await completeAction(() => app.send(syncEndpoints.getAppliedCommands, { query }));
        appliedKeys.push(...keys);
      }
      return items.filter((item) => item.status === 'queued' || !appliedKeys.includes(item.id));
    },
  };
}
