import type { ReactNode } from 'react';

import { usePushNotifications } from '@/hooks/push/usePushNotifications';
import { useCompany } from '@/hooks/useCompany';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useLocations } from '@/hooks/useLocations';
import { useProfileRefresh } from '@/hooks/useSignIn';
import { useAppliedItemCleanup } from '@/hooks/useSyncProblems';

/** Runs for as long as a user is signed in, whichever screen is open. */
export function SessionEffects(): ReactNode {
  useProfileRefresh();
  useAppliedItemCleanup();
  useLiveUpdates();
  usePushNotifications();
  // Loaded at sign-in, so that any screen can read them offline.
  useCompany();
  useLocations();
  return null;
}
