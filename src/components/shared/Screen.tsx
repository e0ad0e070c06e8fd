import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';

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
