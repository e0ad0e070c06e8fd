import { CRORE, INPUT_LIMITS, type InputLimit, LAKH } from './limits';

/** Each segment applies to values from its `from` up. Segments are in ascending order. */
function createSteps({ min, max }: InputLimit, segments: { from: number; step: number }[]) {
  const steps = [min];
  let value = min;
  for (const [index, { step }] of segments.entries()) {
    const segmentEnd = segments[index + 1]?.from ?? max;
    while (value < segmentEnd) {
      value += step;
      steps.push(value);
    }
  }
  return steps;
}

/** The round values that each slider stops at, finest where most people invest. */
export const SLIDER_STEPS = {
  monthlyAmount: createSteps(INPUT_LIMITS.monthlyAmount, [
    { from: 0, step: 500 },
    { from: 25_000, step: 2_500 },
    { from: 50_000, step: 10_000 },
    { from: LAKH, step: 50_000 },
    { from: 2 * LAKH, step: LAKH },
  ]),
  lumpSum: createSteps(INPUT_LIMITS.lumpSum, [
    { from: 0, step: 1_000 },
    { from: 10_000, step: 5_000 },
    { from: LAKH, step: 25_000 },
    { from: 10 * LAKH, step: LAKH },
    { from: 25 * LAKH, step: 5 * LAKH },
    { from: CRORE, step: CRORE },
  ]),
  target: createSteps(INPUT_LIMITS.target, [
    { from: 0, step: 10_000 },
    { from: LAKH, step: LAKH },
    { from: 25 * LAKH, step: 5 * LAKH },
    { from: CRORE, step: 25 * LAKH },
    { from: 10 * CRORE, step: 10 * CRORE },
  ]),
  returnPct: createSteps(INPUT_LIMITS.returnPct, [{ from: 0, step: 0.5 }]),
  stepUpPct: createSteps(INPUT_LIMITS.stepUpPct, [{ from: 0, step: 1 }]),
  years: createSteps(INPUT_LIMITS.years, [{ from: 0, step: 1 }]),
};
export type SliderKind = keyof typeof SLIDER_STEPS;

export function findNearestStepIndex(steps: number[], value: number): number {
  const distances = steps.map((step) => Math.abs(step - value));
  return distances.indexOf(Math.min(...distances));
}

export function findNextStep(steps: number[], value: number): number {
  return steps.find((step) => step > value) ?? value;
}

export function findPreviousStep(steps: number[], value: number): number {
  return steps.findLast((step) => step < value) ?? value;
}
