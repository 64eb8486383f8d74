import { problemStatuses } from '@/domain/api/problems';
import { apiBaseUrl } from '@/lib/apiBaseUrl';
import { reportReachability } from '@/lib/connectivity';
import { useCompatibilityStore } from '@/store/compatibility';
import { useEnrollmentStore } from '@/store/enrollment';
import { serverClock } from '@/store/serverClock';
import { endSession, useSessionStore } from '@/store/session';

import { createApiClient } from './createApiClient';

export const apiClient = createApiClient({
  baseUrl: apiBaseUrl,
  getToken: () => useSessionStore.getState().token,
  onUnauthorized: ({ code }) => {
    if (code === 'enrollment_required')
      useEnrollmentStore.setState({ restrictedToken: useSessionStore.getState().token });
    else endSession(code === 'deactivated' ? 'deactivated' : 'expired');
  },
  onReply: (reply) => {
    serverClock.recordSample(reply);
    reportReachability(reply.status !== problemStatuses.service_unavailable);
    useCompatibilityStore.setState({ isUpdateRequired: reply.status === problemStatuses.update_required });
  },
  onUnreachable: () => reportReachability(false),
});
