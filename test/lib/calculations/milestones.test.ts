import { findCrossedMilestone } from '../../../src/lib/calculations/milestones';

describe('findCrossedMilestone', () => {
  it('returns the highest of several milestones', () => {
    expect(findCrossedMilestone(11_61_695, 1_20_00_000).key).toBe('1cr');
  });

  it('counts landing exactly on a milestone', () => {
    expect(findCrossedMilestone(24_99_999, 25_00_000).key).toBe('25l');
  });

  it.each([
    ['a downward crossing', 30_00_000, 20_00_000],
    ['a rise between milestones', 11_00_000, 24_00_000],
    ['a rise from exactly a milestone', 25_00_000, 26_00_000],
  ])('ignores %s', (_, previousValue, nextValue) => {
    expect(findCrossedMilestone(previousValue, nextValue)).toBeNull();
  });
});
