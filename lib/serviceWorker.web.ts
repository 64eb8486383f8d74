import { delay } from 'es-toolkit';
import { Workbox } from 'workbox-window';

import { logError } from './logError';
import { showToastWhenIdle } from './toast';

const TAB_LOCK_NAME = 'open-tab';
/** The lock of a closed tab, or of this tab before its reload, is released asynchronously. */
const LOCK_RELEASE_DELAY_MS = 1_500;
const ACTIVATION_TIMEOUT_MS = 5_000;
const UPDATE_CHECK_INTERVAL_MS = 60 * 60_000;

async function hasOneTabLock(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.filter((lock) => lock.name === TAB_LOCK_NAME).length <= 1;
}

async function isOnlyTab(): Promise<boolean> {
  return (await hasOneTabLock()) || delay(LOCK_RELEASE_DELAY_MS).then(hasOneTabLock);
}

/**
 * Reloads into a waiting release, unless another tab is open: activation deletes the previous release's files.
 * It must precede the app's requests, which would restart the previous worker and postpone the activation.
 */
async function activateWaitingRelease(): Promise<void> {
  const waitingWorker = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (!waitingWorker) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload());
  // The browser's own requests after the load event, such as the favicon's, also finish during this delay.
  await delay(LOCK_RELEASE_DELAY_MS);
  if (!(await hasOneTabLock())) return;
  waitingWorker.postMessage({ type: 'SKIP_WAITING' });
  await delay(ACTIVATION_TIMEOUT_MS);
}

async function offerReload(): Promise<void> {
  showToastWhenIdle(
    {
      type: 'info',
      title: 'An update is ready',
      message: (await isOnlyTab())
        ? 'Queued work is kept when you reload.'
        : 'Close your other Loadbay tabs, then reload.',
      action: { label: 'Reload', onPress: () => window.location.reload() },
    },
    AbortSignal.timeout(UPDATE_CHECK_INTERVAL_MS),
  );
}

function registerServiceWorker(): void {
  const workbox = new Workbox('/sw.js');
  workbox.addEventListener('waiting', () => void offerReload().catch(logError));
  workbox.register().catch(logError);
  setInterval(() => void workbox.update().catch(logError), UPDATE_CHECK_INTERVAL_MS);
}

/**
 * Calls `startApp` in the newest release that the browser holds, and makes the web build start without a network.
 * Plain-HTTP origins have no service workers.
 */
export function startLatestRelease(startApp: () => void): void {
  if (!('serviceWorker' in navigator)) return startApp();
  void navigator.locks.request(TAB_LOCK_NAME, { mode: 'shared' }, () => new Promise(() => {}));
  // Without this, a browser that is short of space may delete the origin's storage, outbox included.
  navigator.storage.persist().catch(logError);
  void activateWaitingRelease()
    .catch(logError)
    .then(() => {
      startApp();
      registerServiceWorker();
    });
}
