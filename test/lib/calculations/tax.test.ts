import * as fc from 'fast-check';
import { estimateTax } from '../../../src/lib/calculations/tax';
import { planInputsArbitrary, PROPERTY_OPTIONS } from '../../support/arbitraries';
import { createPlanInputs } from '../../support/factories';

describe('estimateTax', () => {
  it('taxes the default plan', () => {
    expect(estimateTax(createPlanInputs())).toMatchObject({
      shortTermGain: 4_047,
      longTermGain: 5_57_648,
      totalTax: 57_086,
      afterTaxValue: 11_04_609,
    });
  });

  it('treats a holding of exactly 12 months as short-term', () => {
    const inputs = createPlanInputs({ mode: 'lumpsum', amount: 1_00_000, years: 1 });

    expect(estimateTax(inputs).totalTax).toBe(2_496);
  });

  it('exempts long-term gains up to ₹1,25,000', () => {
    const inputs = createPlanInputs({ mode: 'lumpsum', amount: 1_00_000, years: 5 });

    expect(estimateTax(inputs).totalTax).toBe(0);
  });

  it('never gives a negative part', () => {
    fc.assert(
      fc.property(planInputsArbitrary, (inputs) => {
        expect(Math.min(...Object.values(estimateTax(inputs)))).toBeGreaterThanOrEqual(0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
