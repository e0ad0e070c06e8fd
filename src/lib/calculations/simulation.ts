export const MONTHS_PER_YEAR = 12;

export interface DepositSchedule {
  /** The deposit at month index 0, before any step-up. */
  monthlyAmount: number;
  stepUpPct: number;
  returnPct: number;
  /** The simulation ends before this month index. */
  monthCount: number;
  /** Months from this index on earn interest but receive no deposit. Default: `monthCount`. */
  depositCount?: number;
  /** With `openingBalance`, resumes a schedule part-way through. Default: 0. */
  firstMonthIndex?: number;
  openingBalance?: number;
}

export interface Balance {
  investedAmount: number;
  value: number;
}

interface Simulation extends Balance {
  /** The balance after every twelfth month of the schedule. */
  yearEndBalances: Balance[];
}

export function getMonthlyRate(returnPct: number): number {
  return returnPct / MONTHS_PER_YEAR / 100;
}

export function compoundYearly(amount: number, ratePct: number, years: number): number {
  return amount * (1 + ratePct / 100) ** years;
}

/** The deposit at zero-based `monthIndex`. It rises by `stepUpPct` after every 12 deposits. */
export function getDepositAmount(
  { monthlyAmount, stepUpPct }: Pick<DepositSchedule, 'monthlyAmount' | 'stepUpPct'>,
  monthIndex: number,
): number {
  return compoundYearly(monthlyAmount, stepUpPct, Math.floor(monthIndex / MONTHS_PER_YEAR));
}

/** Simulates deposits at the start of each month. Nothing is rounded. */
export function simulateDeposits(schedule: DepositSchedule): Simulation {
  const { monthCount, depositCount = monthCount, firstMonthIndex = 0 } = schedule;
  const growthFactor = 1 + getMonthlyRate(schedule.returnPct);
  const yearEndBalances: Balance[] = [];
  let investedAmount = 0;
  let value = schedule.openingBalance ?? 0;

  for (let monthIndex = firstMonthIndex; monthIndex < monthCount; monthIndex++) {
    const deposit = monthIndex < depositCount ? getDepositAmount(schedule, monthIndex) : 0;
    investedAmount += deposit;
    value = (value + deposit) * growthFactor;
    if ((monthIndex + 1) % MONTHS_PER_YEAR === 0) {
      yearEndBalances.push({ investedAmount, value });
    }
  }
  return { investedAmount, value, yearEndBalances };
}
