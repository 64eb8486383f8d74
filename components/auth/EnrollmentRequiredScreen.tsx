import { useEffect, useState, type ReactNode } from 'react';

import { EnrollmentSheets } from '@/components/account/EnrollmentSheets';
import { Banner, Button, EmptyState, Screen } from '@/components/core';
import { resumeSession, useAccountSecurity } from '@/hooks/useAccount';
import { signOut } from '@/hooks/useAuth';
import { useDocumentTitle } from '@/hooks/useBrowserPage';
import { formatCount } from '@/lib/format';
import { useOutboxStore } from '@/store/outboxState';

/** Replaces every screen while the company requires an authenticator and the user has none. */
export function EnrollmentRequiredScreen(): ReactNode {
  useDocumentTitle('Set up your sign-in code');
  const { data, isSuccess, isFetchedAfterMount } = useAccountSecurity();
  const queuedCount = useOutboxStore((state) => state.queuedItems.length);
  const [isEnrolling, setIsEnrolling] = useState(false);
  const canResume =
    !isEnrolling && isSuccess && isFetchedAfterMount && (data.hasAuthenticator || !data.isCodeRequired);

  useEffect(() => {
    if (canResume) resumeSession();
  }, [canResume]);

  return (
    <Screen hasGlow isCentered width="form">
      <EmptyState
        icon="phonelink-lock"
        tone="info"
        title="Set up your sign-in code"
        message="Your company asks for a code from an authenticator app as well as your password. It takes about a minute."
      />
      {queuedCount > 0 && (
        <Banner
          icon="cloud-upload"
          message={`${formatCount(queuedCount, 'unsent item')} will be sent when you finish.`}
        />
      )}
      <Button label="Set up now" onPress={() => setIsEnrolling(true)} />
      <Button variant="text" label="Sign out" onPress={signOut} />
      {isEnrolling && <EnrollmentSheets onClose={() => setIsEnrolling(false)} />}
    </Screen>
  );
}
