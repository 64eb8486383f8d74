import { useState, type ReactNode } from 'react';

import { ReauthenticationSheet } from '@/components/account/ReauthenticationSheet';
import { ConfirmDialog, SwitchRow } from '@/components/core';
import { useUpdateCompany } from '@/hooks/useCompany';

const dialogPropsByChange = {
  require: {
    title: 'Require a sign-in code?',
    message:
      'Anyone without a code, you included, must set one up before they can carry on. Their unsent work is kept.',
    confirmLabel: 'Require code',
  },
  waive: {
    title: 'Stop requiring a code?',
    message: 'Anyone without a code can then sign in with their password alone.',
    confirmLabel: 'Stop requiring',
    isDestructive: true,
  },
};

export function CodeRequirementRow({ isCodeRequired }: { isCodeRequired: boolean }): ReactNode {
  const updateCompany = useUpdateCompany();
  const [change, setChange] = useState<keyof typeof dialogPropsByChange | null>(null);

  async function saveRequirement(): Promise<void> {
    await updateCompany.submit({ body: { isCodeRequired: change === 'require' } });
    setChange(null);
  }

  return (
    <>
      <SwitchRow
        label="Require a sign-in code"
        description="Everyone uses an authenticator app"
        icon="phonelink-lock"
        isChecked={isCodeRequired}
        onChange={(isChecked) => setChange(isChecked ? 'require' : 'waive')}
      />
      {change && (
        <ConfirmDialog
          isOpen
          icon="phonelink-lock"
          {...dialogPropsByChange[change]}
          isLoading={updateCompany.isPending}
          onConfirm={() => void saveRequirement()}
          onClose={() => setChange(null)}
        >
          <ReauthenticationSheet />
        </ConfirmDialog>
      )}
    </>
  );
}
