import type { RefObject } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';

export type FocusTarget = RefObject<HostInstance | null>;

let lastPressedControl: FocusTarget = { current: null };

export function recordPressedControl(control: FocusTarget): void {
  lastPressedControl = control;
}

/** The control to which a sheet returns the screen reader's focus. */
export function getLastPressedControl(): FocusTarget {
  return lastPressedControl;
}

export function moveScreenReaderFocus(target: FocusTarget): void {
  if (target.current) AccessibilityInfo.sendAccessibilityEvent(target.current, 'focus');
}
