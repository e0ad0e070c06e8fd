import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { spellOutUnits } from '../lib/format/rupees';

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(spellOutUnits(message), { queue: true });
}

/** Has the screen reader speak `message` once each time it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
