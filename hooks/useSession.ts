import { hasPermission, type Permission } from '@/domain/auth/permissions';
import type { User } from '@/domain/users/schemas';
import { useAccountSetupStore } from '@/store/accountSetup';
import { useSessionStore } from '@/store/session';

export function useIsAccountSetupRequired(): boolean {
  const restrictedToken = useAccountSetupStore((state) => state.restrictedToken);
  return useSessionStore((state) => state.isReady && state.token === restrictedToken);
}

export function useIsSignedIn(): boolean {
  const isAccountSetupRequired = useIsAccountSetupRequired();
  return useSessionStore((state) => state.isReady) && !isAccountSetupRequired;
}

export function useCurrentUser(): User {
  const user = useSessionStore((state) => state.user);
  if (!user) throw new Error('useCurrentUser was called without a session');
  return user;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useCurrentUser().role, permission);
}
