import { type ReactNode, useState } from 'react';

import { codeProps } from '@/components/account/fieldProps';
import { Banner, Button, FormTextField, Stack } from '@/components/core';
import { type Credentials, credentialsSchema } from '@/domain/auth/schemas';
import { getDeviceIdentity, useSignIn } from '@/hooks/useSignIn';
import { useZodForm } from '@/hooks/useZodForm';
import { getProblem } from '@/lib/errors';
import { getErrorMessage, getProblemMessage } from '@/lib/messages';
import { useSessionStore } from '@/store/session';

function isCodeRequest(error: unknown): boolean {
  return getProblem(error)?.code === 'code_required';
}

function SignInNotice({ error }: { error: Error | null }): ReactNode {
  const endReason = useSessionStore((state) => state.endReason);
  if (error)
    return <Banner tone={isCodeRequest(error) ? 'info' : 'danger'} message={getErrorMessage(error)} />;
  if (endReason === 'deactivated')
    return <Banner tone="danger" message={getProblemMessage({ code: 'deactivated' })} />;
  if (endReason === 'expired') return <Banner message={getProblemMessage({ code: 'unauthenticated' })} />;
  return null;
}

export function SignInForm(): ReactNode {
  const signIn = useSignIn();
  const form = useZodForm(credentialsSchema, { username: '', password: '', code: '' });
  const [isCodeRequired, setIsCodeRequired] = useState(false);

  async function submitCredentials({ code, ...credentials }: Credentials): Promise<void> {
    await signIn.submit(
      { body: { ...credentials, ...(await getDeviceIdentity()), code: code || undefined } },
      { form, onError: (error) => setIsCodeRequired((wasRequired) => wasRequired || isCodeRequest(error)) },
    );
  }

  function handleSubmit(): void {
    void form.handleSubmit(submitCredentials)();
  }

  return (
    <Stack gap="lg">
      <FormTextField
        control={form.control}
        name="username"
        label="Username"
        icon="person"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        icon="lock"
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={handleSubmit}
      />
      {isCodeRequired && (
        <FormTextField
          control={form.control}
          name="code"
          {...codeProps}
          hint="Lost your phone? Use a recovery code."
          autoFocus
          onSubmitEditing={handleSubmit}
        />
      )}
      <SignInNotice error={signIn.error} />
      <Button label="Sign in" isLoading={signIn.isPending} onPress={handleSubmit} />
    </Stack>
  );
}
