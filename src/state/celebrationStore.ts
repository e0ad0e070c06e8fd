import { createStore } from 'zustand';
import {
  findCrossedMilestone,
  listReachedMilestones,
  type Milestone,
} from '../lib/calculations/milestones';
import { getProjection } from '../lib/calculations/projection';
import type { Repository } from '../storage/repository';
import type { PlanInputs } from '../types/models';

interface CelebrationState {
  /** The latest milestone to celebrate, with the inputs that crossed it. */
  celebration: { milestone: Milestone; inputs: PlanInputs } | null;
  /** True from the crossing until `finishAnimation`. */
  isAnimating: boolean;
  checkMilestones(previousInputs: PlanInputs, nextInputs: PlanInputs): Promise<void>;
  finishAnimation(): void;
  clearCelebration(): void;
}

export function createCelebrationStore(repository: Repository) {
  return createStore<CelebrationState>((set) => ({
    celebration: null,
    isAnimating: false,

    async checkMilestones(previousInputs, nextInputs) {
      const { finalValue } = getProjection(nextInputs);
      const milestone = findCrossedMilestone(getProjection(previousInputs).finalValue, finalValue);
      if (!milestone) return;

      const reachedKeys = listReachedMilestones(finalValue).map(({ key }) => key);
      const unseenKeys = await repository.insertSeenMilestones(reachedKeys);
      if (unseenKeys.includes(milestone.key)) {
        set({ celebration: { milestone, inputs: nextInputs }, isAnimating: true });
      }
    },

    finishAnimation: () => set({ isAnimating: false }),

    clearCelebration: () => set({ celebration: null, isAnimating: false }),
  }));
}
