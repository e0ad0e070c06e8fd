import { calculateXirr } from '../../../src/lib/calculations/xirr';
import publishedExamples from '../../fixtures/publishedExamples.json';

function createFlows(...pairs) {
  return pairs.map(([date, amount]) => ({ date, amount }));
}

describe('calculateXirr', () => {
  it.each(publishedExamples.filter(({ kind }) => kind === 'xirr'))(
    'matches the published rate $expected',
    ({ input, expected, tolerance }) => {
      expect(Math.abs(calculateXirr(input.cashFlows) - expected)).toBeLessThanOrEqual(tolerance);
    },
  );

  it.each([
    [-0.9991, createFlows(['2020-03-04', -713.07], ['2020-03-17', 555.33])],
    [-0.8417, createFlows(['2022-01-24', -10_000], ['2022-01-28', 9_800])],
    [0, createFlows(['2025-01-01', -1_000], ['2026-01-01', 1_000])],
    [9, createFlows(['2025-01-01', -1_000], ['2026-01-01', 10_000])],
  ])('converges on %d', (expected, cashFlows) => {
    expect(calculateXirr(cashFlows)).toBeCloseTo(expected, 4);
  });

  it('accepts flows in any order', () => {
    const cashFlows = createFlows(['2026-01-01', 1_100], ['2025-01-01', -1_000]);

    expect(calculateXirr(cashFlows)).toBeCloseTo(0.1, 10);
  });

  it.each([
    ['no flows', []],
    ['only payments', createFlows(['2025-01-01', -1_000], ['2026-01-01', -1_000])],
    ['a total loss', createFlows(['1990-01-01', -1_000], ['2026-01-01', 0])],
    ['flows on one day', createFlows(['2026-01-01', -1_000], ['2026-01-01', 1_000])],
  ])('returns null for %s', (_, cashFlows) => {
    expect(calculateXirr(cashFlows)).toBeNull();
  });
});
