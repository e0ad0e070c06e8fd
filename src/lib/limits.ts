import type { PlanMode } from '../types/models';

export type InputUnit = 'rupees' | 'percent' | 'years';

export interface InputLimit {
  min: number;
  max: number;
  unit: InputUnit;
}

export const LAKH = 1_00_000;
export const CRORE = 1_00_00_000;

export const INPUT_LIMITS = {
  monthlyAmount: { min: 500, max: 10 * LAKH, unit: 'rupees' },
  lumpSum: { min: 1_000, max: 10 * CRORE, unit: 'rupees' },
  target: { min: 10_000, max: 100 * CRORE, unit: 'rupees' },
  existingSavings: { min: 0, max: 10 * CRORE, unit: 'rupees' },
  currentValue: { min: 0, max: 10_000 * CRORE, unit: 'rupees' },
  returnPct: { min: 1, max: 30, unit: 'percent' },
  stepUpPct: { min: 0, max: 50, unit: 'percent' },
  inflationPct: { min: 0, max: 15, unit: 'percent' },
  years: { min: 1, max: 40, unit: 'years' },
} as const satisfies Record<string, InputLimit>;

/** What `PlanInputs.amount` means in each mode. */
export const AMOUNT_KINDS = {
  sip: 'monthlyAmount',
  stepup: 'monthlyAmount',
  lumpsum: 'lumpSum',
  goal: 'target',
} as const satisfies Record<PlanMode, keyof typeof INPUT_LIMITS>;
export type AmountKind = (typeof AMOUNT_KINDS)[PlanMode];

/** A higher return is allowed, with a caution. */
export const OPTIMISTIC_RETURN_PCT = 13;

export const MIN_START_DATE = '1990-01-01';
export const MAX_STORED_DATE = '2199-12-31';
export const MAX_START_YEARS_AHEAD = 5;
export const MAX_NAME_LENGTH = 40;
export const MAX_FUND_NAME_LENGTH = 100;
export const MAX_CHAT_MESSAGE_COUNT = 100;
export const MIN_COMPARED_PLAN_COUNT = 2;
export const MAX_COMPARED_PLAN_COUNT = 3;
export const FREE_CAPS = { savedPlans: 10, trackedSips: 3 } as const;
export type CappedCollection = keyof typeof FREE_CAPS;
export type Caps = Record<CappedCollection, number>;

export function getAmountLimit(mode: PlanMode): InputLimit {
  return INPUT_LIMITS[AMOUNT_KINDS[mode]];
}

export function isWithinLimit(value: number, limit: InputLimit): boolean {
  return value >= limit.min && value <= limit.max;
}

/** Percentages keep two decimal places; rupees and years are whole numbers. */
export function roundToUnit(value: number, unit: InputUnit): number {
  return unit === 'percent' ? Math.round(value * 100) / 100 : Math.round(value);
}

export function clampToLimit(value: number, limit: InputLimit): number {
  return Math.min(limit.max, Math.max(limit.min, roundToUnit(value, limit.unit)));
}

export function getCaps(isPro: boolean): Caps {
  return isPro ? { savedPlans: Infinity, trackedSips: Infinity } : FREE_CAPS;
}
