import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountSetupScreen, SignInScreen } from '@/components/auth';
import { useIsAccountSetupRequired, useIsSignedIn } from '@/hooks/useSession';

/** Shows Sign-in in place of the screen, so the URL of a deep link or an expired session stays intact. */
export function RequireSession({ children }: { children: ReactNode }): ReactNode {
  const isSignedIn = useIsSignedIn();
  const isAccountSetupRequired = useIsAccountSetupRequired();
  const isFocused = useIsFocused();
  if (isSignedIn) return children;
  return isFocused && (isAccountSetupRequired ? <AccountSetupScreen /> : <SignInScreen />);
}
