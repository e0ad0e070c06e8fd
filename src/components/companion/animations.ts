import type { CSSAnimationKeyframes, CSSAnimationProperties } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../theme/metrics';
import type { CompanionMood } from './moods';

const DANCE_CYCLE_MS = 750;

function createLoop(
  durationMs: number,
  keyframes: CSSAnimationKeyframes,
  iterationCount: number | 'infinite' = 'infinite',
): CSSAnimationProperties {
  return {
    animationName: keyframes,
    animationDuration: durationMs,
    animationIterationCount: iterationCount,
    animationTimingFunction: 'ease-in-out',
  };
}

/** `stretch` is the vertical scale. The horizontal scale offsets it. */
function createKeyframe(stretch: number, rotationDegrees = 0, translateY = 0) {
  return {
    transform: [
      { translateY },
      { rotate: `${rotationDegrees}deg` },
      { scaleX: 1 / Math.sqrt(stretch) },
      { scaleY: stretch },
    ],
  };
}

const AT_REST = createKeyframe(1);

/** Springs past `stretch`, then holds it for as long as the mood lasts. */
function createReaction(stretch: number): CSSAnimationProperties {
  return {
    animationName: {
      from: AT_REST,
      '55%': createKeyframe(stretch ** 2),
      to: createKeyframe(stretch),
    },
    animationDuration: 320,
    animationIterationCount: 1,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'forwards',
  };
}

export const BODY_ANIMATIONS: Record<CompanionMood, CSSAnimationProperties> = {
  idle: createLoop(2_800, { from: AT_REST, '50%': createKeyframe(1.035), to: AT_REST }),
  sleeping: createLoop(4_200, { from: AT_REST, '50%': createKeyframe(0.96), to: AT_REST }),
  excited: createReaction(1.07),
  thinking: createReaction(0.92),
  celebrating: createLoop(
    DANCE_CYCLE_MS,
    {
      from: AT_REST,
      '25%': createKeyframe(1.06, -7, -7),
      '50%': createKeyframe(0.92, 4),
      '75%': createKeyframe(1.06, 15, -7),
      to: AT_REST,
    },
    DURATIONS_MS.celebration / DANCE_CYCLE_MS,
  ),
};

const EYES_OPEN = { transform: [{ scaleY: 1 }] };

export const BLINK_ANIMATION = createLoop(4_000, {
  from: EYES_OPEN,
  '94%': EYES_OPEN,
  '97%': { transform: [{ scaleY: 0.1 }] },
  to: EYES_OPEN,
});
