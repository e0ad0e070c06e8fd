import { useIsMotionReduced } from '../theme/ReducedMotionContext';

/** The style that makes an `Animated` view ease between transforms, unless motion is reduced. */
export function useTransformTransition(durationMs: number) {
  return {
    transitionProperty: 'transform',
    transitionDuration: useIsMotionReduced() ? 0 : durationMs,
    transitionTimingFunction: 'ease-out',
  } as const;
}
