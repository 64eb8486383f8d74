import { useEffect, type ReactNode } from 'react';

import { FormSheet } from '@/components/core';
import { durationsMs } from '@/constants';
import { reauthenticationSchema } from '@/domain/auth/accountSchemas';
import { useAccountSecurity, useReauthenticateSession } from '@/hooks/useAccount';
import { useCurrentUser } from '@/hooks/useSession';
import { useZodForm } from '@/hooks/useZodForm';
import { closeReauthentication, useReauthenticationStore } from '@/store/reauthentication';

import { CredentialFields } from './CredentialFields';

function cancelReauthentication(): void {
  closeReauthentication(false);
}

function CredentialsSheet(): ReactNode {
  const { name } = useCurrentUser();
  const reauthenticateSession = useReauthenticateSession();
  const hasAuthenticator = useAccountSecurity().data?.hasAuthenticator;
  const form = useZodForm(reauthenticationSchema, { password: '', code: '' });

  // `autoFocus` comes too early: the focus trap of the overlay underneath is still active.
  useEffect(() => {
    const timer = setTimeout(() => form.setFocus('password'), durationsMs.sheet);
    return () => clearTimeout(timer);
  }, [form]);

  const handleSubmit = form.handleSubmit(async (body) => {
    if (await reauthenticateSession.submit({ body }, { form })) closeReauthentication(true);
  });

  return (
    <FormSheet
      title="Confirm that it's you"
      subtitle={`You are signed in as ${name}. Your change is saved once you confirm.`}
      control={form.control}
      submitLabel="Confirm"
      onSubmit={handleSubmit}
      onClose={cancelReauthentication}
    >
      <CredentialFields
        form={form}
        passwordName="password"
        passwordLabel="Your password"
        codeName={hasAuthenticator ? 'code' : undefined}
        onSubmit={handleSubmit}
      />
    </FormSheet>
  );
}

/** The prompt of `addReauthentication`. It goes inside the overlay that submits the request. */
export function ReauthenticationSheet(): ReactNode {
  const isOpen = useReauthenticationStore((state) => state.resolvePrompt !== null);
  useEffect(() => cancelReauthentication, []);
  return isOpen && <CredentialsSheet />;
}
