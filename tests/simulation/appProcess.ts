import { mapValues, noop, pick } from 'es-toolkit';

import { createApiClient } from '@/apis/client/createApiClient';
import { systemEndpoints } from '@/domain/api/systemEndpoints';
import { createCommandRunner } from '@/lib/outbox/commandRunner';
import { createOutbox } from '@/lib/outbox/createOutbox';
import { createServerClock } from '@/lib/outbox/serverClock';

import type { DeviceContext, DeviceState } from './device';

/**
 * One run of the app, from launch to kill: its HTTP client, clock and outbox, wired as in `store/outbox.ts`.
 * It can be killed before or after any storage call or request. From then on, none of them settles.
 */
export function startAppProcess({ clock, pendingWork, drawFault }: DeviceContext, device: DeviceState) {
  const lifetime = new AbortController();

  async function passCrashPoint() {
    if (!lifetime.signal.aborted && drawFault('killedApp')) lifetime.abort();
    if (lifetime.signal.aborted) await new Promise(noop);
  }

  function addCrashPoints<Parameters extends unknown[], Result>(
    run: (...parameters: Parameters) => Promise<Result>,
  ) {
    return async (...parameters: Parameters) => {
      await passCrashPoint();
      return pendingWork.trackPromise(run(...parameters)).finally(passCrashPoint);
    };
  }

  const storage = mapValues(
    pick(device.storage, ['getItem', 'getAllKeys', 'multiGet', 'setItem', 'multiRemove']),
    (method) => addCrashPoints(method),
  );
  const serverClock = createServerClock(storage, () => Date.now() + device.clockErrorMs);
  const apiClient = createApiClient({
    baseUrl: device.apiUrl,
    getToken: () => device.session?.token ?? null,
    onReply: serverClock.recordSample,
    onUnauthorized() {
      if (lifetime.signal.aborted) return;
      device.session = null;
      outbox.setUser(null);
    },
  });
  const send = addCrashPoints(apiClient.send);
  const outbox = createOutbox({
    ...createCommandRunner({
      getCommands: () => device.commands,
      send,
      cancelRefetches: noop,
      invalidateEntityTypes: () => Promise.resolve(),
      waitForCacheWrites: passCrashPoint,
    }),
    storage,
    checkHealth: () => send(systemEndpoints.getHealth, {}),
    clock: { getTimeMs: serverClock.getTimeMs, startTimer: clock.startTimer },
  });

  return {
    outbox,
    send,
    lifetime,
    killPromise: new Promise<void>((resolve) => lifetime.signal.addEventListener('abort', () => resolve())),
    launchPromise: Promise.all([serverClock.load(), outbox.load()]).then(() =>
      outbox.setUser(device.session?.user ?? null),
    ),
  };
}
