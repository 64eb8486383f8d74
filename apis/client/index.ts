import { problemStatuses } from '@/domain/api/problems';
import { apiBaseUrl } from '@/lib/apiBaseUrl';
import { reportReachability } from '@/lib/connectivity';
import { useAccountSetupStore } from '@/store/accountSetup';
import { useCompatibilityStore } from '@/store/compatibility';
import { serverClock } from '@/store/serverClock';
import { endSession, useSessionStore } from '@/store/session';

import { createApiClient } from './createApiClient';

export const apiClient = createApiClient({
  baseUrl: apiBaseUrl,
  getToken: () => useSessionStore.getState().token,
  onUnauthorized: ({ code }) => {
    if (code === 'password_change_required' || code === 'enrollment_required')
      useAccountSetupStore.setState({ restrictedToken: useSessionStore.getState().token, step: code });
    else endSession(code === 'deactivated' ? 'deactivated' : 'expired');
  },
  onReply: (reply) => {
    serverClock.recordSample(reply);
    reportReachability(reply.status !== problemStatuses.service_unavailable);
    useCompatibilityStore.setState({ isUpdateRequired: reply.status === problemStatuses.update_required });
  },
  onUnreachable: () => reportReachability(false),
});
