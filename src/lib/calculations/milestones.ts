import { CRORE, LAKH } from '../limits';

export interface Milestone {
  key: string;
  amount: number;
}

/** In ascending order. */
export const MILESTONES: readonly Milestone[] = [
  { key: '10l', amount: 10 * LAKH },
  { key: '25l', amount: 25 * LAKH },
  { key: '50l', amount: 50 * LAKH },
  { key: '1cr', amount: CRORE },
  { key: '5cr', amount: 5 * CRORE },
  { key: '10cr', amount: 10 * CRORE },
];

export function listReachedMilestones(value: number): Milestone[] {
  return MILESTONES.filter((milestone) => milestone.amount <= value);
}

/** The highest milestone crossed upward between the two values. */
export function findCrossedMilestone(previousValue: number, nextValue: number): Milestone | null {
  const highest = listReachedMilestones(nextValue).at(-1);
  return highest && highest.amount > previousValue ? highest : null;
}
