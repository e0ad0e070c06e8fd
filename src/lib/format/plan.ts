import type { PlanInputs, PlanMode } from '../../types/models';
import { getPlanDeposits } from '../calculations/projection';
import { formatPercent, formatYears } from './quantities';
import { formatRupees } from './rupees';

export const ESTIMATES_NOTE = 'Estimates, not financial advice.';

export const MODE_LABELS: Record<PlanMode, string> = {
  sip: 'SIP',
  stepup: 'Step-Up',
  lumpsum: 'Lump Sum',
  goal: 'Goal',
};

function describeDeposits(inputs: PlanInputs): string[] {
  const amount = formatRupees(inputs.amount);
  switch (inputs.mode) {
    case 'sip':
      return [`${amount} a month`];
    case 'stepup':
      return [`${amount} a month`, `${formatPercent(inputs.stepUpPct)} step-up`];
    case 'lumpsum':
      return [`${amount} once`];
    case 'goal': {
      const { lumpSum, monthlyAmount } = getPlanDeposits(inputs);
      const parts = [`${amount} target`];
      if (lumpSum > 0) parts.push(`${formatRupees(lumpSum)} saved`);
      if (monthlyAmount > 0) parts.push(`${formatRupees(monthlyAmount)} a month`);
      return parts;
    }
  }
}

/** "₹5,000 a month · 12% · 10 years · 6% inflation". */
export function describePlanInputs(inputs: PlanInputs): string {
  const parts = [
    ...describeDeposits(inputs),
    formatPercent(inputs.returnPct),
    formatYears(inputs.years),
  ];
  if (inputs.inflationOn) parts.push(`${formatPercent(inputs.inflationPct)} inflation`);
  return parts.join(' · ');
}
