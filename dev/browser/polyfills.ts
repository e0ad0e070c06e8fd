import { AccessibilityInfo, TextInput } from 'react-native';

/** A phone draws no focus ring in a field, and its multiline field grows with the text. */
const PHONE_FIELD_STYLES = `
  input:focus, textarea:focus { outline: none; }
  textarea { field-sizing: content; }
`;

/** Adds the React Native APIs that the app uses and react-native-web lacks. */
export function installPolyfills(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: AccessibilityInfo.announceForAccessibility,
    sendAccessibilityEvent() {},
  });
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PHONE_FIELD_STYLES }),
  );
}
