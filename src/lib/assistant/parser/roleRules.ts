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

export interface RuleConditions {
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

/** Gives `role` to a number that meets all of `conditions`. */
type RoleRule = [role: Role, conditions: RuleConditions];

const MAX_MONTHLY_AMOUNT = INPUT_LIMITS.monthlyAmount.max;
/** An amount up to this value is a plausible instalment even when no word says so. */
const MAX_IMPLIED_MONTHLY_AMOUNT = LAKH - 1;

const REPLACED_VALUE_RULES: RoleRule[] = [
  ['ignored', { before: 'negation' }],
  ['ignored', { after: 'negationSuffix' }],
  ['unclear', { near: 'alternative' }],
];

/** The first matching rule wins. A number that matches none is ignored. */
export const ROLE_RULES: Record<Unit, RoleRule[]> = {
  rupees: [
    ...REPLACED_VALUE_RULES,
    ['ignored', { before: 'label' }],
    ['ignored', { before: 'otherMoney', distance: 3, unless: 'invest' }],
    ['otherSchedule', { near: 'otherInterval' }],
    ['otherSchedule', { near: 'yearly' }],
    ['otherSchedule', { after: 'every' }],
    ['lumpSum', { after: 'once', distance: 3, anywhere: ['impliesOnce'] }],
    ['target', { before: 'target', distance: 2, unless: 'invest', min: LAKH + 1 }],
    ['ignored', { after: 'otherMoney' }],
    ['lumpSum', { near: 'once' }],
    ['ignored', { after: 'otherMoney', near: 'monthly', distance: 2 }],
    ['monthlyAmount', { near: 'monthly', max: MAX_MONTHLY_AMOUNT }],
    ['monthlyAmount', { near: 'sip', max: MAX_MONTHLY_AMOUNT }],
    ['monthlyAmount', { before: 'invest', after: 'monthly' }],
    ['monthlyAmount', { after: 'monthly', distance: 2, max: MAX_IMPLIED_MONTHLY_AMOUNT }],
    ['target', { near: 'target', min: INPUT_LIMITS.target.min }],
    ['existingSavings', { near: 'savings' }],
    ['existingSavings', { near: 'savings', distance: 2, anywhere: ['target'], min: LAKH }],
    ['target', { before: 'target', distance: 5, unless: 'invest', min: LAKH }],
    ['lumpSum', { near: 'once', distance: 3 }],
    ['lumpSum', { near: 'impliesOnce', distance: 2 }],
    ['target', { anywhere: ['asksDeposit'], min: INPUT_LIMITS.target.min }],
    ['monthlyAmount', { near: 'monthly', distance: 3, max: MAX_IMPLIED_MONTHLY_AMOUNT }],
    ['monthlyAmount', { near: 'sip', distance: 3, max: MAX_IMPLIED_MONTHLY_AMOUNT }],
    ['monthlyAmount', { before: 'to', near: 'sip', distance: 2, max: MAX_MONTHLY_AMOUNT }],
    ['lumpSum', { anywhere: ['once'] }],
    ['futureAmount', { after: 'worth', anywhere: ['inflation'] }],
    ['amount', { max: MAX_IMPLIED_MONTHLY_AMOUNT }],
    ['lumpSum', { anywhere: ['impliesOnce'] }],
    ['lumpSum', { near: 'invest' }],
    ['target', { anywhere: ['when'] }],
    ['futureAmount', { anywhere: ['inflation'] }],
    ['lumpSum', { anywhere: ['grows'] }],
    ['target', { anywhere: ['target'] }],
    ['target', { anywhere: ['deadline', 'years'] }],
    ['target', { anywhere: ['deadline', 'months'] }],
    ['target', { after: 'by' }],
    ['monthlyAmount', { near: 'monthly' }],
    ['target', { anywhere: ['monthly'], min: MAX_MONTHLY_AMOUNT }],
    ['monthlyAmount', { anywhere: ['monthly', 'whatIf'] }],
    ['lumpSum', { anywhere: ['invest'] }],
    ['unclearAmount', { after: 'for' }],
    ['target', { anywhere: ['years'], min: CRORE }],
    ['unclearAmount', {}],
  ],
  percent: [
    ...REPLACED_VALUE_RULES,
    ['inflationPct', { before: 'inflation' }],
    ['stepUpPct', { before: 'stepUp' }],
    ['inflationPct', { after: 'inflation', max: 9 }],
    ['returnPct', { before: 'return' }],
    ['inflationPct', { after: 'inflation' }],
    ['stepUpPct', { after: 'stepUp' }],
    ['returnPct', { after: 'return', distance: 2, unless: 'yearly' }],
    ['unclear', { after: 'otherMoney' }],
    ['ignored', { before: 'invest', anywhere: ['otherMoney'] }],
    ['ignored', { near: 'tax', distance: 2 }],
    ['ignored', { before: 'impliesOnce', after: 'increase' }],
    ['stepUpPct', { before: 'stepUp', distance: 4 }],
    ['returnPct', { before: 'return', distance: 3 }],
    ['inflationPct', { before: 'inflation', distance: 3 }],
    ['stepUpPct', { after: 'stepUp', distance: 2 }],
    ['stepUpPct', { before: 'increase', anywhere: ['yearly'], distance: 5 }],
    ['returnPct', { near: 'at' }],
    ['stepUpPct', { after: 'increase', anywhere: ['yearly'], distance: 3 }],
    ['stepUpPct', { near: 'more', anywhere: ['yearly'], distance: 3 }],
    ['stepUpPct', { before: 'extra', anywhere: ['yearly'], distance: 2 }],
    ['ignored', { before: 'otherMoney', distance: 3 }],
    ['stepUpPct', { near: 'increase', anywhere: ['stepUp'], distance: 3 }],
    ['stepUpPct', { before: 'joiner', after: 'increase' }],
    ['stepUpPct', { near: 'increase', anywhere: ['every'], distance: 3 }],
    ['returnPct', { near: 'performance' }],
    ['amount', { near: 'increase', distance: 4 }],
    ['amount', { near: 'decrease', distance: 4 }],
    ['amount', { after: 'more' }],
    ['amount', { after: 'less' }],
    ['stepUpPct', { before: 'by', anywhere: ['yearly'] }],
    ['rate', {}],
  ],
  years: [
    ...REPLACED_VALUE_RULES,
    ['otherSchedule', { before: 'every' }],
    ['endAge', { before: 'endAge', after: 'ageSuffix' }],
    ['endAge', { before: 'endAge', min: INPUT_LIMITS.years.max + 1 }],
    ['age', { after: 'ageSuffix' }],
    ['age', { before: 'age' }],
    ['delayYears', { before: 'delay', distance: 3 }],
    ['delayYears', { after: 'delay' }],
    ['delayYears', { after: 'later', near: 'start', distance: 3 }],
    ['years', {}],
  ],
  times: [
    ['unclear', { near: 'alternative' }],
    ['unclear', { before: 'by', anywhere: ['increase'] }],
    ['monthlyAmount', { after: 'sip' }],
    ['years', { near: 'duration', distance: 2 }],
    ['years', { near: 'years' }],
    ['returnPct', { near: 'return' }],
    ['stepUpPct', { near: 'stepUp' }],
    ['monthlyAmount', { near: 'sip', distance: 3 }],
    ['monthlyAmount', { near: 'monthly', distance: 3 }],
    ['amount', {}],
  ],
  calendarYear: [
    ['ignored', { before: 'start', distance: 3 }],
    ['endYear', { anywhere: ['deadline'] }],
  ],
  none: [
    ['ignored', { before: 'label' }],
    ['ignored', { before: 'negation' }],
    ['ignored', { after: 'negationSuffix' }],
    ['age', { before: 'age' }],
    ['ignored', { after: 'otherMoney' }],
    ['age', { after: 'ageSuffix' }],
    ['inflationPct', { before: 'inflation', distance: 2 }],
    ['stepUpPct', { before: 'stepUp', distance: 2 }],
    ['ignored', { near: 'from' }],
    ['returnPct', { near: 'return' }],
    ['returnPct', { before: 'return', distance: 2 }],
    ['years', { before: 'duration', distance: 2 }],
    ['years', { before: 'years', distance: 2 }],
    ['endAge', { near: 'endAge', min: 15 }],
    ['endAge', { before: 'to', anywhere: ['age'], min: 15 }],
    ['returnPct', { before: 'at', max: 20 }],
    ['age', { before: 'start', distance: 2 }],
    ['endAge', { before: 'at' }],
    ['unclear', { before: 'for' }],
    ['unclear', { after: 'to' }],
    ['unclear', { after: 'monthly' }],
  ],
};
