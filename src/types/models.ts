/** A local calendar date, `YYYY-MM-DD`, with no time of day. */
export type CalendarDate = string;

/** An instant as `Date.prototype.toISOString` writes it. */
export type Timestamp = string;

export const PLAN_MODES = ['sip', 'stepup', 'lumpsum', 'goal'] as const;
export type PlanMode = (typeof PLAN_MODES)[number];

export interface PlanInputs {
  mode: PlanMode;
  /** The monthly amount, the lump sum or the target, depending on `mode`. */
  amount: number;
  returnPct: number;
  years: number;
  /** Ignored unless `mode` is `stepup`. */
  stepUpPct: number;
  inflationOn: boolean;
  inflationPct: number;
  /** Ignored unless `mode` is `goal`. */
  existingSavings: number;
}

export interface RowMetadata {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface PlanDetails extends PlanInputs {
  name: string;
  finalValue: number;
}

export type SavedPlan = PlanDetails & RowMetadata;

/** The part of a tracked SIP that the user enters. */
export interface SipDetails {
  name: string;
  fundName: string | null;
  /** The first instalment, before any step-up. */
  monthlyAmount: number;
  startDate: CalendarDate;
  /** No instalment falls on or after this date. */
  stopDate: CalendarDate | null;
  stepUpPct: number;
  returnPct: number;
  horizonYears: number;
  currentValue: number | null;
  currentValueAt: CalendarDate | null;
}

export type TrackedSip = SipDetails & RowMetadata;

export const CHAT_ROLES = ['user', 'assistant'] as const;
export const ANSWER_SOURCES = ['model', 'calculator'] as const;
export type AnswerSource = (typeof ANSWER_SOURCES)[number];

export interface ChatMessage {
  id: string;
  role: (typeof CHAT_ROLES)[number];
  text: string;
  /** The scenario that an answer computed, for "Open in Calculate" and for follow-up questions. */
  scenarioInputs: PlanInputs | null;
  /** Null for the user's messages. */
  answerSource: AnswerSource | null;
  createdAt: Timestamp;
}

export const TRACKING_STATUSES = ['unasked', 'granted', 'denied'] as const;
export type TrackingStatus = (typeof TRACKING_STATUSES)[number];

export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** The settings that the user chooses. A backup carries them and "Delete all data" resets them. */
export interface Preferences {
  defaultAmount: number;
  defaultReturn: number;
  defaultYears: number;
  defaultInflation: number;
  celebrationsOn: boolean;
  themePreference: ThemePreference;
}

export interface Settings extends Preferences {
  isPro: boolean;
  proCheckedAt: Timestamp | null;
  trackingStatus: TrackingStatus;
}
