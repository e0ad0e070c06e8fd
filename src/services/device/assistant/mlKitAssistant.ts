import type {
  GenerationResult,
  MlKitAssistantModule,
} from '../../../../modules/on-device-assistant';
import { resolveWithTimeout } from '../../../lib/timeout';
import type { Assistant, AssistantAvailability } from '../../assistant';
import type { FlagStorage } from '../../flagStorage';
import { createReplyGenerator, waitForAvailability } from './languageModel';
import { MlKitErrorCode, parseModelStatus } from './modelCodes';

const DOWNLOAD_TIMEOUT_MS = 30 * 60_000;

export function createMlKitAssistant(
  nativeModule: MlKitAssistantModule,
  flags: FlagStorage,
): Assistant {
  // Not cached, because clearFlags can reset the flag at any time.
  function isOptedIn(): Promise<boolean> {
    return flags.getFlag('assistantOptIn').catch(() => false);
  }

  async function setOptedIn(value: boolean): Promise<void> {
    await flags.setFlag('assistantOptIn', value);
    if (value) return;
    nativeModule.closeClient().catch(() => {
      // The stored flag already prevents further ML Kit calls.
    });
  }

  /** The only code that initializes ML Kit. Resolves with whether the client is open. */
  async function openClientIfOptedIn(): Promise<boolean> {
    if (!(await isOptedIn())) return false;
    await nativeModule.openClient();
    return true;
  }

  async function queryAvailability(): Promise<AssistantAvailability> {
    if (!(await nativeModule.isAiCoreInstalled())) return 'notEligible';
    if (!(await openClientIfOptedIn())) return 'optInRequired';
    return parseModelStatus(await nativeModule.getModelStatus());
  }

  function getAvailability(): Promise<AssistantAvailability> {
    return waitForAvailability(queryAvailability());
  }

  async function generateText(prompt: string): Promise<GenerationResult> {
    if (!(await openClientIfOptedIn())) return { code: MlKitErrorCode.NOT_AVAILABLE };
    return nativeModule.generateText(prompt);
  }

  async function downloadModel(): Promise<'downloaded' | 'failed'> {
    const request = openClientIfOptedIn()
      .then((isOpen) => isOpen && nativeModule.downloadModel())
      .catch(() => false);
    return (await resolveWithTimeout(request, DOWNLOAD_TIMEOUT_MS, false))
      ? 'downloaded'
      : 'failed';
  }

  return {
    isAvailable: async () => (await getAvailability()) === 'available',
    getAvailability,
    ask: createReplyGenerator({
      generateText,
      cancelGeneration: () => nativeModule.cancelGeneration(),
    }),
    downloadModel,
    isOptedIn,
    setOptedIn,
  };
}
