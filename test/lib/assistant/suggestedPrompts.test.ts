import * as fc from 'fast-check';
import { computeAnswer } from '../../../src/lib/assistant/computeAnswer';
import { getSuggestedPrompts } from '../../../src/lib/assistant/suggestedPrompts';
import { PLAN_MODES } from '../../../src/types/models';
import { createInputsArbitrary, PROPERTY_OPTIONS } from '../../support/arbitraries';
import {
  createChatMessage,
  createPlanInputs,
  createSavedPlan,
  createTrackedSip,
} from '../../support/factories';
import { createContext } from './createContext';

const PLAN_NAMES = ['House Fund', 'SIP', 'Best fund', '1 Cr by 2040', 'घर', 'HDFC (wife)'];

function createContextArbitrary(mode) {
  return fc
    .record({
      currentInputs: createInputsArbitrary(mode),
      savedPlans: fc.shuffledSubarray(PLAN_NAMES.map((name) => createSavedPlan({ name }))),
      trackedSips: fc.subarray([createTrackedSip()]),
    })
    .map(createContext);
}

describe.each(PLAN_MODES)('getSuggestedPrompts in %s mode', (mode) => {
  function assertForContexts(assertion) {
    fc.assert(fc.property(createContextArbitrary(mode), assertion), PROPERTY_OPTIONS);
  }

  it('gives four to six prompts', () => {
    assertForContexts((context) => {
      expect([4, 5, 6]).toContain(new Set(getSuggestedPrompts(context)).size);
    });
  });

  it('gives only prompts that get a computed answer', () => {
    assertForContexts((context) => {
      const unansweredPrompts = getSuggestedPrompts(context).filter(
        (prompt) => computeAnswer(prompt, context).kind !== 'computed',
      );

      expect(unansweredPrompts).toEqual([]);
    });
  });

  it('gives prompts whose answers do not depend on the thread', () => {
    const context = createContext({ currentInputs: createPlanInputs({ mode, amount: 5_00_000 }) });
    const chatMessages = [
      createChatMessage({ role: 'assistant', scenarioInputs: createPlanInputs({ years: 33 }) }),
    ];
    const prompts = getSuggestedPrompts(context);

    const answers = prompts.map((prompt) => computeAnswer(prompt, { ...context, chatMessages }));

    expect(answers).toEqual(prompts.map((prompt) => computeAnswer(prompt, context)));
  });
});

describe('getSuggestedPrompts', () => {
  it('offers the SIP summary to a user who tracks one', () => {
    expect(getSuggestedPrompts(createContext({ trackedSips: [createTrackedSip()] }))).toContain(
      'How are my SIPs doing?',
    );
  });

  it('omits the SIP summary for a user who tracks none', () => {
    expect(getSuggestedPrompts(createContext())).not.toContain('How are my SIPs doing?');
  });

  it('names a saved plan', () => {
    expect(getSuggestedPrompts(createContext({ savedPlans: [createSavedPlan()] }))).toContain(
      'Explain “House Fund”',
    );
  });
});
