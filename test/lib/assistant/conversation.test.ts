import { computeAnswer } from '../../../src/lib/assistant/computeAnswer';
import {
  createChatMessage,
  createPlanInputs,
  createSavedPlan,
  createTrackedSip,
} from '../../support/factories';
import { createContext } from './createContext';

/** The answer to the last of `questions`. */
function askInSequence(...questions: string[]) {
  const chatMessages = [];
  for (const question of questions) {
    const { text, scenarioInputs } = computeAnswer(question, createContext({ chatMessages }));
    chatMessages.push(
      createChatMessage({ text: question }),
      createChatMessage({ role: 'assistant', text, scenarioInputs }),
    );
  }
  return chatMessages.at(-1);
}

describe('a thread', () => {
  it('builds a follow-up on the previous scenario', () => {
    const answer = askInSequence('10k for 20 years', 'and for 25 years?');

    expect(answer.scenarioInputs).toMatchObject({ amount: 10_000, years: 25 });
  });

  it('applies a what-if without an amount to the plan just described', () => {
    const answer = askInSequence('need 2 cr in 15 years', 'what if I already have 10 lakh saved?');

    expect(answer.text).toContain('₹28,800 a month');
  });

  it('keeps the scenario across a definition', () => {
    const answer = askInSequence('10k for 20 years', 'what is XIRR', 'and at 10%?');

    expect(answer.scenarioInputs).toMatchObject({ amount: 10_000, years: 20, returnPct: 10 });
  });

  it.each(['Explain my plan', 'When do I reach ₹1 Cr?'])(
    'returns to the current plan for %p',
    (question) => {
      expect(askInSequence('10k for 20 years', question).scenarioInputs.amount).toBe(5_000);
    },
  );

  it.each([
    ['5 lakh for 8 years', 'one time', { mode: 'lumpsum', amount: 5_00_000, years: 8 }],
    ['5 lakh for 8 years', 'target', { mode: 'goal', amount: 5_00_000, years: 8 }],
    ['5 lakh for 8 years', 'monthly', { mode: 'sip', amount: 5_00_000, years: 8 }],
    ['8k for 15 or 20 years', '20 years', { amount: 8_000, years: 20 }],
    ['what if I wait 6 months', '1 year', { years: 9 }],
    ['10k for 18 months', '2 years', { amount: 10_000, years: 2 }],
    ['I earn 80k, can invest 20% for 15 years', '16k a month', { returnPct: 12, years: 15 }],
    ['what if I step up', '8%', { mode: 'stepup', stepUpPct: 8, returnPct: 12 }],
  ])('completes %p with the reply %p', (question, reply, expected) => {
    expect(askInSequence(question, reply).scenarioInputs).toMatchObject(expected);
  });

  it.each([
    [['what if I wait 2 years', 'and 3 years?'], 'Waiting 3 years leaves 7 years'],
    [['when do I reach 1 cr', 'and 2 cr?'], '₹2 Cr in 31 years and 1 month'],
    [['when do I reach 1 cr', 'and 2 cr?', 'with 10k?'], '₹2 Cr in 25 years and 6 months'],
  ])('keeps the topic through %p', (questions, expected) => {
    expect(askInSequence(...questions).text).toContain(expected);
  });

  it('defines a term that a clarifying question used', () => {
    expect(askInSequence('5 lakh for 8 years', 'what is lump sum').text).toMatch(/^A lump sum/);
  });

  it('answers a new question that ignores a clarification', () => {
    expect(askInSequence('5 lakh for 8 years', 'what is SIP').text).toMatch(/^A SIP/);
  });
});

describe('saved plans', () => {
  const context = createContext({
    savedPlans: [
      createSavedPlan({ name: 'Car', amount: 3_000 }),
      createSavedPlan({ name: 'Car 2030', amount: 8_000 }),
      createSavedPlan({ name: 'Retirement', returnPct: 9 }),
      createSavedPlan({ name: 'My SIP', amount: 700 }),
    ],
  });

  it('returns only the inputs of the plan with the longest matching name', () => {
    expect(computeAnswer('show car 2030', context).scenarioInputs).toEqual(
      createPlanInputs({ amount: 8_000 }),
    );
  });

  it('applies a what-if to the named plan', () => {
    expect(computeAnswer('Car for 4 years?', context).scenarioInputs).toMatchObject({
      amount: 3_000,
      years: 4,
    });
  });

  it('ignores a name in a complete scenario', () => {
    expect(
      computeAnswer('need 2 cr for retirement in 25 years', context).scenarioInputs.returnPct,
    ).toBe(12);
  });

  it('ignores a name in a question on another subject', () => {
    expect(computeAnswer('is NPS good for retirement', context).kind).toBe('unsupported');
  });

  it('ignores an unquoted name made of keywords', () => {
    expect(computeAnswer('what if I double my SIP', context).scenarioInputs.amount).toBe(10_000);
  });

  it('counts the plans', () => {
    expect(computeAnswer('show my saved plans', context).text).toContain('You have 4 saved plans.');
  });
});

describe('a plan name', () => {
  function askWithPlan(name: string, question: string, trackedSips = []) {
    const savedPlans = [createSavedPlan({ name })];
    return computeAnswer(question, createContext({ savedPlans, trackedSips })).text;
  }

  it.each([
    ['SIP', 'explain my SIP plan'],
    ['10k plan', 'my 10k plan at 10%'],
    ['Dream', 'explain Dream'],
    ['Riser', 'Riser for 20 years'],
    ['Goa', 'my goal for Goa'],
    ['घर', 'explain घर'],
  ])('%p is found in %p', (name, question) => {
    expect(askWithPlan(name, question)).toContain(`For “${name}”:`);
  });

  it.each([
    ['SIP', 'explain SIP'],
    ['My plan', 'Explain my plan'],
    ['Car', 'my car emi is 12k, what if I invest 8k'],
    ['घर', 'घरेलू खर्च'],
  ])('%p is not found in %p', (name, question) => {
    expect(askWithPlan(name, question)).not.toContain(`“${name}”`);
  });

  it('takes precedence over a SIP with the same name', () => {
    const trackedSips = [createTrackedSip({ name: 'House' })];

    expect(askWithPlan('House', 'Explain “House”', trackedSips)).toContain('For “House”:');
  });
});

describe('one tracked SIP', () => {
  function askWithSip(question: string, overrides = {}) {
    const trackedSips = [createTrackedSip({ name: 'Bike', ...overrides })];
    return computeAnswer(question, createContext({ trackedSips })).text;
  }

  it('gives a future start date', () => {
    expect(askWithSip('Bike', { startDate: '2027-06-01' })).toContain('starting on 1 Jun 2027');
  });

  it('projects from the entered value', () => {
    const text = askWithSip('Bike', {
      monthlyAmount: 10_000,
      startDate: '2019-01-08',
      currentValue: 11_00_000,
      currentValueAt: '2027-01-08',
    });

    expect(text).toContain('that value could grow to ₹16.7 L');
  });

  it('says that a what-if starts today', () => {
    expect(askWithSip('when will Bike reach 1 lakh')).toMatch(/^For a new SIP like “Bike”/);
  });

  it('says when a what-if used the calculator plan instead', () => {
    expect(askWithSip('what if I double my sips')).toMatch(/^For the plan in Calculate:/);
  });

  it('omits the monthly total once stopped', () => {
    expect(askWithSip('How are my SIPs doing?', { stopDate: '2026-10-01' })).not.toContain(
      'a month',
    );
  });

  it('omits a total projection below the entered value', () => {
    const text = askWithSip('How are my SIPs doing?', {
      startDate: '2010-01-01',
      currentValue: 15_00_000,
      currentValueAt: '2027-01-01',
    });

    expect(text).not.toContain('could grow');
  });
});

describe('tracked SIPs', () => {
  const valuedSip = createTrackedSip({
    name: 'Nifty 50',
    currentValue: 15_000,
    currentValueAt: '2027-01-08',
  });
  const context = createContext({ trackedSips: [createTrackedSip(), valuedSip] });

  it('totals the invested amounts', () => {
    expect(computeAnswer('How are my SIPs doing?', context).text).toContain('₹24,000 into 2 SIPs');
  });

  it('says how many SIPs the value covers', () => {
    expect(computeAnswer('How are my SIPs doing?', context).text).toContain(
      '₹15,000 (+25.0%), for 1 of 2 SIPs',
    );
  });

  it('describes one SIP by name', () => {
    expect(computeAnswer('how is nifty 50 doing', context).text).toContain(
      'worth ₹15,000 (+25.0%) on 8 Jan 2027, ahead of',
    );
  });

  it('applies a what-if to the named SIP', () => {
    expect(computeAnswer('what if I double Nifty 50', context).scenarioInputs.amount).toBe(4_000);
  });

  it('says how to add the first SIP', () => {
    expect(computeAnswer('How are my SIPs doing?', createContext()).text).toContain(
      'Add one in My SIPs.',
    );
  });
});
