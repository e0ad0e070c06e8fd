import * as v from 'valibot';
import {
  ANSWER_SOURCES,
  CHAT_ROLES,
  PLAN_MODES,
  THEME_PREFERENCES,
  TRACKING_STATUSES,
} from '../types/models';
import { toCalendarDate } from './format/dates';
import {
  getAmountLimit,
  INPUT_LIMITS,
  type InputLimit,
  isWithinLimit,
  MAX_FUND_NAME_LENGTH,
  MAX_STORED_DATE,
  MIN_START_DATE,
} from './limits';
import { countCharacters, getNameError, normalizeName } from './names';

function createLimitSchema({ min, max }: InputLimit) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function createStringSchema(isValid: (text: string) => boolean) {
  return v.pipe(v.string(), v.check(isValid));
}

const id = createStringSchema((text) => text !== '');
const calendarDate = createStringSchema(
  (text) => text >= MIN_START_DATE && text <= MAX_STORED_DATE && toCalendarDate(text) === text,
);
// Normalized to UTC, so that timestamps can be compared as strings.
const timestamp = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform((text) => new Date(text).toJSON()),
  v.string(),
);
const normalizedText = v.pipe(v.string(), v.transform(normalizeName));
const name = v.pipe(
  normalizedText,
  v.check((text) => getNameError(text) === null),
);
const fundName = v.pipe(
  normalizedText,
  v.check((text) => countCharacters(text) <= MAX_FUND_NAME_LENGTH),
);
const monthlyAmount = createLimitSchema(INPUT_LIMITS.monthlyAmount);
const returnPct = createLimitSchema(INPUT_LIMITS.returnPct);
const stepUpPct = createLimitSchema(INPUT_LIMITS.stepUpPct);
const inflationPct = createLimitSchema(INPUT_LIMITS.inflationPct);
const years = v.pipe(createLimitSchema(INPUT_LIMITS.years), v.integer());

const planInputsSchema = v.object({
  mode: v.picklist(PLAN_MODES),
  amount: v.number(),
  returnPct,
  years,
  stepUpPct,
  inflationOn: v.boolean(),
  inflationPct,
  existingSavings: createLimitSchema(INPUT_LIMITS.existingSavings),
});

export const savedPlanSchema = v.pipe(
  v.object({
    id,
    name,
    ...planInputsSchema.entries,
    finalValue: v.number(),
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  v.forward(
    v.check((plan) => isWithinLimit(plan.amount, getAmountLimit(plan.mode))),
    ['amount'],
  ),
);

export const trackedSipSchema = v.pipe(
  v.object({
    id,
    name,
    fundName: v.nullable(fundName),
    monthlyAmount,
    startDate: calendarDate,
    stopDate: v.nullable(calendarDate),
    stepUpPct,
    returnPct,
    horizonYears: years,
    currentValue: v.nullable(createLimitSchema(INPUT_LIMITS.currentValue)),
    currentValueAt: v.nullable(calendarDate),
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  v.forward(
    v.check((sip) => sip.stopDate === null || sip.stopDate >= sip.startDate),
    ['stopDate'],
  ),
  v.forward(
    v.check((sip) => (sip.currentValue === null) === (sip.currentValueAt === null)),
    ['currentValueAt'],
  ),
);

export const chatMessageSchema = v.object({
  id,
  role: v.picklist(CHAT_ROLES),
  text: v.string(),
  scenarioInputs: v.nullable(planInputsSchema),
  answerSource: v.nullable(v.picklist(ANSWER_SOURCES)),
  createdAt: timestamp,
});

export const preferencesSchema = v.object({
  defaultAmount: monthlyAmount,
  defaultReturn: returnPct,
  defaultYears: years,
  defaultInflation: inflationPct,
  celebrationsOn: v.boolean(),
  themePreference: v.picklist(THEME_PREFERENCES),
});

export const settingsSchema = v.object({
  ...preferencesSchema.entries,
  isPro: v.boolean(),
  proCheckedAt: v.nullable(timestamp),
  trackingStatus: v.picklist(TRACKING_STATUSES),
});
