import Toast from 'react-native-toast-message';
import { DURATIONS_MS } from '../../theme/metrics';
import { playHaptic } from './haptics';

export interface ToastAction {
  label: string;
  onPress(): void;
}

function createToastOptions(message: string, action?: ToastAction) {
  const visibilityTime = action ? DURATIONS_MS.toastWithAction : DURATIONS_MS.toast;
  return { text1: message, props: { action }, visibilityTime };
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({ type: 'info', position: 'bottom', ...createToastOptions(message, action) });
}

export function showSuccessToast(message: string): void {
  playHaptic('success');
  showToast(message);
}

/** Shown at the top, clear of the form and the keyboard that stay open after a failure. */
export function showErrorToast(message: string, action?: ToastAction): void {
  playHaptic('failure');
  Toast.show({ type: 'error', position: 'top', ...createToastOptions(message, action) });
}
