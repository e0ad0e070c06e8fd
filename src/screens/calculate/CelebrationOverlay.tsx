import { useEffect } from 'react';
import { Confetti } from '../../components/companion/Confetti';
import { playHaptic } from '../../components/shared/haptics';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeMilestone } from '../../lib/insights';
import { useCelebration } from '../../state/AppContext';
import { DURATIONS_MS } from '../../theme/metrics';
import { useMilestoneEffects } from './useMilestoneEffects';

export function CelebrationOverlay() {
  const { celebration, finishAnimation } = useCelebration();
  const { isCelebrating } = useMilestoneEffects();
  useAnnouncement(celebration && describeMilestone(celebration.milestone));

  useEffect(() => {
    if (!celebration) return;
    const timer = setTimeout(finishAnimation, DURATIONS_MS.celebration);
    return () => clearTimeout(timer);
  }, [celebration, finishAnimation]);

  useEffect(() => {
    if (isCelebrating) playHaptic('success');
  }, [celebration, isCelebrating]);

  return isCelebrating && <Confetti key={celebration?.milestone.key} />;
}
