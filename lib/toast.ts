import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastOptions {
  title: string;
  message?: string;
  /** An `error` toast stays until it is dismissed or replaced. */
  type?: 'success' | 'info' | 'warning' | 'error';
  action?: ToastAction;
}

export const useHasRequestedToast = create(() => false);

let visibleToast: ToastOptions | null = null;
let showDeferredToast: (() => void) | null = null;

function handleHide(toast: ToastOptions): void {
  if (toast !== visibleToast) return;
  visibleToast = null;
  showDeferredToast?.();
}

export function showToast(toast: ToastOptions): void {
  const { title, message, type = 'success', action } = toast;
  visibleToast = toast;
  useHasRequestedToast.setState(true);
  Toast.show({
    type,
    text1: title,
    text2: message,
    autoHide: type !== 'error',
    props: { action },
    onHide: () => handleHide(toast),
  });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

/** For a message that the user did not ask for. It waits for the visible toast, and replaces an older waiting one. */
export function showToastWhenIdle(options: ToastOptions, signal: AbortSignal): void {
  showDeferredToast = () => {
    showDeferredToast = null;
    if (!signal.aborted) showToast(options);
  };
  if (!visibleToast) showDeferredToast();
}

/** Shows the visible toast again, after its host was replaced. */
export function restoreVisibleToast(): void {
  if (visibleToast) showToast(visibleToast);
}

/** Returns a function to call after the host has unmounted, which moves its toast to the next host. */
export function registerTemporaryToastHost(): () => void {
  const initialToast = visibleToast;
  return () => {
    if (visibleToast !== initialToast) restoreVisibleToast();
  };
}
