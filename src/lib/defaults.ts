import type { PlanInputs, Preferences, Settings } from '../types/models';
import { CRORE, LAKH } from './limits';

export const DEFAULT_STEP_UP_PCT = 10;
export const DEFAULT_LUMP_SUM = LAKH;
export const DEFAULT_TARGET = CRORE;

export const DEFAULT_PREFERENCES: Preferences = {
  defaultAmount: 5_000,
  defaultReturn: 12,
  defaultYears: 10,
  defaultInflation: 6,
  celebrationsOn: true,
  themePreference: 'system',
};

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_PREFERENCES,
  isPro: false,
  proCheckedAt: null,
  trackingStatus: 'unasked',
};

export function createDefaultInputs(preferences: Preferences): PlanInputs {
  return {
    mode: 'sip',
    amount: preferences.defaultAmount,
    returnPct: preferences.defaultReturn,
    years: preferences.defaultYears,
    stepUpPct: DEFAULT_STEP_UP_PCT,
    inflationOn: false,
    inflationPct: preferences.defaultInflation,
    existingSavings: 0,
  };
}
