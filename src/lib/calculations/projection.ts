import type { PlanInputs, PlanMode } from '../../types/models';
import { calculateGoalMonthlyAmount } from './goal';
import { calculateRealValue } from './inflation';
import {
  type Balance,
  compoundYearly,
  type DepositSchedule,
  MONTHS_PER_YEAR,
  simulateDeposits,
} from './simulation';

/** Totals at the end of `year`, in whole rupees. */
export interface YearRow {
  year: number;
  investedAmount: number;
  gainAmount: number;
  value: number;
  realValue: number;
}

/** All amounts are whole rupees. */
export interface Projection {
  investedAmount: number;
  gainAmount: number;
  finalValue: number;
  /** `finalValue` in today's money at `inflationPct`, whatever the value of `inflationOn`. */
  realValue: number;
  /** The first monthly deposit: computed in Goal mode, 0 in Lump Sum mode. */
  monthlyAmount: number;
  yearRows: YearRow[];
}

/** Every mode reduces to one deposit on the first day plus a monthly schedule. */
interface PlanDeposits extends DepositSchedule {
  lumpSum: number;
}

export function getPlanDeposits(inputs: PlanInputs): PlanDeposits {
  const noDeposits = {
    lumpSum: 0,
    monthlyAmount: 0,
    stepUpPct: 0,
    returnPct: inputs.returnPct,
    monthCount: inputs.years * MONTHS_PER_YEAR,
  };
  switch (inputs.mode) {
    case 'sip':
      return { ...noDeposits, monthlyAmount: inputs.amount };
    case 'stepup':
      return { ...noDeposits, monthlyAmount: inputs.amount, stepUpPct: inputs.stepUpPct };
    case 'lumpsum':
      return { ...noDeposits, lumpSum: inputs.amount };
    case 'goal':
      return {
        ...noDeposits,
        lumpSum: inputs.existingSavings,
        monthlyAmount: calculateGoalMonthlyAmount(inputs),
      };
  }
}

export function calculateProjection(inputs: PlanInputs): Projection {
  const deposits = getPlanDeposits(inputs);
  const simulation = simulateDeposits(deposits);

  function createYearRow(monthlyBalance: Balance, year: number): YearRow {
    const value = monthlyBalance.value + compoundYearly(deposits.lumpSum, inputs.returnPct, year);
    const investedAmount = Math.round(monthlyBalance.investedAmount + deposits.lumpSum);
    return {
      year,
      investedAmount,
      gainAmount: Math.round(value) - investedAmount,
      value: Math.round(value),
      realValue: calculateRealValue(value, inputs.inflationPct, year),
    };
  }

  const finalRow = createYearRow(simulation, inputs.years);
  return {
    investedAmount: finalRow.investedAmount,
    gainAmount: finalRow.gainAmount,
    finalValue: finalRow.value,
    realValue: finalRow.realValue,
    monthlyAmount: deposits.monthlyAmount,
    yearRows: simulation.yearEndBalances.map((balance, index) => createYearRow(balance, index + 1)),
  };
}

const projectionCache = new WeakMap<PlanInputs, Projection>();

/** `calculateProjection`, run once per `inputs` object however many components read it. */
export function getProjection(inputs: PlanInputs): Projection {
  const projection = projectionCache.get(inputs) ?? calculateProjection(inputs);
  projectionCache.set(inputs, projection);
  return projection;
}

/** What a mode solves for: the monthly amount of a goal, otherwise the final value. */
export function getHeadlineAmount(mode: PlanMode, projection: Projection): number {
  return mode === 'goal' ? projection.monthlyAmount : projection.finalValue;
}

/** The balance on the first day and after each year, indexed by year. */
export function listGrowthPoints(inputs: PlanInputs) {
  const { lumpSum } = getPlanDeposits(inputs);
  const start = { year: 0, value: lumpSum, investedAmount: lumpSum };
  return [start, ...getProjection(inputs).yearRows];
}
