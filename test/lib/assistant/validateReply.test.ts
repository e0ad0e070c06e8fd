import { buildPrompt } from '../../../src/lib/assistant/buildPrompt';
import { computeAnswer } from '../../../src/lib/assistant/computeAnswer';
import { isReplyValid } from '../../../src/lib/assistant/validateReply';
import questions from '../../fixtures/assistantQuestions.json';
import { createContext } from './createContext';

const PROMPT =
  '₹5,000 a month for 10 years at 12% could grow to ₹11,61,695. Question: is my SBI SIP fine?';

describe('isReplyValid', () => {
  it.each([
    'Your ₹5,000 a month could grow to ₹11,61,695.',
    'Rs. 5000 could become about 11.6 lakh by 2037.',
    '5k for 120 months at 12% could reach ₹11.6 L.',
    'Your SBI SIP has 10 years to grow.',
    'Your ₹5,000 works 365 days a year.',
    'That is 120 monthly payments.',
    'The Nifty 500 and Section 112A are other topics.',
    'Equity Mutual Fund returns vary, as does the quantum of gains.',
    'Many investors stay for 5 years or more.',
    'A SIP buys units of a Mutual Fund.',
  ])('accepts %p', (reply) => {
    expect(isReplyValid(reply, PROMPT)).toBe(true);
  });

  it.each(['', ' \n '])('rejects the blank reply %p', (reply) => {
    expect(isReplyValid(reply, PROMPT)).toBe(false);
  });

  it.each([
    '₹12,00,000',
    '₹ 12',
    '₹2,050',
    '2,050',
    '**₹11.7 L**',
    'Rs.6000/-',
    'INR 6000',
    '60 rupees',
    '12 lakh',
    '11.6 crore',
    '1.2Cr',
    '7k',
    '11,61,700',
    '1200000',
    'twelve lakhs',
    '2 million',
    '2.5 mn',
    '2050 a month',
    '500 more',
    '50 लाख',
    '₹१२ लाख',
    '$5,000',
  ])('rejects the unsupplied figure %p', (figure) => {
    expect(isReplyValid(`It could grow to ${figure}.`, PROMPT)).toBe(false);
  });

  it.each(['At 15% it could grow to ₹11.6 L.', 'In 25 years it could grow to ₹11.6 L.'])(
    'rejects the altered input in %p',
    (reply) => {
      expect(isReplyValid(reply, PROMPT)).toBe(false);
    },
  );

  it.each([
    'Try HDFC for this.',
    'Parag Parikh’s scheme is popular.',
    'Consider the Sunrise Bluechip Fund.',
    'Move to SBI Small Cap Fund.',
  ])('rejects the unsupplied name in %p', (reply) => {
    expect(isReplyValid(reply, PROMPT)).toBe(false);
  });

  it('accepts every computed answer as a reply to its own prompt', () => {
    const context = createContext();

    const rejectedQuestions = questions.filter(({ question }) => {
      const answer = computeAnswer(question, context);
      return !isReplyValid(answer.text, buildPrompt(question, answer, context), answer.text);
    });

    expect(rejectedQuestions).toEqual([]);
  });
});

describe('isReplyValid with a computed answer', () => {
  const computedText = '₹10,000 a month for 20 years could grow to ₹99.9 L.';

  it.each([
    ['In 20 years, your 10k a month could become ₹99.9 lakh.', true],
    ['₹10,000 a month for 20 years could grow to ₹11.6 L.', false],
    ['You could get there in about 8 years.', false],
  ])('rates %p as valid: %s', (reply, expected) => {
    expect(isReplyValid(reply, `${PROMPT} ${computedText}`, computedText)).toBe(expected);
  });
});
