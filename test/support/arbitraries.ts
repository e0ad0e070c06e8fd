import * as fc from 'fast-check';
import { getAmountLimit, INPUT_LIMITS, type InputLimit } from '../../src/lib/limits';
import { PLAN_MODES, type PlanMode } from '../../src/types/models';

/** A fixed seed makes every run check the same cases. */
export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };

export function createValueArbitrary({ min, max, unit }: InputLimit) {
  const scale = unit === 'percent' ? 100 : 1;
  return fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);
}

export function createInputsArbitrary(mode: PlanMode) {
  return fc.record(
    {
      mode: fc.constant(mode),
      amount: createValueArbitrary(getAmountLimit(mode)),
      returnPct: createValueArbitrary(INPUT_LIMITS.returnPct),
      years: createValueArbitrary(INPUT_LIMITS.years),
      stepUpPct: createValueArbitrary(INPUT_LIMITS.stepUpPct),
      inflationOn: fc.boolean(),
      inflationPct: createValueArbitrary(INPUT_LIMITS.inflationPct),
      existingSavings: fc.oneof(fc.constant(0), createValueArbitrary(INPUT_LIMITS.existingSavings)),
    },
    { noNullPrototype: true },
  );
}

export const planInputsArbitrary = fc.oneof(...PLAN_MODES.map(createInputsArbitrary));
