import { create } from 'zustand';

interface AccountSetupState {
  /** The session token that the server refuses until its user has completed `step`. */
  restrictedToken: string | null;
  step: 'password_change_required' | 'enrollment_required' | null;
}

export const useAccountSetupStore = create<AccountSetupState>(() => ({ restrictedToken: null, step: null }));
