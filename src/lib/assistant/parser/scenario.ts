import type { PlanInputs, PlanMode } from '../../../types/models';
import { getPlanDeposits } from '../../calculations/projection';
import { AMOUNT_KINDS, clampToLimit, INPUT_LIMITS, isWithinLimit } from '../../limits';
import type { InputRole, Role } from './roleRules';
import type { Slot } from './slots';
import { hasTag, type Token } from './tokenize';
import { findWhatIfSlots } from './whatIfSlots';

export type Ambiguity =
  | 'unclear'
  | 'unclearAmount'
  | 'otherSchedule'
  | 'mixedModes'
  | 'missingAmount'
  | 'missingTarget'
  | 'missingYears'
  | 'fractionalYears';

/** The values that the question states, after relative changes and before clamping. */
export type StatedValues = Partial<Record<Role, number>>;

export interface Scenario {
  inputs: PlanInputs;
  statedValues: StatedValues;
  /** The limits that replaced out-of-range values. */
  clampedValues: { role: InputRole; value: number }[];
}

export type ScenarioResult =
  | { status: 'none' }
  | { status: 'ambiguous'; ambiguity: Ambiguity }
  | ({ status: 'parsed' } & Scenario);

/** An amount that no keyword describes is of the kind that the base plan has. */
function resolveRole({ role, operation }: Slot, slots: Slot[], mode: PlanMode): Role {
  const hasTarget = mode === 'goal' || slots.some((slot) => slot.role === 'target');
  const isMonthlyMode = AMOUNT_KINDS[mode] === 'monthlyAmount';
  switch (role) {
    case 'amount':
      return mode === 'goal' && operation !== 'multiply' ? 'monthlyAmount' : AMOUNT_KINDS[mode];
    case 'unclearAmount':
      return isMonthlyMode ? role : AMOUNT_KINDS[mode];
    case 'existingSavings':
      return hasTarget ? role : 'lumpSum';
    default:
      return role;
  }
}

function applySlots(slots: Slot[], base: PlanInputs): StatedValues {
  const { monthlyAmount } = getPlanDeposits(base);
  const baseValues: StatedValues = {
    ...base,
    monthlyAmount,
    [AMOUNT_KINDS[base.mode]]: base.amount,
  };
  const values: StatedValues = {};

  for (const slot of slots) {
    const role = resolveRole(slot, slots, base.mode);
    const previousValue = values[role] ?? baseValues[role] ?? 0;
    if (slot.operation === 'add') {
      values[role] = previousValue + slot.value;
    } else if (slot.operation === 'multiply') {
      values[role] = previousValue * slot.value;
    } else {
      const isConflict = role in values && role !== 'age' && previousValue !== slot.value;
      values[isConflict && !slot.isOverride ? 'unclear' : role] = slot.value;
    }
  }
  return values;
}

function selectMode(values: StatedValues, tokens: Token[], baseMode: PlanMode): PlanMode {
  // "When do I reach 1 crore?" measures the plan against the target instead of replacing it.
  if ('target' in values && !('monthlyAmount' in values) && !hasTag(tokens, 'when')) return 'goal';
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
  if (AMOUNT_KINDS[mode] !== 'monthlyAmount') return null;
  if ('lumpSum' in values || 'existingSavings' in values) return 'mixedModes';
  if ('monthlyAmount' in values) return null;
  if (hasTag(tokens, 'asksDeposit')) return 'missingTarget';
  return hasTag(tokens, 'once') ? 'missingAmount' : null;
}

/** Applies the what-if in `tokens` to `base`. "By 2040" is understood only with `currentYear`. */
export function readScenario(
  tokens: Token[],
  base: PlanInputs,
  currentYear?: number,
): ScenarioResult {
  const slots = findWhatIfSlots(tokens);
  const removesStepUp = base.mode === 'stepup' && hasTag(tokens, 'noStepUp');
  if (slots.length === 0 && !removesStepUp) return { status: 'none' };

  const statedValues = applySlots(slots, base);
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
