import { createPendingPromise } from '../../../../dev/scenario';
import { createAppleAssistant } from '../../../../src/services/device/assistant/appleAssistant';
import { createAppleModuleMock } from './nativeModuleMocks';

const ANSWERED = { status: 'answered', text: 'Model reply' };

function setUpAssistant() {
  const nativeModule = createAppleModuleMock();
  return { nativeModule, assistant: createAppleAssistant(nativeModule) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Apple availability', () => {
  it.each([
    ['available', 'available'],
    ['deviceNotEligible', 'notEligible'],
    ['appleIntelligenceNotEnabled', 'notEnabled'],
    ['modelNotReady', 'downloading'],
    ['unsupportedOS', 'notEligible'],
    ['unknown', 'notEligible'],
  ])('reports the status %s as %s', async (status, expected) => {
    const { assistant, nativeModule } = setUpAssistant();
    nativeModule.getModelStatus.mockResolvedValue(status);

    expect(await assistant.getAvailability()).toBe(expected);
  });

  it('is notEligible after 10 seconds without a status', async () => {
    const { assistant, nativeModule } = setUpAssistant();
    nativeModule.getModelStatus.mockReturnValue(createPendingPromise());

    const availability = assistant.getAvailability();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await availability).toBe('notEligible');
  });

  it.each([
    ['downloaded', 'available'],
    ['failed', 'modelNotReady'],
  ])('reports a download as %s for the status %s', async (expected, status) => {
    const { assistant, nativeModule } = setUpAssistant();
    nativeModule.getModelStatus.mockResolvedValue(status);

    expect(await assistant.downloadModel()).toBe(expected);
  });

  it('has no opt-in', async () => {
    const { assistant } = setUpAssistant();

    await assistant.setOptedIn(true);

    expect(await assistant.isOptedIn()).toBe(false);
  });
});

describe('Apple ask', () => {
  it('returns the trimmed reply', async () => {
    const { assistant, nativeModule } = setUpAssistant();
    nativeModule.generateText.mockResolvedValue({ code: 'success', text: ' Model reply\n' });

    expect(await assistant.ask('Prompt')).toEqual(ANSWERED);
  });

  it.each([
    ['guardrailViolation', 'refused'],
    ['refusal', 'refused'],
    ['concurrentRequests', 'busy'],
    ['rateLimited', 'busy'],
    ['timeout', 'timeout'],
    ['assetsUnavailable', 'unavailable'],
    ['unsupportedOS', 'unavailable'],
    ['exceededContextWindowSize', 'modelError'],
    ['contextSizeExceeded', 'modelError'],
    ['unsupportedLanguageOrLocale', 'modelError'],
    ['unknown', 'modelError'],
  ])('reports the error %s as %s', async (code, reason) => {
    const { assistant, nativeModule } = setUpAssistant();
    nativeModule.generateText.mockResolvedValue({ code });

    expect(await assistant.ask('Prompt')).toEqual({ status: 'failed', reason });
  });

  it.each([' \n', null])('reports the empty reply %j as modelError', async (text) => {
    const { assistant, nativeModule } = setUpAssistant();
    nativeModule.generateText.mockResolvedValue({ code: 'success', text });

    expect(await assistant.ask('Prompt')).toEqual({ status: 'failed', reason: 'modelError' });
  });

  it('reports a rejected native call as modelError', async () => {
    const { assistant, nativeModule } = setUpAssistant();
    nativeModule.generateText.mockRejectedValue(new Error('Native failure'));

    expect(await assistant.ask('Prompt')).toEqual({ status: 'failed', reason: 'modelError' });
  });

  it('reports an overlapping request as busy', async () => {
    const { assistant } = setUpAssistant();

    const replies = await Promise.all([assistant.ask('First'), assistant.ask('Second')]);

    expect(replies).toEqual([ANSWERED, { status: 'failed', reason: 'busy' }]);
  });

  describe('after 45 seconds without a reply', () => {
    async function askUntilTimeout() {
      const { assistant, nativeModule } = setUpAssistant();
      nativeModule.generateText.mockReturnValueOnce(createPendingPromise());
      const reply = assistant.ask('Prompt');
      await jest.advanceTimersByTimeAsync(45_000);
      return { assistant, nativeModule, reply: await reply };
    }

    it('reports a timeout', async () => {
      const { reply } = await askUntilTimeout();

      expect(reply).toEqual({ status: 'failed', reason: 'timeout' });
    });

    it('cancels the native request', async () => {
      const { nativeModule } = await askUntilTimeout();

      expect(nativeModule.cancelGeneration).toHaveBeenCalledTimes(1);
    });

    it('accepts the next request', async () => {
      const { assistant } = await askUntilTimeout();

      expect(await assistant.ask('Prompt')).toEqual(ANSWERED);
    });
  });
});
