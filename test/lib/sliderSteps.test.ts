import { INPUT_LIMITS } from '../../src/lib/limits';
import {
  findNearestStepIndex,
  findNextStep,
  findPreviousStep,
  SLIDER_STEPS,
} from '../../src/lib/sliderSteps';

it.each(Object.entries(SLIDER_STEPS))('the %s slider spans its limit', (kind, steps) => {
  expect([steps[0], steps.at(-1)]).toEqual([INPUT_LIMITS[kind].min, INPUT_LIMITS[kind].max]);
});

it('moves the monthly amount in ₹500 steps up to ₹25,000', () => {
  expect(SLIDER_STEPS.monthlyAmount.slice(47, 51)).toEqual([24_000, 24_500, 25_000, 27_500]);
});

it('puts a typed value at the nearest step', () => {
  expect(findNearestStepIndex([500, 1_000, 1_500], 1_300)).toBe(2);
});

it.each([
  [5_000, 5_500],
  [5_250, 5_500],
  [10_00_000, 10_00_000],
])('steps up from %d to %d', (value, expected) => {
  expect(findNextStep(SLIDER_STEPS.monthlyAmount, value)).toBe(expected);
});

it.each([
  [5_000, 4_500],
  [5_250, 5_000],
  [500, 500],
])('steps down from %d to %d', (value, expected) => {
  expect(findPreviousStep(SLIDER_STEPS.monthlyAmount, value)).toBe(expected);
});
