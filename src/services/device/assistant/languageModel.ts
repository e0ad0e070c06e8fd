import type {
  GenerationResult,
  LanguageModelModule,
} from '../../../../modules/on-device-assistant';
import { resolveWithTimeout } from '../../../lib/timeout';
import type { AssistantAvailability, AssistantReply } from '../../assistant';
import { getFailureReason } from './modelCodes';

const AVAILABILITY_TIMEOUT_MS = 10_000;
/** Includes loading the model into memory on the first request. */
const GENERATION_TIMEOUT_MS = 45_000;

const REJECTED: GenerationResult = { code: 'rejected' };

/** Reports a timeout or a rejection of `request` as `notEligible`. */
export function waitForAvailability(
  request: Promise<AssistantAvailability>,
): Promise<AssistantAvailability> {
  return resolveWithTimeout(request, AVAILABILITY_TIMEOUT_MS, 'notEligible').catch(
    () => 'notEligible',
  );
}

/** Returns a function that generates one reply at a time and never rejects. */
export function createReplyGenerator(
  model: Pick<LanguageModelModule, 'generateText' | 'cancelGeneration'>,
): (prompt: string) => Promise<AssistantReply> {
  let isGenerating = false;

  return async (prompt) => {
    if (isGenerating) return { status: 'failed', reason: 'busy' };

    const request = model.generateText(prompt).catch(() => REJECTED);
    isGenerating = true;
    const result = await resolveWithTimeout(request, GENERATION_TIMEOUT_MS, null);
    isGenerating = false;

    if (result === null) {
      model.cancelGeneration().catch(() => {
        // The request then runs to its end, and its result is discarded.
      });
      return { status: 'failed', reason: 'timeout' };
    }
    const { code } = result;
    if (code !== 'success') return { status: 'failed', reason: getFailureReason(code) };
    const text = result.text?.trim();
    return text ? { status: 'answered', text } : { status: 'failed', reason: 'modelError' };
  };
}
