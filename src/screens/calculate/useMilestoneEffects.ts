import { useCalculator, useCelebration, useSetting } from '../../state/AppContext';
import { useIsMotionReduced } from '../../theme/ReducedMotionContext';

export function useMilestoneEffects() {
  const { celebration, isAnimating } = useCelebration();
  const areInputsUnchanged = useCalculator((state) => state.inputs === celebration?.inputs);
  const celebrationsOn = useSetting('celebrationsOn');
  const isMotionReduced = useIsMotionReduced();

  return {
    /** Stays highlighted in gold until an input changes. */
    highlightedMilestone: areInputsUnchanged ? celebration?.milestone : undefined,
    /** Whether the dance, the confetti and the pulse are playing. */
    isCelebrating: isAnimating && celebrationsOn && !isMotionReduced,
  };
}
