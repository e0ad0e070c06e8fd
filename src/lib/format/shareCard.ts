import type { PlanInputs } from '../../types/models';
import { calculateGoalInflation } from '../calculations/inflation';
import { calculateProjection } from '../calculations/projection';
import { formatPercent, formatYears } from './quantities';
import { formatRupees, formatRupeesLabel, formatRupeesShort } from './rupees';

interface ShareCardText {
  label: string;
  headline: string;
  detail: string;
  tags: string[];
}

const PLAN_NOUNS = { sip: 'SIP', stepup: 'step-up SIP', lumpsum: 'lump sum' };

export function describeShareCard(inputs: PlanInputs): ShareCardText {
  const { mode, amount, existingSavings } = inputs;
  const { finalValue, monthlyAmount, realValue } = calculateProjection(inputs);

  const tags = [formatYears(inputs.years), `${formatPercent(inputs.returnPct)} assumed`];
  if (mode === 'stepup') tags.push(`${formatPercent(inputs.stepUpPct)} step-up`);
  if (mode === 'goal' && existingSavings > 0)
    tags.push(`${formatRupeesLabel(existingSavings)} saved`);
  if (inputs.inflationOn) {
    const amountToday = mode === 'goal' ? calculateGoalInflation(inputs).realTarget : realValue;
    tags.push(`${formatRupeesShort(amountToday)} in today’s ₹`);
  }

  if (mode === 'goal') {
    return {
      label: `My ${formatRupeesLabel(amount)} goal takes`,
      headline: formatRupees(monthlyAmount),
      detail: `a month, and could reach ${formatRupeesShort(finalValue)}`,
      tags,
    };
  }
  return {
    label: `My ${PLAN_NOUNS[mode]} could reach`,
    headline: formatRupeesShort(finalValue),
    detail: `from ${formatRupees(amount)} ${mode === 'lumpsum' ? 'invested once' : 'a month'}`,
    tags,
  };
}
