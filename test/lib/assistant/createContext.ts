import type { AssistantContext } from '../../../src/lib/assistant/types';
import { createPlanInputs } from '../../support/factories';

export function createContext(overrides: Partial<AssistantContext> = {}): AssistantContext {
  return {
    currentInputs: createPlanInputs(),
    savedPlans: [],
    trackedSips: [],
    chatMessages: [],
    currentDate: '2027-01-08',
    ...overrides,
  };
}
