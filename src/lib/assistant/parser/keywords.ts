// Each table maps a tag to comma-separated keywords, in lower case and without apostrophes or
// hyphens. A keyword may have several words and several tags; the longest match wins.

const UNIT_KEYWORDS = {
  currency: '₹, rs, inr, rupee, rupees, rupaye, rupay, bucks',
  percent: '%, percent, per cent, pct, pc, percentage, pratishat, taka',
  years: 'year, years, yr, yrs, y, yers, yeras, saal, sal, salo, varsh, baras',
  months: 'month, months, mo, mos, mth, mths, mnth, mnths, mahine, mahino',
  decades: 'decade, decades',
  times: 'x, times, guna',
};

/** Words that say what the number beside them is. */
const ROLE_KEYWORDS = {
  monthly: `monthly, month, mo, mth, mnth, mthly, pm, mahina, mahine, once a month, once per month,
    once every month, once in a month, every month, each month, har mahine, har mahina, har month`,
  yearly: `yearly, annual, annually, annum, pa, yoy, yrly, year, yr, salana, saalana, every year,
    every yr, each year, each yr, har saal, har sal, har year, once a year, every 12 months`,
  otherInterval: `daily, day, days, week, weekly, weeks, quarter, quarterly, fortnight, half yearly,
    roz, hafte, alternate`,
  every: 'every, har',
  sip: 'sip, sips, instalment, contribution',
  once: `lumpsum, lump sum, lump, lumsum, one time, 1 time, onetime, once, one shot, 1 shot, one go,
    one off, single, upfront, ek baar, ek bar, ek sath, ek saath, ek hi baar, ekmusht, ek musht,
    bulk`,
  impliesOnce: `bonus, gratuity, inherited, inheritance, arrears, refund, tax refund, gift, gifted, sold,
    sale, proceeds, matured, idle, lying, windfall, got, received, mila, mile, gave me, won, park, parking,
    forget, untouched, leave it, let it, and wait, bhool, chhod`,
  invest: `invest, investing, invested, investment, put, putting, deposit, contribute, pay, spare,
    afford, manage, start with, starting with, dalu, daalu, dale, daal, dal, lagau, laga, nivesh`,
  grows: `become, becomes, grow, grows, compound, compounds, compounded, kitna hoga, kitna banega,
    kitna milega, kitna ho, kitne honge`,
  target: `target, targeting, goal, corpus, need, needs, needed, require, required, want, wanna, aim,
    aiming, reach, reaching, hit, touch, cross, achieve, accumulate, build, create, collect, get,
    arrange, to have, to make, can i make, will i have, end up, retire with, chahiye, chaiye, banana,
    banane, jodna, jodne, ke liye, cost, costs, costing, budget, down payment, downpayment`,
  savings: `already, existing, saved, savings, have, current corpus, existing corpus, portfolio,
    pehle se, mere paas`,
  otherMoney: `salary, earn, earning, earns, income, ctc, lpa, package, take home, in hand, stipend,
    tankha, kamata, kamati, emi, rent, expense, spend, premium, loan, profit, gain, gains, slab`,
  label: 'nifty, next, sensex, bse, section, sec, nav, top, form, class, rule, midcap, smallcap',
  return: `return, returns, rate, interest, cagr, xirr, roi, growth, yield, ret, byaj, market, expect,
    expecting, expected, assume, assuming, gives, earn, earns, earning, growing at, grows at`,
  stepUp: `step up, stepup, step it up, stepping up, stepping it up, stepped up, steps up, setp up,
    stp up, step, top up, topup, top it up, topping up, topped up, increment, escalation, escalate`,
  inflation: `inflation, mehngai, mehangai, mahangai, todays, real value, real terms, worth today,
    purchasing power, present value, prices, aaj ke`,
  duration: 'duration, tenure, period, horizon, time, term, timeline, as long',
  age: `age, aged, i am, im, i m, am, umar, umr, umra, he is, she is, hes, shes, son is, daughter is,
    kid is, child is, baby is, wife is, husband is, father is, mother is, turned`,
  ageSuffix: 'old, yo, of age, ka hu, ka hoon, ka hun, ki hu, ki hoon, ka hai, ki hai, ki umar',
  endAge: `till, until, upto, up to, by, retire at, retiring at, retirement at, retirement age,
    retire by, turn, turns, by age, by the age, at age, at the age, till age, until age, till the age,
    till i am, till im, until i am, until im, when i am, when im, time i am, time im, when she is,
    when he is, till she is, till he is, time she is, time he is, before, tak`,
  delay: `delay, delaying, delayed, postpone, wait, waiting, late, der, start after, starting after,
    start in, begin after`,
  start: 'start, starting, begin, shuru',
  later: 'later, baad, from now',
  at: '@, at, pe, par',
  for: 'for, over',
  deadline: 'in, within, by, till, until, before, mein, me, mai, tak',
  joiner: 'and, with, plus, aur, +, &',
  alternative: 'or, vs, versus, ya, between',
};

/** Words that change a value instead of stating it. */
const CHANGE_KEYWORDS = {
  increase: `increase, increasing, raise, raising, hike, hiking, bump, bumping, boost, extend,
    extended, stretch, up, top up, rise, rises, rising, growing, improve, grow it, sip grows`,
  decrease: `decrease, reduce, reducing, cut, lower, drop, drops, fall, falls, dip, down, shorten,
    trim, slash`,
  more: `more, extra, additional, higher, longer, better, zyada, jyada, badha, badhau, badhaun,
    badhao, badhaye, badhane, badhate, badhega, badhaunga`,
  less: 'less, lesser, lower, fewer, shorter, sooner, earlier, early, worse, kam, ghata, pehle',
  extra: 'add, adding, another, extra, additional, further',
  by: 'by',
  to: 'to, badha ke, badhake, badhakar, badha kar, ghata ke, kam karke',
  from: 'from, se',
  negation: 'instead of, rather than, in place of, not, no, without, remove, skip the, bina, than',
  negationSuffix: 'nahi, nahin, ki jagah, ke jagah, ke bajay, ke bajaye, ke badle',
  /** Has no keywords: the tokenizer gives it to a negated `stepUp`. */
  noStepUp: '',
};

/** Words that say what the question asks for. */
const INTENT_KEYWORDS = {
  whatIf: `what if, wat if, if, suppose, say, agar, what about, how about, make it, change, try,
    instead, kar du, kar do`,
  result: `how much, hw much, kitna, kitne, kitni, calculate, calc, compute, value, maturity, corpus,
    total, projection, project, estimate, show, become, worth, what will, what would, what do i get,
    after tax, post tax`,
  asksDeposit: `how much should, how much do i need, how much i need, how much i should, how much must,
    how much to, how much sip, how much monthly, how much per month, how much a month,
    how much each month, how much every month, how much pm, how much i have to, how much do i have to,
    what sip, what monthly, what should i invest, sip needed, sip required, required sip, kitni sip,
    kitna sip, kitne ki sip, kitna invest, kitna dalna, kitna daalu, kitna dalu, kitna bachana`,
  when: `when will, when do, when can, when would, when does, by when, how long, how soon, how fast,
    how many years, how many yrs, how many months, how much time, kab, kitne saal, kitna time`,
  tax: 'tax, taxes, taxed, taxable, taxation, ltcg, stcg, after tax, post tax',
  afterTax: 'after tax, post tax',
  yesNo: 'is, are, does, do, can, should, shall, kya, has, was',
  opinion: `safe, risky, risk, guarantee, guaranteed, assured, realistic, reasonable, enough, sufficient,
    good, bad, ok, okay, too, normal, which, best, right, ideal, worth it, sahi, kaafi, kafi, theek,
    difference, really, true, minimum, maximum, limit, allowed, mean, means, meaning, rule, compare`,
  otherTopic: `why, kyu, kyun, lock, lockin, exit load, expense ratio, charge, charged, fee, penalty,
    bounce, debit, debited, deducted, deduction, failed, miss, missed, skip, pause, cancel, withdraw,
    withdrawal, redeem, swp, pension, regime, kyc, crash, crashes, market falls, market drops, fell, loss,
    lost, minus, negative, last, past, ago, since, been, gave, given, did, showing, shows, insurance,
    mandate, autopay, prepay, fd gives, fd is giving, ppf gives, bank gives, after retirement`,
  clauseStart: 'what if, wat if, if, but, so, agar, lekin',
  followUp: 'and, aur, what about, how about, now, then, that, it, this, same, instead',
  currentPlan: `my plan, this plan, current plan, my goal, my result, this result, my calculation,
    will i get, will i have`,
  trackedSips: `my sips, tracked, portfolio, my investments, on track, doing, performing, so far,
    my funds, meri sip, mere sip`,
  savedPlans: 'saved plan, saved plans, my plans',
  definition: `what is, whats, what are, what does, explain, define, meaning, mean, means, how does,
    how do, difference, kya hai, kya hota, matlab, tell me about`,
  recommendation: `which, best, top, good, better, recommend, recommendation, suggest, suggestion, pick,
    choose, switch, kaunsa, konsa, kaun sa, accha, acha`,
  product: `fund, funds, mf, scheme, stock, share, etf, elss, amc, cap, midcap, smallcap, flexicap,
    crypto, bitcoin`,
  asksProduct: `where should i invest, where should i put, where to invest, where can i invest,
    where do i invest, invest in what, what should i invest in, what should i buy, which sip, best sip,
    suggest a sip, kaha invest, kahan invest`,
  xirr: 'xirr',
  compounding: 'compounding, compound',
};

/** Known words that carry no meaning here. Distances between words do not count them. */
const FILLER_KEYWORDS = `a, an, the, i, we, my, our, it, its, is, are, was, were, be, will, would, can,
  could, do, does, of, on, as, per, only, just, about, around, approx, roughly, least, atleast, also,
  please, pls, plz, kindly, sir, bro, bhai, yaar, hi, hello, what, how, that, this, then, now, same,
  there, keep, stay, continue, run, go, goes, make, take, use, set, lets, amount, money, currently,
  chance, ka, ki, ke, ko, hai, ho, toh, karu, karun, kare, kar, du, mera, meri, mujhe, main, sirf, ji`;

export const KEYWORDS = {
  ...UNIT_KEYWORDS,
  ...ROLE_KEYWORDS,
  ...CHANGE_KEYWORDS,
  ...INTENT_KEYWORDS,
  filler: FILLER_KEYWORDS,
};

export type Tag = keyof typeof KEYWORDS;

/** Phrases that imply a number, and the words that replace them before tagging. */
export const PHRASE_REWRITES = {
  'for a year': 'for 1 year',
  'in a year': 'in 1 year',
  'within a year': 'in 1 year',
  'after a year': 'after 1 year',
  'by a year': 'by 1 year',
  'wait a year': 'wait 1 year',
  'waiting a year': 'wait 1 year',
  'a year late': '1 year late',
  'a year later': '1 year later',
  'start next year': 'wait 1 year',
  'another year': 'another 1 year',
  'another decade': 'another 1 decade',
  'half a decade': '5 years',
  'a decade': '1 decade',
  'do saal': '2 saal',
  crorepati: 'target 1 crore',
};

export function splitKeywords(keywordList: string): string[] {
  return keywordList.split(/,\s+/);
}
