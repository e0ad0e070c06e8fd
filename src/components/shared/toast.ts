import Toast from 'react-native-toast-message';
import { DURATIONS_MS } from '../../theme/metrics';
import { playHaptic } from './haptics';

export interface ToastAction {
  label: string;
  onPress(): void;
}

let latestToastId = 0;

function presentToast(type: 'info' | 'error', message: string, action?: ToastAction): () => void {
  latestToastId += 1;
  const toastId = latestToastId;
  Toast.show({
    type,
    // An error stays clear of the form and the keyboard, which remain open after a failure.
    position: type === 'error' ? 'top' : 'bottom',
    text1: message,
    props: { action },
    visibilityTime: action ? DURATIONS_MS.toastWithAction : DURATIONS_MS.toast,
  });
  return () => {
    if (toastId === latestToastId) Toast.hide();
  };
}

/** Returns a function that hides this toast, unless another has replaced it. */
export function showToast(message: string, action?: ToastAction): () => void {
  return presentToast('info', message, action);
}

export function showSuccessToast(message: string): void {
  playHaptic('success');
  presentToast('info', message);
}

export function showErrorToast(message: string, action?: ToastAction): void {
  playHaptic('failure');
  presentToast('error', message, action);
}
