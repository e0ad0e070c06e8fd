import type { LanguageModelModule } from '../../../../modules/on-device-assistant';
import type { Assistant, AssistantAvailability } from '../../assistant';
import { createReplyGenerator, waitForAvailability } from './languageModel';
import { parseModelStatus } from './modelCodes';

export function createAppleAssistant(nativeModule: LanguageModelModule): Assistant {
  function getAvailability(): Promise<AssistantAvailability> {
    return waitForAvailability(nativeModule.getModelStatus().then(parseModelStatus));
  }

  async function isAvailable(): Promise<boolean> {
    return (await getAvailability()) === 'available';
  }

  return {
    isAvailable,
    getAvailability,
    ask: createReplyGenerator(nativeModule),
    // iOS downloads the model itself; an app cannot start the download.
    downloadModel: async () => ((await isAvailable()) ? 'downloaded' : 'failed'),
    isOptedIn: () => Promise.resolve(false),
    setOptedIn: () => Promise.resolve(),
  };
}
