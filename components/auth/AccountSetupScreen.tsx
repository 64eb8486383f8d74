import { useEffect, useState, type ReactNode } from 'react';

import { EnrollmentSheets } from '@/components/account/EnrollmentSheets';
import { PasswordChangeFields, usePasswordChangeForm } from '@/components/account/PasswordChangeForm';
import { Banner, Button, IconBox, Screen, Stack, Text } from '@/components/core';
import type { IconName } from '@/constants';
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

/** The change replaces the restricted token, which reopens the app. */
function PasswordStep(): ReactNode {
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
  const { data, isSuccess, isFetchedAfterMount } = useAccountSecurity();
  const [isEnrolling, setIsEnrolling] = useState(false);
  const canResume =
    !isEnrolling && isSuccess && isFetchedAfterMount && (data.hasAuthenticator || !data.isCodeRequired);

  useEffect(() => {
    if (canResume) resumeSession();
  }, [canResume]);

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
