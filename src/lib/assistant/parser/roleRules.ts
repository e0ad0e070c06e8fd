import { CRORE, INPUT_LIMITS, LAKH } from '../../limits';
import type { Tag } from './keywords';
import type { Unit } from './quantities';

export type InputRole = Exclude<keyof typeof INPUT_LIMITS, 'currentValue'>;

export type Role =
  | InputRole
  /** The amount of the mode in use. */
  | 'amount'
  /** A percentage that no keyword describes. */
  | 'rate'
  /** An amount to convert to today's money. */
  | 'futureAmount'
  | 'age'
  | 'endAge'
  | 'endYear'
  | 'delayYears'
  /** Not an input: a salary, a count, the old value in "instead of 5000". */
  | 'ignored'
  /** A deposit that is neither monthly nor one-time. */
  | 'otherSchedule'
  | 'unclearAmount'
  | 'unclear';

/** Gives `role` to a number that meets every condition that the rule states. */
export interface RoleRule {
  role: Role;
  /** A keyword within `distance` words before the number. */
  before?: Tag;
  after?: Tag;
  /** A keyword within `distance` words on either side. */
  near?: Tag;
  /** Default: 1, the adjacent word. */
  distance?: number;
  /** A keyword that is absent between the number and its `before` keyword. */
  unless?: Tag;
  /** Keywords that all occur, anywhere in the question. */
  anywhere?: Tag[];
  min?: number;
  max?: number;
}

const MAX_MONTHLY_AMOUNT = INPUT_LIMITS.monthlyAmount.max;
/** An amount up to this value is a plausible instalment even when no word says so. */
const MAX_IMPLIED_MONTHLY_AMOUNT = LAKH - 1;

const REPLACED_VALUE_RULES: RoleRule[] = [
  { role: 'ignored', before: 'negation' },
  { role: 'ignored', after: 'negationSuffix' },
  { role: 'unclear', near: 'alternative' },
];

/** The first matching rule wins. A number that matches none is ignored. */
export const ROLE_RULES: Record<Unit, RoleRule[]> = {
  rupees: [
    ...REPLACED_VALUE_RULES,
    { role: 'ignored', before: 'label' },
    { role: 'ignored', before: 'otherMoney', distance: 3, unless: 'invest' },
    { role: 'otherSchedule', near: 'otherInterval' },
    { role: 'otherSchedule', near: 'yearly' },
    { role: 'otherSchedule', after: 'every' },
    { role: 'target', before: 'target', distance: 2, unless: 'invest', min: LAKH + 1 },
    { role: 'ignored', after: 'otherMoney' },
    { role: 'lumpSum', near: 'once' },
    { role: 'ignored', after: 'otherMoney', near: 'monthly', distance: 2 },
    { role: 'monthlyAmount', near: 'monthly', max: MAX_MONTHLY_AMOUNT },
    { role: 'monthlyAmount', near: 'sip', max: MAX_MONTHLY_AMOUNT },
    { role: 'monthlyAmount', before: 'invest', after: 'monthly' },
    { role: 'monthlyAmount', after: 'monthly', distance: 2, max: MAX_IMPLIED_MONTHLY_AMOUNT },
    { role: 'target', near: 'target', min: INPUT_LIMITS.target.min },
    { role: 'existingSavings', near: 'savings' },
    { role: 'existingSavings', near: 'savings', distance: 2, anywhere: ['target'], min: LAKH },
    { role: 'target', before: 'target', distance: 5, unless: 'invest', min: LAKH },
    { role: 'lumpSum', near: 'once', distance: 3 },
    { role: 'lumpSum', near: 'impliesOnce', distance: 2 },
    { role: 'target', anywhere: ['asksDeposit'], min: INPUT_LIMITS.target.min },
    { role: 'monthlyAmount', near: 'monthly', distance: 3, max: MAX_IMPLIED_MONTHLY_AMOUNT },
    { role: 'monthlyAmount', near: 'sip', distance: 3, max: MAX_IMPLIED_MONTHLY_AMOUNT },
    { role: 'monthlyAmount', before: 'to', near: 'sip', distance: 2, max: MAX_MONTHLY_AMOUNT },
    { role: 'lumpSum', anywhere: ['once'] },
    { role: 'amount', max: MAX_IMPLIED_MONTHLY_AMOUNT },
    { role: 'lumpSum', anywhere: ['impliesOnce'] },
    { role: 'lumpSum', near: 'invest' },
    { role: 'target', anywhere: ['when'] },
    { role: 'futureAmount', anywhere: ['inflation'] },
    { role: 'lumpSum', anywhere: ['grows'] },
    { role: 'target', anywhere: ['target'] },
    { role: 'target', anywhere: ['deadline', 'years'] },
    { role: 'target', anywhere: ['deadline', 'months'] },
    { role: 'target', after: 'by' },
    { role: 'monthlyAmount', near: 'monthly' },
    { role: 'target', anywhere: ['monthly'], min: MAX_MONTHLY_AMOUNT },
    { role: 'monthlyAmount', anywhere: ['monthly', 'whatIf'] },
    { role: 'lumpSum', anywhere: ['invest'] },
    { role: 'unclearAmount', after: 'for' },
    { role: 'target', anywhere: ['years'], min: CRORE },
    { role: 'unclearAmount' },
  ],
  percent: [
    ...REPLACED_VALUE_RULES,
    { role: 'inflationPct', before: 'inflation' },
    { role: 'stepUpPct', before: 'stepUp' },
    { role: 'inflationPct', after: 'inflation', max: 9 },
    { role: 'returnPct', before: 'return' },
    { role: 'inflationPct', after: 'inflation' },
    { role: 'stepUpPct', after: 'stepUp' },
    { role: 'returnPct', after: 'return', distance: 2, unless: 'yearly' },
    { role: 'unclear', after: 'otherMoney' },
    { role: 'ignored', near: 'tax', distance: 2 },
    { role: 'ignored', before: 'impliesOnce', after: 'increase' },
    { role: 'stepUpPct', before: 'stepUp', distance: 4 },
    { role: 'returnPct', before: 'return', distance: 3 },
    { role: 'inflationPct', before: 'inflation', distance: 3 },
    { role: 'stepUpPct', after: 'stepUp', distance: 2 },
    { role: 'stepUpPct', before: 'increase', anywhere: ['yearly'], distance: 5 },
    { role: 'returnPct', near: 'at' },
    { role: 'stepUpPct', after: 'increase', anywhere: ['yearly'], distance: 3 },
    { role: 'stepUpPct', near: 'more', anywhere: ['yearly'], distance: 3 },
    { role: 'stepUpPct', before: 'extra', anywhere: ['yearly'], distance: 2 },
    { role: 'ignored', before: 'otherMoney', distance: 3 },
    { role: 'stepUpPct', near: 'increase', anywhere: ['stepUp'], distance: 3 },
    { role: 'stepUpPct', before: 'joiner', after: 'increase' },
    { role: 'stepUpPct', near: 'increase', anywhere: ['every'], distance: 3 },
    { role: 'returnPct', near: 'performance' },
    { role: 'amount', near: 'increase', distance: 4 },
    { role: 'amount', near: 'decrease', distance: 4 },
    { role: 'amount', after: 'more' },
    { role: 'amount', after: 'less' },
    { role: 'stepUpPct', before: 'by', anywhere: ['yearly'] },
    { role: 'rate' },
  ],
  years: [
    ...REPLACED_VALUE_RULES,
    { role: 'otherSchedule', before: 'every' },
    { role: 'endAge', before: 'endAge', after: 'ageSuffix' },
    { role: 'endAge', before: 'endAge', min: INPUT_LIMITS.years.max + 1 },
    { role: 'age', after: 'ageSuffix' },
    { role: 'age', before: 'age' },
    { role: 'delayYears', before: 'delay', distance: 3 },
    { role: 'delayYears', after: 'delay' },
    { role: 'delayYears', after: 'later', near: 'start', distance: 3 },
    { role: 'years' },
  ],
  times: [
    { role: 'unclear', near: 'alternative' },
    { role: 'unclear', before: 'by', anywhere: ['increase'] },
    { role: 'monthlyAmount', after: 'sip' },
    { role: 'years', near: 'duration', distance: 2 },
    { role: 'years', near: 'years' },
    { role: 'returnPct', near: 'return' },
    { role: 'stepUpPct', near: 'stepUp' },
    { role: 'monthlyAmount', near: 'sip', distance: 3 },
    { role: 'monthlyAmount', near: 'monthly', distance: 3 },
    { role: 'amount' },
  ],
  calendarYear: [
    { role: 'ignored', before: 'start', distance: 3 },
    { role: 'endYear', anywhere: ['deadline'] },
  ],
  none: [
    { role: 'ignored', before: 'label' },
    { role: 'ignored', after: 'otherMoney' },
    { role: 'ignored', before: 'negation' },
    { role: 'ignored', after: 'negationSuffix' },
    { role: 'age', before: 'age' },
    { role: 'age', after: 'ageSuffix' },
    { role: 'inflationPct', before: 'inflation', distance: 2 },
    { role: 'stepUpPct', before: 'stepUp', distance: 2 },
    { role: 'ignored', near: 'from' },
    { role: 'returnPct', near: 'return' },
    { role: 'returnPct', before: 'return', distance: 2 },
    { role: 'years', before: 'duration', distance: 2 },
    { role: 'years', before: 'years', distance: 2 },
    { role: 'endAge', near: 'endAge', min: 15 },
    { role: 'returnPct', before: 'at', max: 20 },
    { role: 'age', before: 'start', distance: 2 },
    { role: 'endAge', before: 'at' },
    { role: 'unclear', before: 'for' },
    { role: 'unclear', after: 'to' },
    { role: 'unclear', after: 'monthly' },
  ],
};
