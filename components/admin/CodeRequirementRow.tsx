import { useState, type ReactNode } from 'react';

import { ConfirmDialog, SwitchRow } from '@/components/core';
import { useUpdateCompany } from '@/hooks/useCompany';

export function CodeRequirementRow({ isCodeRequired }: { isCodeRequired: boolean }): ReactNode {
  const updateCompany = useUpdateCompany();
  const [isConfirming, setIsConfirming] = useState(false);

  async function saveRequirement(isRequired: boolean): Promise<void> {
    await updateCompany.submit({ body: { isCodeRequired: isRequired } });
    setIsConfirming(false);
  }

  return (
    <>
      <SwitchRow
        label="Require a sign-in code"
        description="Everyone uses an authenticator app"
        icon="phonelink-lock"
        isChecked={isCodeRequired}
        onChange={(isChecked) => (isChecked ? setIsConfirming(true) : void saveRequirement(false))}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon="phonelink-lock"
        title="Require a sign-in code?"
        message="Anyone without a code, you included, must set one up before they can carry on. Their unsent work is kept."
        confirmLabel="Require code"
        isLoading={updateCompany.isPending}
        onConfirm={() => void saveRequirement(true)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
