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

export function showToast({ title, message, type = 'success', action }: ToastOptions): void {
  Toast.show({ type, text1: title, text2: message, autoHide: type !== 'error', props: { action } });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}
