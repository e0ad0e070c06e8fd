import {
  calculateExactMonthlyAmount,
  calculateGoalMonthlyAmount,
} from '../../../src/lib/calculations/goal';
import { calculateGoalInflation } from '../../../src/lib/calculations/inflation';
import publishedExamples from '../../fixtures/publishedExamples.json';
import { createPlanInputs } from '../../support/factories';

function createGoal(overrides) {
  return createPlanInputs({ mode: 'goal', ...overrides });
}

describe('calculateExactMonthlyAmount', () => {
  it.each(publishedExamples.filter(({ kind }) => kind === 'goal'))(
    'matches the published amount $expected',
    ({ input, expected, tolerance }) => {
      const monthlyAmount = calculateExactMonthlyAmount(createGoal(input));

      expect(Math.abs(monthlyAmount - expected)).toBeLessThanOrEqual(tolerance);
    },
  );
});

describe('calculateGoalMonthlyAmount', () => {
  it.each([
    ['rounds up to the next ₹100', { amount: 1_00_00_000, years: 20 }, 10_100],
    ['rounds to paise first', { amount: 49_95_740, years: 20 }, 5_000],
    [
      'asks for ₹100 while any shortfall remains',
      { amount: 10_000, returnPct: 30, years: 40 },
      100,
    ],
    ['goes below the monthly minimum', { amount: 10_000, years: 10 }, 100],
    ['goes above the monthly maximum', { amount: 100_00_00_000, years: 10 }, 43_04_100],
    [
      'subtracts grown savings',
      { amount: 1_00_00_000, years: 20, existingSavings: 5_00_000 },
      5_200,
    ],
    ['is 0 when savings pass the target', { amount: 10_00_000, existingSavings: 5_00_000 }, 0],
    [
      'is 0 when savings end on the target',
      { amount: 1_12_000, years: 1, existingSavings: 1_00_000 },
      0,
    ],
  ])('%s', (_, goal, expected) => {
    expect(calculateGoalMonthlyAmount(createGoal(goal))).toBe(expected);
  });
});

describe('calculateGoalInflation', () => {
  it('gives what keeping the value of the target takes', () => {
    expect(calculateGoalInflation(createGoal({ amount: 25_00_000, years: 12 }))).toEqual({
      realTarget: 12_42_423,
      inflatedTarget: 50_30_491,
      inflatedMonthlyAmount: 15_700,
    });
  });
});
