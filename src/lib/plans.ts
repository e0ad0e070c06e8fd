import type { PlanDetails, PlanInputs } from '../types/models';
import { calculateProjection } from './calculations/projection';

/** Drops the name, id and other fields of a saved plan. */
export function pickPlanInputs(plan: PlanInputs): PlanInputs {
  const { mode, amount, returnPct, years, stepUpPct, inflationOn, inflationPct, existingSavings } =
    plan;
  return { mode, amount, returnPct, years, stepUpPct, inflationOn, inflationPct, existingSavings };
}

export function createPlanDetails(name: string, inputs: PlanInputs): PlanDetails {
  return { ...inputs, name, finalValue: calculateProjection(inputs).finalValue };
}
