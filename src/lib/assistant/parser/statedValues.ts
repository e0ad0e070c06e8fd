import type { PlanInputs, PlanMode } from '../../../types/models';
import { getPlanDeposits } from '../../calculations/projection';
import { AMOUNT_KINDS } from '../../limits';
import type { Role } from './roleRules';
import { hasRole, type Slot } from './slots';
import { hasTag, type Token } from './tokenize';

/** The values that the question states, after relative changes and before clamping. */
export type StatedValues = Partial<Record<Role, number>>;

/** Whether the question describes a step-up that none of `slots` accounts for. */
function hasUnstatedStepUp(slots: Slot[], tokens: Token[]): boolean {
  if (hasRole(slots, 'stepUpPct')) return false;
  if (hasTag(tokens, 'stepUp')) return true;
  const hasOtherChange = hasTag(tokens, 'to') || slots.some(({ operation }) => operation !== 'set');
  return hasTag(tokens, 'increase') && hasTag(tokens, 'yearly') && !hasOtherChange;
}

/** A bare first number is the age when a later one is the end age: "29 now, 5 cr by 55". */
function isStartAge(slot: Slot, [firstSlot, ...otherSlots]: Slot[]): boolean {
  const isAgeCandidate = slot === firstSlot && slot.unit === 'none';
  return isAgeCandidate && hasRole(otherSlots, 'endAge') && !hasRole(otherSlots, 'age');
}

/** Whether the last value settles an unclear one: "15 or 20 years, make it 20 years". */
function isSuperseded({ unit, clauseIndex }: Slot, lastSlot?: Slot): boolean {
  if (!lastSlot?.isOverride) return false;
  return lastSlot.clauseIndex > clauseIndex && (unit === 'none' || unit === lastSlot.unit);
}

/** Resolves the roles that depend on the base plan's `mode` or on the other `slots`. */
function resolveRole(slot: Slot, slots: Slot[], tokens: Token[], mode: PlanMode): Role {
  const { role, operation } = slot;
  const setsGoal = hasRole(slots, 'target') && !hasTag(tokens, 'when');
  switch (role) {
    case 'amount':
      return mode === 'goal' && operation !== 'multiply' ? 'monthlyAmount' : AMOUNT_KINDS[mode];
    case 'unclearAmount':
      return AMOUNT_KINDS[mode] === 'monthlyAmount' ? role : AMOUNT_KINDS[mode];
    case 'lumpSum':
      return setsGoal ? 'existingSavings' : role;
    case 'existingSavings':
      return setsGoal || mode === 'goal' ? role : 'lumpSum';
    case 'rate':
      return hasUnstatedStepUp(slots, tokens) ? 'stepUpPct' : 'returnPct';
    case 'unclear':
    case 'endAge':
      return isStartAge(slot, slots) ? 'age' : role;
    default:
      return role;
  }
}

export function applySlots(slots: Slot[], tokens: Token[], base: PlanInputs): StatedValues {
  const { monthlyAmount, lumpSum, stepUpPct } = getPlanDeposits(base);
  const baseValues: StatedValues = {
    ...base,
    monthlyAmount,
    lumpSum,
    // 0 outside Step-Up mode, unlike base.stepUpPct.
    stepUpPct,
    [AMOUNT_KINDS[base.mode]]: base.amount,
  };
  const values: StatedValues = {};

  for (const slot of slots) {
    const role = resolveRole(slot, slots, tokens, base.mode);
    if (role === 'unclear' && isSuperseded(slot, slots.at(-1))) continue;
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
