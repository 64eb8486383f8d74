import { useEffect, useState, type ReactNode } from 'react';

import { EnrollmentSheets } from '@/components/account/EnrollmentSheets';
import { PasswordChangeFields, usePasswordChangeForm } from '@/components/account/PasswordChangeForm';
import { Banner, Button, IconBox, Screen, Stack, Text } from '@/components/core';
import type { IconName } from '@/constants';
import type { AccountSecurity } from '@/domain/auth/accountSchemas';
import { resumeSession, useAccountSecurity } from '@/hooks/useAccount';
import { signOut } from '@/hooks/useSignIn';
import { useDocumentTitle } from '@/hooks/useBrowserPage';
import { formatCount } from '@/lib/format';
import { useAccountSetupStore } from '@/store/accountSetup';
import { useOutboxStore } from '@/store/outboxState';

interface SetupLayoutProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

function SetupLayout({ icon, title, message, children }: SetupLayoutProps): ReactNode {
  useDocumentTitle(title);
  const queuedCount = useOutboxStore((state) => state.queuedItems.length);
  return (
    <Screen hasGlow isCentered width="form">
      <Stack gap="xxl">
        <Stack gap="md" align="center">
          <IconBox icon={icon} tone="info" size="hero" />
          <Text role="heading" variant="titleLarge" align="center">
            {title}
          </Text>
          <Text color="subtle" align="center">
            {message}
          </Text>
        </Stack>
        <Stack gap="lg">
          {queuedCount > 0 && (
            <Banner
              icon="cloud-upload"
              message={`${formatCount(queuedCount, 'unsent item')} will be sent when you finish.`}
            />
          )}
          {children}
          <Button variant="text" label="Sign out" onPress={signOut} />
        </Stack>
      </Stack>
    </Screen>
  );
}

/** Reopens the app once a reply that is newer than the step satisfies `isStepComplete`. */
function useSessionResumption(isStepComplete: (security: AccountSecurity) => boolean): void {
  const { data, isSuccess, isFetchedAfterMount } = useAccountSecurity();
  const canResume = isSuccess && isFetchedAfterMount && isStepComplete(data);
  useEffect(() => {
    if (canResume) resumeSession();
  }, [canResume]);
}

/** The change's reply replaces the restricted token. If that reply is lost, the session continues without it. */
function PasswordStep(): ReactNode {
  useSessionResumption(({ passwordExpiresAt }) => passwordExpiresAt === null);
  const password = useAccountSetupStore((state) => state.temporaryPassword ?? '');
  const passwordChange = usePasswordChangeForm({ password });
  const { errors, isSubmitting } = passwordChange.form.formState;
  return (
    <SetupLayout
      icon="lock-reset"
      title="Choose your own password"
      message="The one you were given is temporary. Pick one that only you know."
    >
      <PasswordChangeFields {...passwordChange} currentPasswordLabel="Temporary password" />
      {errors.root?.message ? <Banner tone="danger" message={errors.root.message} /> : null}
      <Button label="Save password" isLoading={isSubmitting} onPress={passwordChange.onSubmit} />
    </SetupLayout>
  );
}

function EnrollmentStep(): ReactNode {
  const [isEnrolling, setIsEnrolling] = useState(false);
  useSessionResumption(
    ({ hasAuthenticator, isCodeRequired }) => !isEnrolling && (hasAuthenticator || !isCodeRequired),
  );

  return (
    <SetupLayout
      icon="phonelink-lock"
      title="Set up your sign-in code"
      message="Your company asks for a code from an authenticator app as well as your password. It takes about a minute."
    >
      <Button label="Set up now" onPress={() => setIsEnrolling(true)} />
      {isEnrolling && <EnrollmentSheets onClose={() => setIsEnrolling(false)} />}
    </SetupLayout>
  );
}

/** Replaces every screen while the user's password is temporary or a required authenticator is missing. */
export function AccountSetupScreen(): ReactNode {
  const step = useAccountSetupStore((state) => state.step);
  return step === 'password_change_required' ? <PasswordStep /> : <EnrollmentStep />;
}
