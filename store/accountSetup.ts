import { create } from 'zustand';

import type { AccountSetupStep, Session } from '@/domain/auth/schemas';

interface AccountSetupState {
  /** The session token that the server refuses until its user has completed `step`. */
  restrictedToken: string | null;
  step: AccountSetupStep | null;
  /** The temporary password of the sign-in, for its replacement. It is held in memory, until the token changes. */
  temporaryPassword: string | null;
}

export const useAccountSetupStore = create<AccountSetupState>(() => ({
  restrictedToken: null,
  step: null,
  temporaryPassword: null,
}));

export function clearAccountSetup(): void {
  useAccountSetupStore.setState(useAccountSetupStore.getInitialState());
}

/** Call it before the session starts, so that no screen sends a request that the server would refuse. */
export function applySetupStep({ token, setupStep }: Session, password: string | null = null): void {
  if (!setupStep) return clearAccountSetup();
  useAccountSetupStore.setState({
    restrictedToken: token,
    step: setupStep,
    temporaryPassword: setupStep === 'password_change_required' ? password : null,
  });
}
