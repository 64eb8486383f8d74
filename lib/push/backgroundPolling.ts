import { noop } from 'es-toolkit';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createApiClient } from '@/apis/client/createApiClient';
import { sessionSchema } from '@/domain/auth/schemas';
import { notificationEndpoints } from '@/domain/notifications/endpoints';
import { SESSION_STORAGE_KEY } from '@/store/session';

import { apiBaseUrl } from '../apiBaseUrl';
import { logError } from '../logError';
import { parseJson } from '../storage/keyValueStorage';
import { readSecret } from '../storage/secureStorage';
import { createAlertBatcher } from './alertBatcher';
import { describeDevice } from './describeDevice';
import { createDeviceInbox } from './deviceInbox';
import { systemAlerts } from './systemAlerts';

const TASK_NAME = 'poll-notifications';
/** The shortest interval that Android allows. Both systems may run the task later. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Uses a client of its own, because the system can run the task without starting the app and its stores. */
async function pollNotifications(): Promise<void> {
  const session = parseJson(await readSecret(SESSION_STORAGE_KEY), sessionSchema);
  if (!session || (await systemAlerts.getPermission()) !== 'granted') return;
  const client = createApiClient({
    baseUrl: apiBaseUrl,
    getToken: () => session.token,
    onUnauthorized: noop,
  });
  const inbox = createDeviceInbox(client.bindEndpoints(notificationEndpoints), describeDevice);
  await inbox.deliverMissedNotifications(createAlertBatcher(systemAlerts.showAlert));
}

// The system looks the task up as soon as the bundle has loaded, so it is defined on import.
defineTask(TASK_NAME, async () => {
  try {
    await pollNotifications();
    return BackgroundTaskResult.Success;
  } catch (error) {
    logError(error);
    return BackgroundTaskResult.Failed;
  }
});

export function startBackgroundPolling(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
