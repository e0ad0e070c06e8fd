import { createPendingPromise } from '../../../../dev/scenario';
import { createMlKitAssistant } from '../../../../src/services/device/assistant/mlKitAssistant';
import { createFlagStorageMock, createMlKitModuleMock } from './nativeModuleMocks';

function setUpAssistant() {
  const nativeModule = createMlKitModuleMock();
  const flags = createFlagStorageMock({ isOptedIn: true });
  return { nativeModule, assistant: createMlKitAssistant(nativeModule, flags) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('ML Kit availability', () => {
  it.each([
    ['AVAILABLE', 'available'],
    ['DOWNLOADABLE', 'downloadable'],
    ['DOWNLOADING', 'downloading'],
    ['UNAVAILABLE', 'notEligible'],
    ['unknown', 'notEligible'],
  ])('reports the status %s as %s', async (status, expected) => {
    const { assistant, nativeModule } = setUpAssistant();
    nativeModule.getModelStatus.mockResolvedValue(status);

    expect(await assistant.getAvailability()).toBe(expected);
  });

  it.each([
    [true, 'AVAILABLE'],
    [false, 'DOWNLOADABLE'],
  ])('resolves isAvailable with %s for the status %s', async (expected, status) => {
    const { assistant, nativeModule } = setUpAssistant();
    nativeModule.getModelStatus.mockResolvedValue(status);

    expect(await assistant.isAvailable()).toBe(expected);
  });

  it.each(['isAiCoreInstalled', 'openClient', 'getModelStatus'] as const)(
    'is notEligible when %s rejects',
    async (method) => {
      const { assistant, nativeModule } = setUpAssistant();
      nativeModule[method].mockRejectedValue(new Error('Native failure'));

      expect(await assistant.getAvailability()).toBe('notEligible');
    },
  );

  it('does not start a download', async () => {
    const { assistant, nativeModule } = setUpAssistant();
    nativeModule.getModelStatus.mockResolvedValue('DOWNLOADABLE');

    await assistant.getAvailability();

    expect(nativeModule.downloadModel).not.toHaveBeenCalled();
  });
});

describe('ML Kit downloadModel', () => {
  it.each([
    [true, 'downloaded'],
    [false, 'failed'],
  ])('reports the native result %s as %s', async (isCompleted, expected) => {
    const { assistant, nativeModule } = setUpAssistant();
    nativeModule.downloadModel.mockResolvedValue(isCompleted);

    expect(await assistant.downloadModel()).toBe(expected);
  });

  it('fails when the native call rejects', async () => {
    const { assistant, nativeModule } = setUpAssistant();
    nativeModule.downloadModel.mockRejectedValue(new Error('Native failure'));

    expect(await assistant.downloadModel()).toBe('failed');
  });

  it('fails after 30 minutes', async () => {
    const { assistant, nativeModule } = setUpAssistant();
    nativeModule.downloadModel.mockReturnValue(createPendingPromise());

    const download = assistant.downloadModel();
    await jest.advanceTimersByTimeAsync(1_800_000);

    expect(await download).toBe('failed');
  });
});

describe('ML Kit ask', () => {
  it('returns the reply', async () => {
    const { assistant } = setUpAssistant();

    expect(await assistant.ask('Prompt')).toEqual({ status: 'answered', text: 'Model reply' });
  });

  it.each([
    ['REQUEST_PROCESSING_ERROR', 4, 'refused'],
    ['RESPONSE_GENERATION_ERROR', 15, 'refused'],
    ['RESPONSE_PROCESSING_ERROR', 11, 'refused'],
    ['BUSY', 9, 'busy'],
    ['PER_APP_BATTERY_USE_QUOTA_EXCEEDED', 27, 'busy'],
    ['BACKGROUND_USE_BLOCKED', 30, 'busy'],
    ['NOT_AVAILABLE', 8, 'unavailable'],
    ['NOT_ENOUGH_DISK_SPACE', 501, 'unavailable'],
    ['NEEDS_SYSTEM_UPDATE', 604, 'unavailable'],
    ['AICORE_INCOMPATIBLE', -101, 'unavailable'],
    ['REQUEST_TOO_LARGE', 12, 'modelError'],
    ['UNKNOWN', 0, 'modelError'],
  ])('reports the error %s (%i) as %s', async (_codeName, code, reason) => {
    const { assistant, nativeModule } = setUpAssistant();
    nativeModule.generateText.mockResolvedValue({ code });

    expect(await assistant.ask('Prompt')).toEqual({ status: 'failed', reason });
  });

  it('sends only the first of two overlapping requests', async () => {
    const { assistant, nativeModule } = setUpAssistant();

    await Promise.all([assistant.ask('First'), assistant.ask('Second')]);

    expect(nativeModule.generateText.mock.calls).toEqual([['First']]);
  });

  it('cancels the native request after 45 seconds', async () => {
    const { assistant, nativeModule } = setUpAssistant();
    nativeModule.generateText.mockReturnValue(createPendingPromise());

    void assistant.ask('Prompt');
    await jest.advanceTimersByTimeAsync(45_000);

    expect(nativeModule.cancelGeneration).toHaveBeenCalledTimes(1);
  });
});
