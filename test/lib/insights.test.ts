import * as fc from 'fast-check';
import { calculateProjection } from '../../src/lib/calculations/projection';
import { listInsights, MAX_INSIGHT_LENGTH } from '../../src/lib/insights';
import { planInputsArbitrary, PROPERTY_OPTIONS } from '../support/arbitraries';
import { createPlanInputs } from '../support/factories';

function listPlanInsights(overrides) {
  const inputs = createPlanInputs(overrides);
  return listInsights(inputs, calculateProjection(inputs));
}

describe('listInsights', () => {
  it.each([
    [{}, 'You cross ₹10 L in year 10. Drop by drop!'],
    [{ returnPct: 13.5 }, '13.5% a year is optimistic. See how 10–12% looks too.'],
    [{ inflationOn: true }, 'What costs ₹100 today could cost ₹179 in 10 years.'],
    [{ mode: 'stepup' }, 'Stepping up adds ₹5.3 L over a flat SIP.'],
    [{ years: 20 }, 'Gains are 3.2× what you put in. That’s compounding!'],
    [{ years: 12 }, 'In year 11, your gains overtake what you put in.'],
    [{ years: 2 }, 'Markets can swing a lot in 2 years. Time smooths the ride.'],
    [{ years: 9 }, '₹25,892 more and this plan reaches ₹10 L.'],
  ])('leads %j with "%s"', (overrides, expected) => {
    expect(listPlanInsights(overrides)[0]).toBe(expected);
  });

  it('does not call 13% optimistic', () => {
    expect(listPlanInsights({ returnPct: 13 }).join()).not.toContain('optimistic');
  });

  it('does not mention a step-up that adds under 30%', () => {
    expect(listPlanInsights({ mode: 'stepup', stepUpPct: 5 }).join()).not.toContain('Stepping up');
  });

  it('has at least two lines for every plan', () => {
    fc.assert(
      fc.property(planInputsArbitrary, (inputs) => {
        expect(listPlanInsights(inputs).length).toBeGreaterThanOrEqual(2);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps every line short enough for the summary card', () => {
    fc.assert(
      fc.property(planInputsArbitrary, (inputs) => {
        expect(listPlanInsights(inputs).filter((line) => line.length > MAX_INSIGHT_LENGTH)).toEqual(
          [],
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
