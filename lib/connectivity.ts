import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { noop, once, throttle } from 'es-toolkit';
import { AppState } from 'react-native';

import { SERVER_TIME_HEADER } from '@/domain/api/headers';
import { systemEndpoints } from '@/domain/api/systemEndpoints';

import { apiBaseUrl } from './apiBaseUrl';
import { logError } from './logError';

/** Feeds TanStack Query's `onlineManager` and `focusManager`. "Online" means that the API answers. */
export const watchConnectivity = once(() => {
  NetInfo.configure({
    // The platform's own check reports a warehouse network without internet access as unreachable.
    useNativeReachability: false,
    reachabilityUrl: `${apiBaseUrl}${systemEndpoints.getHealth.path}`,
    reachabilityMethod: 'GET',
    reachabilityTest(response) {
      // Chromium keeps a `no-store` request open until its body is read or garbage-collected.
      response.text().catch(noop);
      return Promise.resolve(response.ok && response.headers.has(SERVER_TIME_HEADER));
    },
    reachabilityShortTimeout: 3_000,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
});

const refreshConnectivity = throttle((isReachable: boolean) => {
  // The state can change before a throttled call runs, and a refresh reports "online" until it has failed.
  if (isReachable === onlineManager.isOnline()) return;
  // An outbox request can fail before the first screen, and an unconfigured NetInfo queries a public host.
  watchConnectivity();
  NetInfo.refresh().catch(logError);
}, 1_000);

/** Checks connectivity again when the outcome of a request contradicts the current state. */
export function reportReachability(isReachable: boolean): void {
  if (isReachable !== onlineManager.isOnline()) refreshConnectivity(isReachable);
}
