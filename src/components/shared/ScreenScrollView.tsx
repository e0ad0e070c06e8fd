import { type ComponentProps, createContext, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';

/** Keeps a field's note or slider in view above the keyboard. */
const KEYBOARD_CLEARANCE = 72;

/** The `contentContainerStyle` of a screen's list or scroll view. */
export function useContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
    paddingHorizontal: useLayout().sideMargin,
  };
}

/** Lets a child suspend the scrolling of its `ScreenScrollView` during a gesture. */
export const ScrollLockContext = createContext<(isLocked: boolean) => void>(() => {});

export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof KeyboardAwareScrollView>) {
  const [isLocked, setIsLocked] = useState(false);
  return (
    <ScrollLockContext value={setIsLocked}>
      <KeyboardAwareScrollView
        disableScrollOnKeyboardHide
        scrollEnabled={!isLocked}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[useContentStyle(), contentContainerStyle]}
        {...props}
      />
    </ScrollLockContext>
  );
}
