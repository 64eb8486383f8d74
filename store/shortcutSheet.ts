import { create } from 'zustand';

export const useShortcutSheetStore = create(() => ({ isOpen: false }));

export function openShortcutSheet(): void {
  useShortcutSheetStore.setState({ isOpen: true });
}

export function closeShortcutSheet(): void {
  useShortcutSheetStore.setState({ isOpen: false });
}
