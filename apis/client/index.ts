import { apiBaseUrl } from '@/lib/apiBaseUrl';
import { reportReachability } from '@/lib/connectivity';
import { serverClock } from '@/store/serverClock';
import { endSession, useSessionStore } from '@/store/session';

import { createApiClient } from './createApiClient';

export const apiClient = createApiClient({
  baseUrl: apiBaseUrl,
  getToken: () => useSessionStore.getState().token,
  onUnauthorized: ({ code }) => endSession(code === 'deactivated' ? 'deactivated' : 'expired'),
  onReply: (reply) => {
    serverClock.recordSample(reply);
    reportReachability(reply.status !== 503);
  },
  onUnreachable: () => reportReachability(false),
});
