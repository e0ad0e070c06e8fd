import * as fc from 'fast-check';
import { calculateProjection } from '../../../src/lib/calculations/projection';
import publishedExamples from '../../fixtures/publishedExamples.json';
import {
  createInputsArbitrary,
  planInputsArbitrary,
  PROPERTY_OPTIONS,
} from '../../support/arbitraries';
import { createPlanInputs } from '../../support/factories';

/** The specification's closed formula, which the implementation does not use. */
function calculateAnnuityDue(monthlyAmount, returnPct, years) {
  const rate = returnPct / 1200;
  return ((monthlyAmount * ((1 + rate) ** (years * 12) - 1)) / rate) * (1 + rate);
}

function expectWithinRounding(actual, expected) {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(0.5 + expected * 1e-11);
}

describe('calculateProjection', () => {
  it('projects the default plan', () => {
    expect(calculateProjection(createPlanInputs())).toMatchObject({
      investedAmount: 6_00_000,
      gainAmount: 5_61_695,
      finalValue: 11_61_695,
      realValue: 6_48_685,
      monthlyAmount: 5_000,
    });
  });

  it('gives the totals to date in a year row', () => {
    expect(calculateProjection(createPlanInputs()).yearRows[1]).toEqual({
      year: 2,
      investedAmount: 1_20_000,
      gainAmount: 16_216,
      value: 1_36_216,
      realValue: 1_21_232,
    });
  });

  it.each(publishedExamples.filter(({ kind }) => ['sip', 'stepup', 'lumpsum'].includes(kind)))(
    'matches the published $kind result $expected',
    ({ kind, input, expected, tolerance }) => {
      const { finalValue } = calculateProjection(createPlanInputs({ mode: kind, ...input }));

      expect(Math.abs(finalValue - expected)).toBeLessThanOrEqual(tolerance);
    },
  );

  it('returns the sum of the deposits at a 0% return', () => {
    expect(calculateProjection(createPlanInputs({ returnPct: 0 })).finalValue).toBe(6_00_000);
  });

  it('keeps the largest result a safe integer', () => {
    const inputs = { mode: 'stepup', amount: 10_00_000, returnPct: 30, years: 40, stepUpPct: 50 };

    expect(calculateProjection(createPlanInputs(inputs)).finalValue).toBe(99_52_20_63_25_69_373);
  });

  it('ignores existingSavings outside Goal mode', () => {
    const inputs = createPlanInputs({ existingSavings: 5_00_000 });

    expect(calculateProjection(inputs).finalValue).toBe(11_61_695);
  });

  it('projects a goal from its rounded monthly amount', () => {
    const inputs = createPlanInputs({ mode: 'goal', amount: 1_00_00_000, years: 20 });

    expect(calculateProjection(inputs)).toMatchObject({
      investedAmount: 24_24_000,
      finalValue: 1_00_91_394,
    });
  });

  it('counts existingSavings as invested in Goal mode', () => {
    const goal = { mode: 'goal', amount: 1_00_00_000, years: 20, existingSavings: 5_00_000 };

    expect(calculateProjection(createPlanInputs(goal)).investedAmount).toBe(17_48_000);
  });
});

describe('calculateProjection across the input limits', () => {
  function assertProperty(arbitrary, assertion) {
    fc.assert(
      fc.property(arbitrary, (inputs) => assertion(inputs, calculateProjection(inputs))),
      PROPERTY_OPTIONS,
    );
  }

  it('matches the closed SIP formula', () => {
    assertProperty(createInputsArbitrary('sip'), ({ amount, returnPct, years }, { finalValue }) => {
      expectWithinRounding(finalValue, calculateAnnuityDue(amount, returnPct, years));
    });
  });

  it('matches a step-up summed as one annuity for each year', () => {
    assertProperty(createInputsArbitrary('stepup'), (inputs, { finalValue }) => {
      let expected = 0;
      for (let year = 1; year <= inputs.years; year++) {
        const deposit = inputs.amount * (1 + inputs.stepUpPct / 100) ** (year - 1);
        const laterGrowth = (1 + inputs.returnPct / 1200) ** ((inputs.years - year) * 12);
        expected += calculateAnnuityDue(deposit, inputs.returnPct, 1) * laterGrowth;
      }
      expectWithinRounding(finalValue, expected);
    });
  });

  it('matches a lump sum compounded one year at a time', () => {
    assertProperty(createInputsArbitrary('lumpsum'), (inputs, { finalValue }) => {
      let expected = inputs.amount;
      for (let year = 1; year <= inputs.years; year++) {
        expected += (expected * inputs.returnPct) / 100;
      }
      expectWithinRounding(finalValue, expected);
    });
  });

  it('gives exactly the SIP result at a 0% step-up', () => {
    assertProperty(createInputsArbitrary('sip'), (inputs, projection) => {
      expect(calculateProjection({ ...inputs, mode: 'stepup', stepUpPct: 0 })).toEqual(projection);
    });
  });

  it('reaches the target of a goal to within half a paisa a month', () => {
    assertProperty(createInputsArbitrary('goal'), ({ amount, returnPct, years }, projection) => {
      const tolerance = calculateAnnuityDue(0.005, returnPct, years) + 1;
      expect(projection.finalValue).toBeGreaterThanOrEqual(amount - tolerance);
    });
  });

  it('makes every year row add up', () => {
    assertProperty(planInputsArbitrary, (_, { yearRows }) => {
      for (const row of yearRows) expect(row.investedAmount + row.gainAmount).toBe(row.value);
    });
  });

  it('returns only whole rupees', () => {
    assertProperty(planInputsArbitrary, (_, { yearRows, ...totals }) => {
      const amounts = [totals, ...yearRows].flatMap(Object.values);
      expect(amounts.filter((amount) => !Number.isSafeInteger(amount))).toEqual([]);
    });
  });
});
