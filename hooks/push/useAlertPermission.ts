import { useQuery } from '@tanstack/react-query';

import { logError } from '@/lib/logError';
import type { AlertPermission } from '@/lib/push/alerts';
import { systemAlerts } from '@/lib/push/systemAlerts';

/** The permission is read again when the app returns to the foreground, as it does from the system settings. */
export function useAlertPermission(): {
  permission: AlertPermission | undefined;
  requestPermission: () => void;
} {
  const { data: permission, refetch } = useQuery({
    queryKey: ['alertPermission'],
    queryFn: systemAlerts.getPermission,
  });
  return {
    permission,
    requestPermission: () => void systemAlerts.requestPermission().then(() => refetch(), logError),
  };
}
