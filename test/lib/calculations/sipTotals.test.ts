import { calculateSipTotals, calculateSipXirr } from '../../../src/lib/calculations/sipTotals';
import { createTrackedSip } from '../../support/factories';

const CURRENT_DATE = '2027-01-08';

function createValuedSip(monthlyAmount, startDate, currentValue, overrides = {}) {
  const valuation = { currentValue, currentValueAt: CURRENT_DATE };
  return createTrackedSip({ monthlyAmount, startDate, ...valuation, ...overrides });
}

describe('calculateSipTotals', () => {
  const sips = [
    createValuedSip(10_000, '2024-01-10', 4_31_200),
    createValuedSip(5_000, '2025-01-10', 1_32_600),
    createTrackedSip(),
  ];

  it('sums what is invested over every SIP', () => {
    expect(calculateSipTotals(sips, CURRENT_DATE).investedAmount).toBe(4_92_000);
  });

  it('measures the gain over only the SIPs that have a value', () => {
    expect(calculateSipTotals(sips, CURRENT_DATE)).toMatchObject({
      valuedSipCount: 2,
      valuedInvestedAmount: 4_80_000,
      currentValue: 5_63_800,
      gainPct: expect.closeTo(17.46),
    });
  });

  it('leaves a stopped SIP out of the monthly total', () => {
    const stoppedSip = createTrackedSip({ stopDate: '2026-12-01' });

    expect(calculateSipTotals([...sips, stoppedSip], CURRENT_DATE).monthlyAmount).toBe(17_000);
  });
});

describe('calculateSipXirr', () => {
  const singleInstalment = { stopDate: '2026-01-09' };

  it('pools the cash flows of several SIPs', () => {
    const sips = [
      createValuedSip(1_000, '2026-01-08', 1_300, singleInstalment),
      createValuedSip(3_000, '2026-01-08', 3_100, singleInstalment),
    ];

    expect(calculateSipXirr(sips)).toEqual({ status: 'solved', ratePct: expect.closeTo(10, 6) });
  });

  it.each([
    ['noValue', createTrackedSip()],
    ['underOneYear', createValuedSip(1_000, '2026-01-09', 13_000)],
    ['noSolution', createValuedSip(1_000, '2024-01-01', 0)],
  ])('reports %s in place of a rate', (status, sip) => {
    expect(calculateSipXirr([sip])).toEqual({ status });
  });
});
