import { Keyboard, Platform } from 'react-native';

// Module state, because at most one field has the focus.
let commitField: (() => void) | null = null;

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
