import { summarizeTrackedSip } from '../../../src/lib/calculations/trackedSip';
import { createTrackedSip } from '../../support/factories';

function summarizeSip(overrides, currentDate = '2027-01-08') {
  return summarizeTrackedSip(createTrackedSip(overrides), currentDate);
}

describe('instalments', () => {
  it.each([
    ['2026-07-08', 12_000],
    ['2026-07-07', 14_000],
    ['2026-12-20', 2_000],
    ['2027-01-08', 0],
    ['2027-06-01', 0],
  ])('counts a start on %s as ₹%d invested', (startDate, expected) => {
    expect(summarizeSip({ startDate }).investedAmount).toBe(expected);
  });

  it.each([
    ['2026-01-31', '2026-02-01', '2026-02-28'],
    ['2026-01-31', '2026-03-01', '2026-03-31'],
    ['2024-01-31', '2024-02-01', '2024-02-29'],
    ['2024-02-29', '2025-02-01', '2025-02-28'],
    ['2024-02-29', '2025-03-01', '2025-03-29'],
    ['2026-07-08', '2027-01-08', '2027-01-08'],
  ])('started on %s, on %s the next is %s', (startDate, currentDate, expected) => {
    expect(summarizeSip({ startDate }, currentDate).nextInstalmentDate).toBe(expected);
  });

  it('does not step up in January', () => {
    expect(summarizeSip({ startDate: '2026-07-01', stepUpPct: 10 }).investedAmount).toBe(14_000);
  });

  it('steps up after 12 instalments', () => {
    expect(summarizeSip({ startDate: '2025-12-01', stepUpPct: 10 })).toMatchObject({
      investedAmount: 28_400,
      currentMonthlyAmount: 2_200,
    });
  });

  it('keeps counting past the horizon', () => {
    expect(summarizeSip({ startDate: '2025-01-08', horizonYears: 1 })).toMatchObject({
      investedAmount: 48_000,
      isPastHorizon: true,
    });
  });
});

describe('a stopped SIP', () => {
  const stoppedSip = { monthlyAmount: 1_000, startDate: '2025-01-01', stopDate: '2026-01-01' };

  it('has no instalment on stopDate', () => {
    expect(summarizeSip(stoppedSip).investedAmount).toBe(12_000);
  });

  it('has no next instalment', () => {
    expect(summarizeSip(stoppedSip).nextInstalmentDate).toBeNull();
  });

  it('keeps growing to the horizon', () => {
    expect(summarizeSip({ ...stoppedSip, horizonYears: 2 }).projectedValue).toBe(14_434);
  });

  it('keeps running until a future stopDate', () => {
    expect(summarizeSip({ stopDate: '2027-06-01' }).currentMonthlyAmount).toBe(2_000);
  });
});

describe('valuation', () => {
  it('has no gain without a value', () => {
    expect(summarizeSip({}).gainPct).toBeNull();
  });

  it('has no gain with nothing invested', () => {
    expect(summarizeSip({ currentValue: 100, currentValueAt: '2026-07-08' }).gainPct).toBeNull();
  });

  it('treats a value of 0 as a total loss', () => {
    expect(summarizeSip({ currentValue: 0, currentValueAt: '2027-01-08' }).gainPct).toBe(-100);
  });

  it('does not show later instalments as a loss', () => {
    const summary = summarizeSip({ currentValue: 6_600, currentValueAt: '2026-10-01' });

    expect(summary.gainPct).toBeCloseTo(10);
  });

  it.each([
    ['2026-12-09', false],
    ['2026-12-08', true],
  ])('marks a value from %s as stale: %s', (currentValueAt, expected) => {
    expect(summarizeSip({ currentValue: 1, currentValueAt }).valuation.isStale).toBe(expected);
  });

  it.each([
    [12_552, 'behind'],
    [12_553, 'onTrack'],
    [13_065, 'onTrack'],
    [13_066, 'ahead'],
  ])('rates ₹%d against an expected ₹12,809 as %s', (currentValue, expected) => {
    const sip = { monthlyAmount: 1_000, startDate: '2025-06-01', currentValueAt: '2026-06-01' };

    expect(summarizeSip({ ...sip, currentValue }).valuation.trackStatus).toBe(expected);
  });

  it('expects one day of growth on the day after the first instalment', () => {
    const sip = { monthlyAmount: 1_00_000, currentValue: 1, currentValueAt: '2026-07-09' };

    expect(summarizeSip(sip).valuation.expectedValue).toBe(1_00_032);
  });

  it('projects from the actual value beside the planned projection', () => {
    const summary = summarizeSip({
      monthlyAmount: 10_000,
      startDate: '2019-01-08',
      currentValue: 11_00_000,
      currentValueAt: '2027-01-08',
    });

    expect(summary).toMatchObject({
      projectedValue: 23_23_391,
      valuation: { projectedValue: 16_69_140 },
    });
  });

  it('does not project from a value dated after the horizon', () => {
    const sip = { startDate: '2015-01-01', currentValue: 1, currentValueAt: '2027-01-08' };

    expect(summarizeSip(sip).valuation.projectedValue).toBeNull();
  });
});
