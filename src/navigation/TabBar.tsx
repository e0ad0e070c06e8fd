import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AdSlot } from '../components/ads/AdSlot';
import { commitFocusedField } from '../components/fields/focusedField';
import { AppText } from '../components/shared/AppText';
import { playHaptic } from '../components/shared/haptics';
import { Icon } from '../components/shared/Icon';
import { ScrollFade } from '../components/shared/Screen';
import { Touchable } from '../components/shared/Touchable';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen';
import { useLayout } from '../hooks/useLayout';
import { useTransformTransition } from '../hooks/useTransformTransition';
import { DURATIONS_MS, RADII, SPACING, TAB_BAR_HEIGHT } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { CAPPED_FONT_SCALE } from '../theme/typography';

/** In the navigator's order. */
const TABS = [
  { label: 'Calculate', icon: 'calculator' },
  { label: 'My SIPs', icon: 'wallet' },
  { label: 'Saved', icon: 'bookmark' },
  { label: 'Ask', icon: 'chatbubble-ellipses' },
  { label: 'Settings', icon: 'settings' },
] as const;

const CAPSULE_PADDING = SPACING.xxs;

/** The banner and the capsule. Both take their own space and hide while the keyboard is open. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const isKeyboardOpen = useIsKeyboardOpen();
  const transition = useTransformTransition(DURATIONS_MS.indicator);
  const { contentWidth } = useLayout();
  const tabWidth = contentWidth / TABS.length;

  function selectTab(index: number) {
    const route = state.routes[index];
    if (!route) return;
    commitFocusedField();
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index === state.index) return;
    playHaptic('selection');
    navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[{ paddingBottom: insets.bottom + SPACING.xs }, isKeyboardOpen && styles.hidden]}>
      <ScrollFade />
      <View style={[styles.column, { width: contentWidth + 2 * (CAPSULE_PADDING + 1) }]}>
        <AdSlot />
        <View role="tablist" style={styles.capsule}>
          <Animated.View
            style={[
              styles.indicator,
              transition,
              { width: tabWidth, transform: [{ translateX: state.index * tabWidth }] },
            ]}
          />
          {TABS.map(({ label, icon }, index) => {
            const isSelected = index === state.index;
            const color = isSelected ? 'primary' : 'captionText';
            return (
              <Touchable
                key={label}
                // iOS has no trait for a single tab.
                role={Platform.OS === 'ios' ? 'button' : 'tab'}
                aria-selected={isSelected}
                accessibilityLabel={label}
                onPress={() => selectTab(index)}
                style={[styles.tab, { width: tabWidth }]}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
                <AppText
                  variant="tab"
                  color={color}
                  weight={isSelected ? 'semibold' : 'regular'}
                  maxFontSizeMultiplier={CAPPED_FONT_SCALE}
                >
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, raisedShadow }) => ({
  hidden: { display: 'none' },
  column: { alignSelf: 'center', gap: SPACING.xs },
  capsule: {
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: CAPSULE_PADDING,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: raisedShadow,
  },
  indicator: {
    position: 'absolute',
    top: CAPSULE_PADDING,
    bottom: CAPSULE_PADDING,
    left: CAPSULE_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
