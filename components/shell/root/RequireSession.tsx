import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { EnrollmentRequiredScreen, SignInScreen } from '@/components/auth';
import { useIsEnrollmentRequired, useIsSignedIn } from '@/hooks/useSession';

/** Shows Sign-in in place of the screen, so the URL of a deep link or an expired session stays intact. */
export function RequireSession({ children }: { children: ReactNode }): ReactNode {
  const isSignedIn = useIsSignedIn();
  const isEnrollmentRequired = useIsEnrollmentRequired();
  const isFocused = useIsFocused();
  if (isSignedIn) return children;
  return isFocused && (isEnrollmentRequired ? <EnrollmentRequiredScreen /> : <SignInScreen />);
}
