import type { RefObject } from 'react';
import { AccessibilityInfo, type HostInstance, Keyboard, Platform } from 'react-native';

export type FocusTarget = RefObject<HostInstance | null>;

// A screen has one focused field and one last-pressed control, so these are module state.
let lastPressedControl: FocusTarget = { current: null };
let commitField: (() => void) | null = null;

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

/** Returns a function that ends the registration. */
export function registerFocusedField(onCommit: () => void): () => void {
  commitField = onCommit;
  // Android's back button hides the keyboard without blurring the field.
  const hideListener =
    Platform.OS === 'android' ? Keyboard.addListener('keyboardDidHide', commitFocusedField) : null;
  return () => {
    hideListener?.remove();
    if (commitField === onCommit) commitField = null;
  };
}

/** Applies half-typed text now. The blur event of a dismissed keyboard arrives too late. */
export function commitFocusedField(): void {
  commitField?.();
  commitField = null;
  Keyboard.dismiss();
}
