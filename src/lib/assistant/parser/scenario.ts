import type { PlanInputs, PlanMode } from '../../../types/models';
import { getPlanDeposits } from '../../calculations/projection';
import { AMOUNT_KINDS, clampToLimit, INPUT_LIMITS, isWithinLimit } from '../../limits';
import { findQuantities } from './quantities';
import type { InputRole } from './roleRules';
import { applySlots, type StatedValues } from './statedValues';
import { hasTag, type Token } from './tokenize';
import { findWhatIfSlots } from './whatIfSlots';

export type Ambiguity =
  | 'unclear'
  | 'unclearAmount'
  | 'otherSchedule'
  | 'mixedModes'
  | 'missingAmount'
  | 'missingStepUp'
  | 'missingTarget'
  | 'missingYears'
  | 'fractionalYears';

export interface Scenario {
  inputs: PlanInputs;
  statedValues: StatedValues;
  /** The limits that replaced out-of-range values. */
  clampedValues: { role: InputRole; value: number }[];
}

type ScenarioResult =
  | { status: 'none' }
  | { status: 'ambiguous'; ambiguity: Ambiguity }
  | ({ status: 'parsed' } & Scenario);

function selectMode(values: StatedValues, tokens: Token[], baseMode: PlanMode): PlanMode {
  const solvesForDeposit = !('monthlyAmount' in values) || hasTag(tokens, 'asksDeposit');
  const hasTarget = 'target' in values || (baseMode === 'goal' && !('lumpSum' in values));
  // "When do I reach 1 crore?" measures the plan against the target instead of replacing it.
  if (hasTarget && solvesForDeposit && !hasTag(tokens, 'when')) return 'goal';
  if ('stepUpPct' in values || hasTag(tokens, 'stepUp')) return 'stepup';
  const keepsStepUp = baseMode === 'stepup' && !hasTag(tokens, 'noStepUp');
  if ('monthlyAmount' in values) return keepsStepUp ? 'stepup' : 'sip';
  if ('lumpSum' in values) return 'lumpsum';
  return baseMode === 'stepup' && !keepsStepUp ? 'sip' : baseMode;
}

/** Null when the question gives an end without a start: "till I am 60". */
function selectYears(values: StatedValues, baseYears: number, currentYear?: number): number | null {
  const { years, age, endAge, endYear } = values;
  if (years !== undefined) return years;
  if (endAge !== undefined) return age !== undefined && age < endAge ? endAge - age : null;
  if (endYear !== undefined)
    return currentYear && currentYear < endYear ? endYear - currentYear : null;
  return baseYears;
}

function findAmbiguity(values: StatedValues, tokens: Token[], mode: PlanMode): Ambiguity | null {
  for (const role of ['otherSchedule', 'unclear', 'unclearAmount'] as const) {
    if (role in values) return role;
  }
  // "When will my money double?" must not double the target of a goal.
  const hasFactor = tokens.some(({ unit }) => unit === 'times');
  if (mode === 'goal' && hasFactor && hasTag(tokens, 'when')) return 'missingTarget';
  // A question about a SIP is not about a lump sum unless it says so.
  const isLumpSumImplied = mode === 'lumpsum' && 'lumpSum' in values && !hasTag(tokens, 'once');
  if (isLumpSumImplied && hasTag(tokens, 'sip', 'monthly', 'asksDeposit')) return 'unclearAmount';
  if (AMOUNT_KINDS[mode] !== 'monthlyAmount') return null;
  if ('lumpSum' in values || 'existingSavings' in values) return 'mixedModes';
  if ('monthlyAmount' in values) return null;
  if (hasTag(tokens, 'asksDeposit')) return 'missingTarget';
  if (hasTag(tokens, 'once')) return 'missingAmount';

  // "My rent is 15k. What if I invest that?" must not fall back to the base plan's amount.
  const hasAmount = findQuantities(tokens).some(({ unit }) => unit === 'rupees');
  if (!hasAmount || 'target' in values) return null;
  if (hasTag(tokens, 'invest')) return 'missingAmount';
  return hasTag(tokens, 'target') && hasTag(tokens, 'otherTopic') ? 'missingTarget' : null;
}

/** Applies the what-if in `tokens` to `base`. "By 2040" is understood only with `currentYear`. */
export function readScenario(
  tokens: Token[],
  base: PlanInputs,
  currentYear?: number,
): ScenarioResult {
  const slots = findWhatIfSlots(tokens);
  const removesStepUp = base.mode === 'stepup' && hasTag(tokens, 'noStepUp');
  if (slots.length === 0 && !removesStepUp) {
    const addsStepUp =
      hasTag(tokens, 'stepUp') &&
      hasTag(tokens, 'whatIf', 'joiner') &&
      !hasTag(tokens, 'definition');
    return addsStepUp ? { status: 'ambiguous', ambiguity: 'missingStepUp' } : { status: 'none' };
  }

  const statedValues = applySlots(slots, tokens, base);
  const mode = selectMode(statedValues, tokens, base.mode);
  const amountKind = AMOUNT_KINDS[mode];
  const baseAmount = mode === base.mode ? base.amount : getPlanDeposits(base).monthlyAmount;
  const amount = statedValues[amountKind] ?? baseAmount;
  const years = selectYears(statedValues, base.years, currentYear);

  const ambiguity = findAmbiguity(statedValues, tokens, mode);
  if (ambiguity) return { status: 'ambiguous', ambiguity };
  if (amount <= 0) return { status: 'ambiguous', ambiguity: 'missingAmount' };
  if (years === null) return { status: 'ambiguous', ambiguity: 'missingYears' };
  if (!Number.isInteger(years)) return { status: 'ambiguous', ambiguity: 'fractionalYears' };

  const clampedValues: Scenario['clampedValues'] = [];
  function clampValue(role: InputRole, statedValue: number): number {
    const value = clampToLimit(statedValue, INPUT_LIMITS[role]);
    if (!isWithinLimit(statedValue, INPUT_LIMITS[role])) clampedValues.push({ role, value });
    return value;
  }
  const inputs = {
    ...base,
    mode,
    amount: clampValue(amountKind, amount),
    years: clampValue('years', years),
    inflationOn: base.inflationOn || hasTag(tokens, 'inflation'),
  };
  for (const role of ['returnPct', 'stepUpPct', 'inflationPct', 'existingSavings'] as const) {
    inputs[role] = clampValue(role, statedValues[role] ?? base[role]);
  }
  return { status: 'parsed', inputs, statedValues, clampedValues };
}
