import { useState, type ReactNode } from 'react';

import { ListRow, QueryView, Section } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { useAccountSecurity } from '@/hooks/useAccount';
import { useCurrentUser } from '@/hooks/useSession';
import { formatCount } from '@/lib/format';

import { AuthenticatorChangeSheet } from './AuthenticatorChangeSheet';
import { EnrollmentSheets } from './EnrollmentSheets';
import { ChangePasswordSheet, EndSessionsSheet } from './PasswordSheets';
import { SessionsSection } from './SessionsSection';

const LOW_RECOVERY_CODE_COUNT = 2;

interface OpenSheet {
  type: 'password' | 'enroll' | 'replaceCodes' | 'remove' | 'endSessions';
  sessionId?: string;
}

export function AccountScreen(): ReactNode {
  const { username } = useCurrentUser();
  const query = useAccountSecurity();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  function closeSheet(): void {
    setSheet(null);
  }

  return (
    <ScreenLayout title="Password and security" backHref="/more">
      <Section>
        <ListRow
          title="Change password"
          subtitle={`You sign in as ${username}`}
          icon="lock"
          onPress={() => setSheet({ type: 'password' })}
        />
      </Section>
      <QueryView query={query} sectionTitle="Sign-in code and devices">
        {({ hasAuthenticator, isCodeRequired, recoveryCodeCount, sessions }) => (
          <>
            {hasAuthenticator ? (
              <Section title="Sign-in code">
                <ListRow
                  title="Your sign-in code is on"
                  subtitle={isCodeRequired ? 'Your company requires it' : null}
                  icon="verified-user"
                  tone="success"
                />
                <ListRow
                  title="New recovery codes"
                  subtitle={`${formatCount(recoveryCodeCount, 'code')} left`}
                  icon="vpn-key"
                  tone={recoveryCodeCount <= LOW_RECOVERY_CODE_COUNT ? 'warning' : undefined}
                  onPress={() => setSheet({ type: 'replaceCodes' })}
                />
                <ListRow
                  title="Remove sign-in code"
                  subtitle="To move to a new phone, remove it and set it up again"
                  icon="phonelink-erase"
                  onPress={() => setSheet({ type: 'remove' })}
                />
              </Section>
            ) : (
              <Section
                title="Sign-in code"
                caption="With a code from an authenticator app, a stolen password is not enough to sign in as you."
              >
                <ListRow
                  title="Set up a sign-in code"
                  icon="phonelink-lock"
                  onPress={() => setSheet({ type: 'enroll' })}
                />
              </Section>
            )}
            <SessionsSection
              sessions={sessions}
              onEnd={(sessionId) => setSheet({ type: 'endSessions', sessionId })}
            />
          </>
        )}
      </QueryView>
      {sheet?.type === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {sheet?.type === 'enroll' && <EnrollmentSheets onClose={closeSheet} />}
      {sheet?.type === 'endSessions' && (
        <EndSessionsSheet
          scope={sheet.sessionId ? 'session' : 'user'}
          sessionId={sheet.sessionId}
          onClose={closeSheet}
        />
      )}
      {(sheet?.type === 'replaceCodes' || sheet?.type === 'remove') && (
        <AuthenticatorChangeSheet change={sheet.type} onClose={closeSheet} />
      )}
    </ScreenLayout>
  );
}
