import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type ComponentProps, createContext, type ReactNode, useContext, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';

/** Keeps a field's note or slider in view above the keyboard. */
const KEYBOARD_CLEARANCE = 72;

export function BackgroundGradient({ top }: { top: number }) {
  return (
    <LinearGradient
      colors={useTheme().backgroundGradient}
      style={[useStyles().gradient, { top }]}
    />
  );
}

/** Fades out the content that scrolls behind the top edge of its parent. */
export function ScrollFade() {
  const { background } = useTheme().colors;
  return <LinearGradient colors={[`${background}00`, background]} style={useStyles().fade} />;
}

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The background and the safe area of every screen. */
export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideMargins = { paddingHorizontal: useLayout().sideMargin };
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom },
      ]}
    >
      <BackgroundGradient top={0} />
      {header && <View style={sideMargins}>{header}</View>}
      <View style={styles.content}>{children}</View>
      {footer && (
        <View style={[styles.footer, sideMargins]}>
          <ScrollFade />
          {footer}
        </View>
      )}
    </View>
  );
}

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

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { position: 'absolute', left: 0, right: 0, height: 220 },
  content: { flex: 1 },
  fade: {
    position: 'absolute',
    top: -SPACING.sm,
    left: 0,
    right: 0,
    height: SPACING.sm,
    pointerEvents: 'none',
  },
  footer: { gap: SPACING.xxs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
}));
