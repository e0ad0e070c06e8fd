import * as fc from 'fast-check';
import { KEYWORDS, splitKeywords } from '../../../src/lib/assistant/parser/keywords';
import { tokenizeText } from '../../../src/lib/assistant/parser/tokenize';
import { parseScenario } from '../../../src/lib/assistant/parseScenario';
import { getAmountLimit, INPUT_LIMITS, isWithinLimit } from '../../../src/lib/limits';
import questions from '../../fixtures/assistantQuestions.json';
import { planInputsArbitrary, PROPERTY_OPTIONS } from '../../support/arbitraries';
import { createPlanInputs } from '../../support/factories';

const GOAL = createPlanInputs({ mode: 'goal', amount: 1_00_00_000, years: 20 });
const LUMP_SUM = createPlanInputs({ mode: 'lumpsum', amount: 1_00_000 });
const STEP_UP = createPlanInputs({ mode: 'stepup', stepUpPct: 7 });

describe('parseScenario with the default inputs', () => {
  it.each(questions.filter(({ expected }) => expected))(
    'reads $question',
    ({ question, expected }) => {
      const { stepUpPct, ...otherInputs } = expected;

      const inputs = parseScenario(question, createPlanInputs());

      expect(inputs).toMatchObject(expected.mode === 'stepup' ? expected : otherInputs);
    },
  );

  it.each(questions.filter(({ expected }) => !expected))(
    'finds no scenario in $question',
    ({ question }) => {
      expect(parseScenario(question, createPlanInputs())).toBeNull();
    },
  );

  it.each(['', '   ', '???', '₹', 'constructor', 'मेरी SIP'])(
    'finds no scenario in %p',
    (question) => {
      expect(parseScenario(question, createPlanInputs())).toBeNull();
    },
  );

  it('turns inflation on at the stated rate', () => {
    const inputs = parseScenario('10k for 20 years with 7% inflation', createPlanInputs());

    expect(inputs).toMatchObject({ inflationOn: true, inflationPct: 7, returnPct: 12 });
  });

  it('counts a lump sum beside a target as existing savings', () => {
    const inputs = parseScenario(
      '3 lakh lumpsum now, need 50 lakh in 12 years',
      createPlanInputs(),
    );

    expect(inputs).toMatchObject({ mode: 'goal', amount: 50_00_000, existingSavings: 3_00_000 });
  });
});

describe('parseScenario in other modes', () => {
  it.each([
    ['I already have 5L', GOAL, { existingSavings: 5_00_000 }],
    ['what about 50 lakh', GOAL, { amount: 50_00_000 }],
    ['five more years', GOAL, { years: 25 }],
    ['what if I double my SIP', GOAL, { mode: 'sip', amount: 20_200 }],
    ['what if I invest 50k', LUMP_SUM, { amount: 50_000 }],
    ['what if I invest 8k a month', LUMP_SUM, { mode: 'sip', amount: 8_000 }],
    ['make it 8k a month', STEP_UP, { amount: 8_000 }],
    ['increase step up by 5%', STEP_UP, { stepUpPct: 12 }],
    ['reduce the step-up by 3%', STEP_UP, { stepUpPct: 4 }],
    ['step up 5% more', STEP_UP, { stepUpPct: 12 }],
    ['increase by 5% every year', STEP_UP, { stepUpPct: 5 }],
    ['normal sip instead', STEP_UP, { mode: 'sip' }],
    ['with 8% step up', GOAL, { stepUpPct: 8 }],
    ['without the step-up?', STEP_UP, { mode: 'sip' }],
  ])('changes only what %p states', (question, currentInputs, changes) => {
    expect(parseScenario(question, currentInputs)).toEqual({ ...currentInputs, ...changes });
  });

  it('does not step up a lump sum', () => {
    expect(parseScenario('what if I step up 10%', LUMP_SUM)).toBeNull();
  });

  it('clamps any stated values to the input limits', () => {
    const valueArbitrary = fc.integer({ min: 1, max: 400 });
    const property = fc.property(planInputsArbitrary, valueArbitrary, (currentInputs, value) => {
      const inputs = parseScenario(
        `${value} lakh one time for ${value} years at ${value}%`,
        currentInputs,
      );

      expect(isWithinLimit(inputs.amount, getAmountLimit(inputs.mode))).toBe(true);
      expect(isWithinLimit(inputs.years, INPUT_LIMITS.years)).toBe(true);
      expect(isWithinLimit(inputs.returnPct, INPUT_LIMITS.returnPct)).toBe(true);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('the keyword tables', () => {
  it.each(Object.entries(KEYWORDS))(
    'hold only %s keywords that the tokenizer can match',
    (tag, keywordList) => {
      const unmatchedKeywords = splitKeywords(keywordList).filter(
        (keyword) => !tokenizeText(keyword)[0]?.tags.includes(tag),
      );

      expect(unmatchedKeywords).toEqual([]);
    },
  );
});
