import type { PlanInputs, PlanMode } from '../../../types/models';
import { getPlanDeposits } from '../../calculations/projection';
import { AMOUNT_KINDS } from '../../limits';
import type { Role } from './roleRules';
import type { Slot } from './slots';
import { hasTag, type Token } from './tokenize';

/** The values that the question states, after relative changes and before clamping. */
export type StatedValues = Partial<Record<Role, number>>;

/** Whether the question describes a step-up that none of `slots` accounts for. */
function hasUnstatedStepUp(slots: Slot[], tokens: Token[]): boolean {
  if (slots.some(({ role }) => role === 'stepUpPct')) return false;
  if (hasTag(tokens, 'stepUp')) return true;
  const hasOtherChange = hasTag(tokens, 'to') || slots.some(({ operation }) => operation !== 'set');
  return hasTag(tokens, 'increase') && hasTag(tokens, 'yearly') && !hasOtherChange;
}

/** Settles the roles that depend on the base plan's `mode` or on the other `slots`. */
function resolveRole(
  { role, operation }: Slot,
  slots: Slot[],
  tokens: Token[],
  mode: PlanMode,
): Role {
  const setsGoal = slots.some((slot) => slot.role === 'target') && !hasTag(tokens, 'when');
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
    default:
      return role;
  }
}

export function applySlots(slots: Slot[], tokens: Token[], base: PlanInputs): StatedValues {
  const { monthlyAmount } = getPlanDeposits(base);
  const baseValues: StatedValues = {
    ...base,
    monthlyAmount,
    [AMOUNT_KINDS[base.mode]]: base.amount,
  };
  const values: StatedValues = {};

  for (const slot of slots) {
    const role = resolveRole(slot, slots, tokens, base.mode);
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
