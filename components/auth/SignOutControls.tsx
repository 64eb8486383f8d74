import { type ReactNode, useState } from 'react';

import { ConfirmDialog, ListRow, RailButton } from '@/components/core';
import { signOut } from '@/hooks/useSignIn';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatCount } from '@/lib/format';
import { useOutboxStore } from '@/store/outboxState';

/** Asks first when signing out would leave work unsent, or when signing back in is not possible. */
function SignOutControl({ renderButton }: { renderButton: (onPress: () => void) => ReactNode }): ReactNode {
  const unsentCount = useOutboxStore((state) => state.queuedItems.length + state.rejectedItems.length);
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const warnings = [
    unsentCount > 0 &&
      `You have ${formatCount(unsentCount, 'unsent item')}. Unsent work stays on this device until you sign in here again.`,
    !isOnline && "You're offline, and signing in needs a connection.",
  ].filter(Boolean);

  return (
    <>
      {renderButton(() => (warnings.length > 0 ? setIsConfirming(true) : signOut()))}
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title="Sign out?"
        message={warnings.join(' ') || 'All your work has been sent.'}
        confirmLabel="Sign out"
        dismissLabel="Stay"
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function SignOutRow(): ReactNode {
  return (
    <SignOutControl
      renderButton={(onPress) => (
        <ListRow icon="logout" tone="danger" title="Sign out" trailing={null} onPress={onPress} />
      )}
    />
  );
}

export function SignOutRailButton(): ReactNode {
  return (
    <SignOutControl
      renderButton={(onPress) => <RailButton icon="logout" label="Sign out" onPress={onPress} />}
    />
  );
}
