import { focusManager, onlineManager } from '@tanstack/react-query';
import { once } from 'es-toolkit';

import type { User } from '@/domain/users/schemas';
import { logError } from '@/lib/logError';
import { OUTBOX_KEY_PREFIX } from '@/lib/outbox/itemRepository';
import { cacheStorage } from '@/lib/storage/deviceStorage';
import { openTabChannel, watchExternalWrites } from '@/lib/storage/sharedAccess';

import { clearAccountSetup, useAccountSetupStore } from './accountSetup';
import { loadDrafts, reloadDraft } from './drafts';
import { commandRunner, outbox, publishOutboxState } from './outbox';
import { invalidateEntities, queryClient } from './queryCache';
import { sendPendingRevocations } from './revocations';
import { serverClock } from './serverClock';
import { loadSession, SESSION_STORAGE_KEY, type SessionEndReason, useSessionStore } from './session';
import { loadSettings, SETTINGS_KEY } from './settings';

let userDataLoad = Promise.resolve();

async function openUserData(user: User, token: string): Promise<void> {
  await cacheStorage.open(user.id);
  await loadDrafts(user.id, (draftId) => outbox.findItem(draftId) !== undefined).catch(logError);
  if (useSessionStore.getState().token !== token) return;
  queryClient.getQueryCache().clear();
  useSessionStore.setState({ isReady: true });
  outbox.setUser(user);
}

/** Deletes the replies that this tab stored after another tab had ended the session of `endedToken`. */
async function clearEndedSessionCache(endedToken: string): Promise<void> {
  await loadSession();
  const { token } = useSessionStore.getState();
  if (token !== null && token !== endedToken) return;
  cacheStorage.close();
  await cacheStorage.clear();
}

const clearOtherTabsCaches = openTabChannel('cache', (endedToken: string) => {
  clearEndedSessionCache(endedToken).catch(logError);
});

/** Outbox items and drafts always stay. The cache stays only for a user whose session expired. */
function closeUserData(endedToken: string, endReason: SessionEndReason | null): void {
  outbox.setUser(null);
  cacheStorage.close();
  queryClient.getQueryCache().clear();
  if (endReason !== 'signed_out' && endReason !== 'deactivated') return;
  void cacheStorage.clear();
  clearOtherTabsCaches(endedToken);
}

async function reloadOutboxItem(id: string): Promise<void> {
  const previousItem = outbox.findItem(id);
  const item = await outbox.reloadItem(id);
  // The tab that queued the item may be closed before it has sent it.
  if (item?.status === 'queued' && previousItem?.status !== 'queued') void outbox.flush();
  if (previousItem && item?.status !== 'queued') {
    invalidateEntities(
      [...commandRunner.getEntityTypes([previousItem])].map((entityType) => ({ entityType })),
    );
  }
}

function applyExternalWrite(key: string): Promise<void> {
  if (key === SESSION_STORAGE_KEY) return loadSession();
  if (key === SETTINGS_KEY) return loadSettings();
  if (key.startsWith(OUTBOX_KEY_PREFIX)) return reloadOutboxItem(key.slice(OUTBOX_KEY_PREFIX.length));
  return reloadDraft(key);
}

const connectStores = once(() => {
  watchExternalWrites((key) => void applyExternalWrite(key).catch(logError));
  for (const manager of [onlineManager, focusManager]) {
    manager.subscribe((isAvailable) => {
      if (!isAvailable) return;
      void outbox.flush();
      sendPendingRevocations();
    });
  }
  useSessionStore.subscribe(({ token, user, isReady, endReason }, previous) => {
    if (token === previous.token) return;
    if (token !== useAccountSetupStore.getState().restrictedToken) clearAccountSetup();
    // The same user has a new token, so the cache and drafts stay open.
    if (isReady) return outbox.setUser(user);
    if (previous.token !== null) closeUserData(previous.token, endReason);
    publishOutboxState();
    if (token !== null && user) userDataLoad = openUserData(user, token);
  });
});

/** Loads what the first screen needs from the device, and keeps the stores in step from then on. */
export async function initializeStores(): Promise<void> {
  connectStores();
  sendPendingRevocations();
  await Promise.all([loadSettings(), serverClock.load(), outbox.load()]);
  await loadSession().catch(logError);
  await userDataLoad;
}
