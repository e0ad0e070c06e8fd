import type { Tag } from '../parser/keywords';
import type { Ambiguity } from '../parser/scenario';

export const DECLINED_TEXT =
  'I can’t recommend or rate funds, but a SEBI-registered investment adviser can. I can show what an amount could grow to, or what a goal needs each month.';

export const UNSUPPORTED_TEXT =
  'I can work out what-ifs, when you could reach a target, the cost of waiting, value after inflation or tax, and how your SIPs are doing. Try “10k a month for 15 years”.';

export const CLARIFYING_QUESTIONS: Record<Ambiguity, string> = {
  unclear:
    'Which numbers should I use? Give me one set with its units, like “10k a month for 15 years at 12%”.',
  unclearAmount: 'Is that amount monthly, a one-time investment or a target?',
  otherSchedule:
    'I work with a monthly or one-time amount, and a yearly step-up in percent. What would that be in those terms?',
  mixedModes:
    'I can work out a lump sum or a monthly SIP, one at a time. Try “5k a month” or “2 lakh one time”.',
  missingAmount: 'How much would you invest? Try “5k a month” or “2 lakh one time”.',
  missingStepUp: 'By how much would you step up each year? Try “10%”.',
  missingTarget: 'What amount would you like to reach? Try “target 1 crore”.',
  missingYears: 'How many years from now is that? Try “20 years”.',
  fractionalYears: 'I work in whole years. How many should I use? Try “3 years”.',
};

/** A term precedes the more general terms that questions about it also mention. */
export const DEFINITIONS: [Tag, string][] = [
  [
    'xirr',
    'XIRR is your actual yearly return. It allows for the date of every instalment, since each one has had a different time to grow.',
  ],
  [
    'compounding',
    'Compounding is your gains earning gains of their own. It starts slowly and speeds up, so the last years add the most.',
  ],
  [
    'inflation',
    'Inflation is the rise in prices over time. The same rupees buy less later, so it helps to see a result in today’s money.',
  ],
  [
    'stepUp',
    'A step-up SIP raises your monthly amount by a set percentage every year, so your investing keeps pace with your income.',
  ],
  ['once', 'A lump sum is one amount invested at once and left to grow.'],
  [
    'sip',
    'A SIP (systematic investment plan) puts a fixed amount into a mutual fund every month. Drop by drop, the instalments and their gains add up.',
  ],
];
