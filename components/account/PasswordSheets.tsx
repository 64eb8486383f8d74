import type { ReactNode } from 'react';

import { FormSheet } from '@/components/core';
import { endSessionsSchema } from '@/domain/auth/accountSchemas';
import { useEndOwnSessions } from '@/hooks/useAccount';
import { useEndAllSessions } from '@/hooks/useUsers';
import { useZodForm } from '@/hooks/useZodForm';
import { showToast } from '@/lib/toast';

import { CredentialFields } from './CredentialFields';
import { PasswordChangeFields, usePasswordChangeForm } from './PasswordChangeForm';

const OWN_WORK_NOTE = 'Unsent work is kept until you sign in there again.';

const textsByScope = {
  session: { title: 'Sign out that device', subtitle: OWN_WORK_NOTE, successTitle: 'Device signed out' },
  user: {
    title: 'Sign out other devices',
    subtitle: OWN_WORK_NOTE,
    successTitle: 'Other devices signed out',
  },
  company: {
    title: 'Sign everyone out',
    subtitle: 'Every device but this one has to sign in again. Unsent work is kept.',
    successTitle: 'Everyone signed out',
  },
};

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const passwordChange = usePasswordChangeForm({ onChanged: onClose });
  return (
    <FormSheet
      title="Change password"
      subtitle="Your other devices will be signed out."
      control={passwordChange.form.control}
      submitLabel="Change password"
      onSubmit={passwordChange.onSubmit}
      onClose={onClose}
    >
      <PasswordChangeFields {...passwordChange} />
    </FormSheet>
  );
}

interface EndSessionsSheetProps {
  scope: keyof typeof textsByScope;
  /** Required for the `session` scope. */
  sessionId?: string;
  onClose: () => void;
}

export function EndSessionsSheet({ scope, sessionId, onClose }: EndSessionsSheetProps): ReactNode {
  const { title, subtitle, successTitle } = textsByScope[scope];
  const endOwnSessions = useEndOwnSessions();
  const endAllSessions = useEndAllSessions();
  const form = useZodForm(endSessionsSchema, { password: '', sessionId });

  const handleSubmit = form.handleSubmit(async (body) => {
    const reply =
      scope === 'company'
        ? await endAllSessions.submit({ body }, { form })
        : await endOwnSessions.submit({ body }, { form });
    if (!reply) return;
    showToast({ title: successTitle });
    onClose();
  });

  return (
    <FormSheet
      title={title}
      subtitle={subtitle}
      control={form.control}
      submitLabel={title}
      isDestructive={scope === 'company'}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <CredentialFields form={form} passwordName="password" onSubmit={handleSubmit} />
    </FormSheet>
  );
}
