import { hasPermission, type Permission } from '@/domain/auth/permissions';
import type { User } from '@/domain/users/schemas';
import { useEnrollmentStore } from '@/store/enrollment';
import { useSessionStore } from '@/store/session';

export function useIsEnrollmentRequired(): boolean {
  const restrictedToken = useEnrollmentStore((state) => state.restrictedToken);
  return useSessionStore((state) => state.isReady && state.token === restrictedToken);
}

export function useIsSignedIn(): boolean {
  const isEnrollmentRequired = useIsEnrollmentRequired();
  return useSessionStore((state) => state.isReady) && !isEnrollmentRequired;
}

export function useCurrentUser(): User {
  const user = useSessionStore((state) => state.user);
  if (!user) throw new Error('useCurrentUser was called without a session');
  return user;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useCurrentUser().role, permission);
}
