import { useEffect, useState } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Changes as the keyboard starts to move, so that a layout change happens behind it. */
export function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const showListener = KeyboardEvents.addListener('keyboardWillShow', () => setIsOpen(true));
    const hideListener = KeyboardEvents.addListener('keyboardWillHide', () => setIsOpen(false));
    return () => {
      showListener.remove();
      hideListener.remove();
    };
  }, []);

  return isOpen;
}
