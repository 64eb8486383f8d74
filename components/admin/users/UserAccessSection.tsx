import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ReauthenticationSheet } from '@/components/account/ReauthenticationSheet';
import { ConfirmDialog, ListRow, Section } from '@/components/core';
import type { IconName, Tone } from '@/constants';
import type { AccountSecurity } from '@/domain/auth/accountSchemas';
import type { User } from '@/domain/users/schemas';
import { useCurrentUser } from '@/hooks/useSession';
import { useEndUserSessions, useResetUserAuthenticator, useUpdateUser } from '@/hooks/useUsers';
import { formatDateTime } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { serverClock } from '@/store/serverClock';

import { ResetPasswordSheet } from './ResetPasswordSheet';

interface AccessAction {
  label: string;
  icon: IconName;
  tone?: Tone;
  message: string;
  successTitle: string;
  submitRequest: () => Promise<User | null>;
}

function describeTemporaryPassword({ passwordExpiresAt }: AccountSecurity): string | null {
  if (passwordExpiresAt === null) return null;
  return Date.parse(passwordExpiresAt) > serverClock.getTimeMs()
    ? `Their temporary one works until ${formatDateTime(passwordExpiresAt)}`
    : 'Their temporary one has expired';
}

export function UserAccessSection({ user, security }: { user: User; security: AccountSecurity }): ReactNode {
  const isOwnAccount = useCurrentUser().id === user.id;
  const updateUser = useUpdateUser();
  const endSessions = useEndUserSessions();
  const resetAuthenticator = useResetUserAuthenticator();
  const [openAction, setOpenAction] = useState<AccessAction | null>(null);
  const [isResettingPassword, setIsResettingPassword] = useState(false);
  const params = { id: user.id };

  if (isOwnAccount) {
    return (
      <Section title="Access">
        <ListRow
          title="Password and security"
          subtitle="This is your own login"
          icon="lock"
          onPress={() => router.push('/account')}
        />
      </Section>
    );
  }

  const actions: (AccessAction | false)[] = [
    security.hasAuthenticator && {
      label: 'Reset sign-in code',
      icon: 'phonelink-erase',
      message: `Make sure that it is really ${user.name} asking. They are signed out everywhere, and their password alone lets them back in.`,
      successTitle: 'Sign-in code reset',
      submitRequest: () => resetAuthenticator.submit({ params }),
    },
    security.sessions.length > 0 && {
      label: 'Sign out everywhere',
      icon: 'logout',
      message: `${user.name} will have to sign in again. Unsent work stays on their devices.`,
      successTitle: 'Signed out everywhere',
      submitRequest: () => endSessions.submit({ params }),
    },
    {
      label: user.active ? 'Deactivate' : 'Reactivate',
      icon: user.active ? 'block' : 'how-to-reg',
      tone: user.active ? 'danger' : 'success',
      message: user.active
        ? `${user.name} is signed out at once and can't sign in until you reactivate them.`
        : `${user.name} can sign in again with the same password.`,
      successTitle: user.active ? 'Login deactivated' : 'Login reactivated',
      submitRequest: () => updateUser.submit({ params, body: { active: !user.active } }),
    },
  ];

  async function runAction({ submitRequest, successTitle }: AccessAction): Promise<void> {
    if (await submitRequest()) showToast({ title: successTitle });
    setOpenAction(null);
  }

  return (
    <>
      <Section title="Access">
        <ListRow
          title="Reset password"
          subtitle={describeTemporaryPassword(security)}
          icon="lock-reset"
          onPress={() => setIsResettingPassword(true)}
        />
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                icon={action.icon}
                tone={action.tone}
                onPress={() => setOpenAction(action)}
              />
            ),
        )}
      </Section>
      {isResettingPassword && (
        <ResetPasswordSheet user={user} onClose={() => setIsResettingPassword(false)} />
      )}
      {openAction && (
        <ConfirmDialog
          isOpen
          title={`${openAction.label}?`}
          message={openAction.message}
          icon={openAction.icon}
          confirmLabel={openAction.label}
          isDestructive={openAction.tone !== 'success'}
          isLoading={[updateUser, endSessions, resetAuthenticator].some(({ isPending }) => isPending)}
          onConfirm={() => void runAction(openAction)}
          onClose={() => setOpenAction(null)}
        >
          <ReauthenticationSheet />
        </ConfirmDialog>
      )}
    </>
  );
}
