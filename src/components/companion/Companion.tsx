import { NavigationContext } from '@react-navigation/native';
import { memo, useCallback, useContext, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Svg } from 'react-native-svg';
import { useIsMotionReduced } from '../../theme/ReducedMotionContext';
import { BLINK_ANIMATION, BODY_ANIMATIONS } from './animations';
import { CompanionDrawing } from './CompanionDrawing';
import { Eyes } from './Face';
import { type CompanionMood, VIEW_BOX } from './moods';

/** Like `useIsFocused`, but true outside the navigator, where the recovery screen is. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribeToFocus = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}

interface CompanionProps {
  mood: CompanionMood;
  size: number;
}

export const Companion = memo(function Companion({ mood, size }: CompanionProps) {
  const isScreenFocused = useIsScreenFocused();
  const isMoving = !useIsMotionReduced() && isScreenFocused;
  const isBlinking = isMoving && mood === 'idle';

  return (
    <Animated.View
      aria-hidden
      testID={`companion-${mood}`}
      style={[styles.body, { width: size, height: size }, isMoving && BODY_ANIMATIONS[mood]]}
    >
      <CompanionDrawing mood={mood} size={size} hasEyes={!isBlinking} />
      {isBlinking && (
        <Animated.View style={[styles.eyes, BLINK_ANIMATION]}>
          <Svg width={size} height={size} viewBox={VIEW_BOX}>
            <Eyes mood={mood} />
          </Svg>
        </Animated.View>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  body: { transformOrigin: '50% 95%' },
  eyes: { ...StyleSheet.absoluteFill, transformOrigin: '50% 58%' },
});
