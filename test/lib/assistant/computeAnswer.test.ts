import * as fc from 'fast-check';
import { computeAnswer } from '../../../src/lib/assistant/computeAnswer';
import questions from '../../fixtures/assistantQuestions.json';
import { planInputsArbitrary, PROPERTY_OPTIONS } from '../../support/arbitraries';
import { createPlanInputs } from '../../support/factories';
import { createContext } from './createContext';

function askQuestion(question: string, inputOverrides = {}) {
  return computeAnswer(
    question,
    createContext({ currentInputs: createPlanInputs(inputOverrides) }),
  );
}

describe('a what-if', () => {
  it('repeats the inputs beside a comparison with the current plan', () => {
    expect(askQuestion('What if I put in 10k for 20 years instead?')).toEqual({
      kind: 'computed',
      text: '₹10,000 a month for 20 years at 12% could grow to ₹99.9 L. That is ₹88.3 L more than your current plan.',
      scenarioInputs: createPlanInputs({ amount: 10_000, years: 20 }),
    });
  });

  it.each([
    ['what if I stay 60 years', 'I used the maximum duration, 40 years.'],
    ['200 a month for 5 years', 'I used the minimum monthly amount, ₹500.'],
    ['target 500 crore', 'I used the maximum target, ₹1,00,00,00,000.'],
  ])('reports the clamped value in %p', (question, expected) => {
    expect(askQuestion(question).text).toContain(expected);
  });

  it('does not compare a lump sum with a monthly plan', () => {
    expect(askQuestion('5 lakh one time').text).not.toContain('your current plan');
  });

  it('gives the monthly amount of a goal', () => {
    expect(askQuestion('need 1 cr in 20 years').text).toContain('you would need ₹10,100 a month');
  });

  it('keeps the duration of a goal whose clause mentions a loan', () => {
    const answer = askQuestion('I want 30 lakh in 9 years to repay a loan. Monthly SIP at 13%?');

    expect(answer.scenarioInputs).toMatchObject({ mode: 'goal', amount: 30_00_000, years: 9 });
  });

  it('counts the years to a calendar year', () => {
    expect(askQuestion('1 cr by 2045').scenarioInputs).toMatchObject({ mode: 'goal', years: 18 });
  });

  it.each([
    ['5 lakh for 10 years', 'monthly, a one-time investment or a target'],
    ['10k for 18 months', 'whole years'],
    ['100 rupees daily for 10 years', 'monthly or one-time amount'],
    ['1 lakh lumpsum plus 5k monthly', 'one at a time'],
    ['10k a month till I am 60', 'How many years'],
    ['I get 9,000 rent monthly. If it goes to SIP for 19 years?', 'How much would you invest'],
    ['To repay my 30 lakh loan I want it ready in 9 years. Monthly SIP at 13%?', 'like to reach'],
    ['show me this with step up', 'By how much'],
    ['what if I step up', 'By how much'],
    ['what if 8k for 15 or 20 years', 'Which numbers'],
  ])('asks for clarification of %p', (question, expected) => {
    expect(askQuestion(question)).toEqual({
      kind: 'clarification',
      text: expect.stringContaining(expected),
      scenarioInputs: null,
    });
  });
});

describe('a question about the current plan', () => {
  it.each([
    ['When do I reach ₹1 Cr?', 'could reach ₹1 Cr in 25 years and 6 months, around Jul 2052.'],
    ['when will I reach 50 crore', 'would not reach ₹50 Cr within 40 years.'],
    ['what is the cost of waiting', '₹1.9 L less than starting now'],
    ['what if I wait 10 years', 'leaves no time to invest'],
    ['what is it in today’s money', 'worth ₹6.5 L in today’s money'],
    ['what will 1 crore be worth after 20 years of inflation', 'worth ₹31.2 L'],
    ['what is 50000 worth after 20 years of inflation', 'worth ₹15,590'],
    ['how much tax will I pay', '₹57,086, leaving ₹11.0 L'],
    ['Explain my plan', 'You would put in ₹6.0 L, and gains could add ₹5.6 L.'],
  ])('answers %p', (question, expected) => {
    expect(askQuestion(question).text).toContain(expected);
  });

  it('says what keeps the value of a goal after inflation', () => {
    const answer = askQuestion('what about inflation', {
      mode: 'goal',
      amount: 25_00_000,
      years: 12,
    });

    expect(answer.text).toContain('Keeping its value takes ₹50.3 L, or ₹15,700 a month.');
  });
});

describe('a goal with existing savings', () => {
  const goal = { mode: 'goal', amount: 1_00_00_000, years: 20, existingSavings: 5_00_000 };

  it('says that a monthly what-if omits the savings', () => {
    expect(askQuestion('4000 a month', goal).text).toContain('I left out the ₹5,00,000');
  });

  it('measures a monthly what-if against the target', () => {
    expect(askQuestion('5000 a month', goal).text).toContain('₹1 Cr in 25 years and 6 months');
  });

  it('asks for a target when the question is about doubling time', () => {
    expect(askQuestion('when will my money double', goal).kind).toBe('clarification');
  });
});

describe('any other question', () => {
  it.each([
    ['what is SIP actually, explain simply', /^A SIP/],
    ['what is a step-up SIP?', /^A step-up SIP/],
    ['xirr kya hai', /^XIRR/],
    ['how does compounding work', /^Compounding/],
    ['what is inflation', /^Inflation/],
    ['diffrence between lumpsum and sip', /^A lump sum.*A SIP/],
  ])('defines the term in %p', (question, expected) => {
    expect(askQuestion(question).text).toMatch(expected);
  });

  it.each([
    'which fund gave 25% returns in last 3 yrs',
    'suggest a mutual fund for 5000 monthly for 10 years',
    'should I buy HDFC flexi cap',
    'I have 10 lakh, where to invest',
  ])('declines %p', (question) => {
    expect(askQuestion(question).kind).toBe('declined');
  });

  it.each([
    'hello',
    'is this 12% guaranteed?',
    'what is a SIP folio',
    'tax on FD',
    'is gold good against inflation',
    'how is the market doing',
    '5000 हर साल',
    '',
  ])('lists what can be worked out for %p', (question) => {
    expect(askQuestion(question).kind).toBe('unsupported');
  });

  it('never shows an invalid number for shuffled words', () => {
    const wordArbitrary = fc.constantFrom(
      ...questions.flatMap(({ question }) => question.split(' ')),
    );
    const property = fc.property(fc.array(wordArbitrary), planInputsArbitrary, (words, inputs) => {
      expect(askQuestion(words.join(' '), inputs).text).not.toMatch(/NaN|Infinity|undefined|−₹|^$/);
    });

    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 2_000 });
  });
});

it.each([
  ['what if returns are 20%', '20% a year is optimistic.'],
  ['when do I reach 1 cr after tax', 'That is before inflation and tax.'],
])('qualifies the answer to %p', (question, expected) => {
  expect(askQuestion(question).text).toContain(expected);
});
