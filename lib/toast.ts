import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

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

let isToastVisible = false;
let showDeferredToast: (() => void) | null = null;

function handleHide(): void {
  isToastVisible = false;
  showDeferredToast?.();
}

export function showToast({ title, message, type = 'success', action }: ToastOptions): void {
  isToastVisible = true;
  Toast.show({
    type,
    text1: title,
    text2: message,
    autoHide: type !== 'error',
    props: { action },
    onHide: handleHide,
  });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

/** For a message that the user did not ask for. It waits for the visible toast, and replaces an older waiting one. */
export function showToastWhenIdle(options: ToastOptions, signal: AbortSignal): void {
  showDeferredToast = () => {
    showDeferredToast = null;
    if (!signal.aborted) showToast(options);
  };
  if (!isToastVisible) showDeferredToast();
}
