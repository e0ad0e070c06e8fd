import type { PlanInputs } from '../../types/models';
import { calculateProjection, getPlanDeposits } from './projection';
import { simulateDeposits } from './simulation';

/** Capital gains tax on equity funds, from secondary sources dated up to March 2026. */
export const TAX_RULES = {
  taxYear: '2026-27',
  maxShortTermMonths: 12,
  longTermRatePct: 12.5,
  longTermExemption: 1_25_000,
  shortTermRatePct: 20,
  cessPct: 4,
} as const;

/** In whole rupees. `longTermTax`, `shortTermTax` and `cess` add up to `totalTax`. */
interface TaxEstimate {
  longTermGain: number;
  shortTermGain: number;
  longTermTax: number;
  shortTermTax: number;
  cess: number;
  totalTax: number;
  afterTaxValue: number;
}

function calculateShortTermGain(inputs: PlanInputs, totalGain: number): number {
  const deposits = getPlanDeposits(inputs);
  const firstMonthIndex = deposits.monthCount - TAX_RULES.maxShortTermMonths;
  if (firstMonthIndex <= 0) return totalGain;

  const recentDeposits = simulateDeposits({ ...deposits, firstMonthIndex });
  return Math.round(recentDeposits.value - recentDeposits.investedAmount);
}

/** Assumes that everything is redeemed at the end of the plan, with no surcharge. */
export function estimateTax(inputs: PlanInputs): TaxEstimate {
  const { gainAmount, finalValue } = calculateProjection(inputs);
  const shortTermGain = calculateShortTermGain(inputs, gainAmount);
  const longTermGain = gainAmount - shortTermGain;

  const taxableLongTermGain = Math.max(0, longTermGain - TAX_RULES.longTermExemption);
  const longTermTax = (taxableLongTermGain * TAX_RULES.longTermRatePct) / 100;
  const taxBeforeCess = longTermTax + (shortTermGain * TAX_RULES.shortTermRatePct) / 100;
  const totalTax = Math.round(taxBeforeCess * (1 + TAX_RULES.cessPct / 100));

  return {
    longTermGain,
    shortTermGain,
    longTermTax: Math.round(longTermTax),
    shortTermTax: Math.round(taxBeforeCess) - Math.round(longTermTax),
    cess: totalTax - Math.round(taxBeforeCess),
    totalTax,
    afterTaxValue: finalValue - totalTax,
  };
}
