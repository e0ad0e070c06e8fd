import { createHouseAdBanner } from '../../src/services/device/houseAdBanner';
import type { AdBanner } from '../../src/services/adBanner';
import type { Services } from '../../src/services/services';
import { createPendingPromise, type Scenario } from '../scenario';
import { createFailingFiles, createFailingRepository } from './failures';
import { createFakeAssistant } from './fakeAssistant';
import { createFakeBilling } from './fakeBilling';
import { createFakeTrackingPrompt } from './fakeTrackingPrompt';

type BaseServices = Pick<Services, 'repository' | 'flags' | 'files' | 'DatePicker' | 'createId'>;

function createFakeAdBanner(scenario: Scenario): AdBanner {
  const { load, AdView } = createHouseAdBanner();
  return {
    AdView,
    async load(personalised) {
      if (scenario.ad === 'neverResolves') return createPendingPromise();
      return scenario.ad === 'loaded' ? load(personalised) : scenario.ad;
    },
  };
}

/** The services of the dev entry and of the tests. `scenario` decides every outcome. */
export function createFakeServices(scenario: Scenario, base: BaseServices) {
  return {
    ...base,
    repository: createFailingRepository(base.repository, scenario),
    files: createFailingFiles(base.files, scenario),
    adBanner: createFakeAdBanner(scenario),
    trackingPrompt: createFakeTrackingPrompt(scenario),
    billing: createFakeBilling(scenario),
    assistant: createFakeAssistant(scenario, base.flags),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
