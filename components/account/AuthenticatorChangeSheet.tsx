import { useState, type ReactNode } from 'react';

import { FormSheet } from '@/components/core';
import { fullProofSchema } from '@/domain/auth/accountSchemas';
import { useRemoveOwnAuthenticator, useReplaceRecoveryCodes } from '@/hooks/useAccount';
import { useZodForm } from '@/hooks/useZodForm';

import { CredentialFields } from './CredentialFields';
import { RecoveryCodesSheet } from './RecoveryCodesSheet';

const sheetTexts = {
  replaceCodes: {
    title: 'New recovery codes',
    subtitle: 'Your old ones will stop working.',
    submitLabel: 'Make new codes',
  },
  remove: {
    title: 'Remove sign-in code',
    subtitle: 'Your other devices will be signed out.',
    submitLabel: 'Remove code',
  },
};

/** The changes that need both the password and a code. */
export function AuthenticatorChangeSheet({
  change,
  onClose,
}: {
  change: keyof typeof sheetTexts;
  onClose: () => void;
}): ReactNode {
  const replaceRecoveryCodes = useReplaceRecoveryCodes();
  const removeAuthenticator = useRemoveOwnAuthenticator();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();
  const form = useZodForm(fullProofSchema, { password: '', code: '' });

  const handleSubmit = form.handleSubmit(async (body) => {
    if (change === 'replaceCodes')
      setRecoveryCodes((await replaceRecoveryCodes.submit({ body }, { form }))?.recoveryCodes);
    else if (await removeAuthenticator.submit({ body }, { form })) onClose();
  });

  if (recoveryCodes) return <RecoveryCodesSheet codes={recoveryCodes} onClose={onClose} />;
  return (
    <FormSheet
      {...sheetTexts[change]}
      control={form.control}
      isDestructive={change === 'remove'}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <CredentialFields form={form} passwordName="password" codeName="code" onSubmit={handleSubmit} />
    </FormSheet>
  );
}
