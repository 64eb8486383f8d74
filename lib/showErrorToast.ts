import { getErrorMessage } from './messages';
import { showToast } from './toast';

export function showErrorToast(error: unknown): void {
  showToast({ type: 'error', title: getErrorMessage(error) });
}
