import { AccessibilityInfo, Appearance, TextInput } from 'react-native';

/** A phone draws no focus ring, selects no text on a drag and grows a multiline field. */
const PHONE_STYLES = `
  body { user-select: none; }
  input:focus, textarea:focus, [aria-modal] :focus { outline: none; }
  textarea { field-sizing: content; }
`;

/** Adds the React Native APIs that the app uses and react-native-web lacks. */
export function installPolyfills(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: AccessibilityInfo.announceForAccessibility,
    sendAccessibilityEvent() {},
  });
  Object.assign(Appearance, { setColorScheme() {} });
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PHONE_STYLES }),
  );
}
