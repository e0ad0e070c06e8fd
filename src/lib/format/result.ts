import type { PlanInputs } from '../../types/models';
import type { Projection } from '../calculations/projection';
import { INPUT_LIMITS, LAKH } from '../limits';
import { formatPercent, formatYears } from './quantities';
import { formatRupees, formatRupeesLabel, formatRupeesShort } from './rupees';

interface ResultText {
  label: string;
  headline: string;
  detail: string;
}

function describeGoalDetail({ monthlyAmount, finalValue }: Projection): string {
  const { min, max } = INPUT_LIMITS.monthlyAmount;
  if (monthlyAmount === 0) return 'Your savings alone reach it';
  if (monthlyAmount < min) return `Most SIPs start at ${formatRupees(min)}`;
  if (monthlyAmount > max) return `Above the ${formatRupeesLabel(max)} SIP limit`;
  return `Could grow to ${formatRupeesShort(finalValue)}`;
}

/** The three lines at the top of the summary card. */
export function describeResult(inputs: PlanInputs, projection: Projection): ResultText {
  if (inputs.mode === 'goal') {
    return {
      label: 'Invest each month',
      headline: formatRupees(projection.monthlyAmount),
      detail: describeGoalDetail(projection),
    };
  }
  const { finalValue } = projection;
  return {
    label: `Value in ${formatYears(inputs.years)}`,
    headline: formatRupeesShort(finalValue),
    // Below a lakh the headline is the full amount already.
    detail:
      finalValue < LAKH ? `At ${formatPercent(inputs.returnPct)} a year` : formatRupees(finalValue),
  };
}
