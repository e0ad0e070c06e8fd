import * as Haptics from 'expo-haptics';
import { logError } from '../../lib/logError';

type HapticEvent = 'selection' | 'success' | 'failure' | 'deletion';

function startHaptic(event: HapticEvent): Promise<void> {
  switch (event) {
    case 'selection':
      return Haptics.selectionAsync();
    case 'success':
      return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    case 'failure':
      return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
    case 'deletion':
      return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Rigid);
  }
}

export function playHaptic(event: HapticEvent): void {
  startHaptic(event).catch(logError);
}
