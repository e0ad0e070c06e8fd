import { createDialogTrackingPrompt } from '../../src/services/device/dialogTrackingPrompt';
import type { TrackingPrompt } from '../../src/services/trackingPrompt';
import type { TrackingStatus } from '../../src/types/models';
import type { Scenario } from '../scenario';

/** Answers a request with the scenario's status, or shows Android's real consent dialog. */
export function createFakeTrackingPrompt(scenario: Scenario): TrackingPrompt {
  const dialogPrompt = createDialogTrackingPrompt();
  let status: TrackingStatus = 'unasked';

  return {
    PromptView: dialogPrompt.PromptView,
    status: async () => (scenario.tracking === 'dialog' ? dialogPrompt.status() : status),
    async request() {
      status = scenario.tracking === 'dialog' ? await dialogPrompt.request() : scenario.tracking;
      return status;
    },
  };
}
