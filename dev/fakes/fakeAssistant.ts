import { COMPUTED_ANSWER_PREFIX } from '../../src/lib/assistant/buildPrompt';
import type { Assistant } from '../../src/services/assistant';
import type { FlagStorage } from '../../src/services/flagStorage';
import { createPendingPromise, type Scenario } from '../scenario';

function createCannedAnswer(prompt: string): string {
  const line = prompt.split('\n').find((text) => text.startsWith(COMPUTED_ANSWER_PREFIX));
  const answer = line?.slice(COMPUTED_ANSWER_PREFIX.length);
  return `Good question! ${answer ?? 'Small, regular instalments add up over time.'}`;
}

export function createFakeAssistant(scenario: Scenario, flags: FlagStorage): Assistant {
  const isOptedIn = () => flags.getFlag('assistantOptIn');

  async function getAvailability() {
    return scenario.model === 'optInRequired' && (await isOptedIn()) ? 'available' : scenario.model;
  }

  return {
    getAvailability,
    isAvailable: async () => (await getAvailability()) === 'available',
    isOptedIn,
    setOptedIn: (value) => flags.setFlag('assistantOptIn', value),

    async ask(prompt) {
      switch (scenario.reply) {
        case 'answered':
          return { status: 'answered', text: createCannedAnswer(prompt) };
        case 'inventedFigure':
          return { status: 'answered', text: 'You will have ₹7,77,777.' };
        case 'neverResolves':
          return createPendingPromise();
        default:
          return { status: 'failed', reason: scenario.reply };
      }
    },

    async downloadModel() {
      if (scenario.download === 'neverResolves') return createPendingPromise();
      if (scenario.download === 'downloaded') scenario.model = 'available';
      return scenario.download;
    },
  };
}
