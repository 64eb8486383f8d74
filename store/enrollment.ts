import { create } from 'zustand';

interface EnrollmentState {
  /** The session token that the server refuses until its user has enrolled an authenticator. */
  restrictedToken: string | null;
}

export const useEnrollmentStore = create<EnrollmentState>(() => ({ restrictedToken: null }));
