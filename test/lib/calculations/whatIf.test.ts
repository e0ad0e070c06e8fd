import { calculateReturnRange, listWhatIfs } from '../../../src/lib/calculations/whatIf';
import { createPlanInputs } from '../../support/factories';

const GOAL = { mode: 'goal', amount: 1_00_00_000, years: 20 };

describe('listWhatIfs', () => {
  it('varies the default plan', () => {
    expect(listWhatIfs(createPlanInputs())).toMatchObject([
      { title: 'Step up 10% a year', amount: 16_87_163, isImprovement: true },
      { title: 'Stay 5 more years', amount: 25_22_880, isImprovement: true },
      { title: 'Start a year late', amount: 9_74_108, isImprovement: false },
    ]);
  });

  it('varies the monthly amount of a goal', () => {
    expect(listWhatIfs(createPlanInputs(GOAL))).toMatchObject([
      { amount: 5_100, difference: -5_000, isImprovement: true },
      { amount: 5_300, difference: -4_800, isImprovement: true },
      { amount: 11_500, difference: 1_400, isImprovement: false },
    ]);
  });

  it('lets existing savings grow during a late start', () => {
    const whatIfs = listWhatIfs(createPlanInputs({ ...GOAL, existingSavings: 5_00_000 }));

    expect(whatIfs.at(-1)).toMatchObject({ kind: 'startLate', amount: 6_000 });
  });

  it.each([
    [{ years: 1 }, ['Stay 5 more years']],
    [{ years: 40 }, ['Step up 10% a year', 'Start a year late']],
    [{ mode: 'lumpsum', years: 39 }, ['Stay 1 more year', 'Start a year late']],
    [{ mode: 'stepup', stepUpPct: 48, years: 40 }, ['Step up 50% a year', 'Start a year late']],
    [{ mode: 'stepup', stepUpPct: 50 }, ['Stay 5 more years', 'Start a year late']],
    [{ ...GOAL, amount: 10_000 }, ['Stay 5 more years', 'Start a year late']],
    [{ ...GOAL, existingSavings: 1 }, ['Stay 5 more years', 'Start a year late']],
  ])('offers only what fits %j', (overrides, expectedTitles) => {
    const titles = listWhatIfs(createPlanInputs(overrides)).map(({ title }) => title);

    expect(titles).toEqual(expectedTitles);
  });
});

describe('calculateReturnRange', () => {
  it('spans 2 points either side of the default return', () => {
    expect(calculateReturnRange(createPlanInputs())).toEqual({
      lower: { returnPct: 10, amount: 10_32_760 },
      expected: { returnPct: 12, amount: 11_61_695 },
      higher: { returnPct: 14, amount: 13_10_457 },
    });
  });

  it('stops at a 0% return', () => {
    const { lower } = calculateReturnRange(createPlanInputs({ returnPct: 1 }));

    expect(lower).toEqual({ returnPct: 0, amount: 6_00_000 });
  });
});
