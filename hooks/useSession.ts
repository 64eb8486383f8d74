import { hasPermission, type Permission } from '@/domain/auth/permissions';
import type { User } from '@/domain/users/schemas';
import { useSessionStore } from '@/store/session';

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.isReady);
}

export function useCurrentUser(): User {
  const user = useSessionStore((state) => state.user);
  if (!user) throw new Error('useCurrentUser was called without a session');
  return user;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useCurrentUser().role, permission);
}
