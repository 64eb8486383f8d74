import { delay } from 'es-toolkit';
import { Workbox } from 'workbox-window';

import { logError } from './logError';
import { showToastWhenIdle } from './toast';

const TAB_LOCK_NAME = 'open-tab';
/** The lock of a closed tab, or of this tab before its reload, is released asynchronously. */
const LOCK_RELEASE_DELAY_MS = 1_500;
const UPDATE_CHECK_INTERVAL_MS = 60 * 60_000;

async function isOnlyTab(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.filter((lock) => lock.name === TAB_LOCK_NAME).length <= 1;
}

/**
 * Activating a release deletes the previous one's files, which a running tab may still need. So only a tab
 * that has just loaded, and is the only one, activates it.
 */
async function handleWaitingRelease(workbox: Workbox, hasJustLoaded: boolean): Promise<void> {
  const canActivate = (await isOnlyTab()) || (await delay(LOCK_RELEASE_DELAY_MS).then(isOnlyTab));
  if (canActivate && hasJustLoaded) {
    workbox.addEventListener('controlling', () => window.location.reload());
    return workbox.messageSkipWaiting();
  }
  showToastWhenIdle(
    {
      type: 'info',
      title: 'An update is ready',
      message: canActivate
        ? 'Queued work is kept when you reload.'
        : 'Close your other Loadbay tabs, then reload.',
      action: { label: 'Reload', onPress: () => window.location.reload() },
    },
    AbortSignal.timeout(UPDATE_CHECK_INTERVAL_MS),
  );
}

/** Makes the web build start without a network. Plain-HTTP origins have no service workers. */
export function registerServiceWorker(): void {
  if (!('serviceWorker' in navigator)) return;
  void navigator.locks.request(TAB_LOCK_NAME, { mode: 'shared' }, () => new Promise(() => {}));
  // Without this, a browser that is short of space may delete the origin's storage, outbox included.
  navigator.storage.persist().catch(logError);

  const workbox = new Workbox('/sw.js');
  workbox.addEventListener('waiting', ({ wasWaitingBeforeRegister = false }) => {
    handleWaitingRelease(workbox, wasWaitingBeforeRegister).catch(logError);
  });
  workbox.register().catch(logError);
  setInterval(() => void workbox.update().catch(logError), UPDATE_CHECK_INTERVAL_MS);
}
