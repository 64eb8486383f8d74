import { create } from 'zustand';

/** `isUpdateRequired` follows the server's latest reply. */
export const useCompatibilityStore = create(() => ({ isUpdateRequired: false }));
