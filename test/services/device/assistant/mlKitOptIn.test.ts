import type { Assistant } from '../../../../src/services/assistant';
import { createMlKitAssistant } from '../../../../src/services/device/assistant/mlKitAssistant';
import { createFlagStorageMock, createMlKitModuleMock } from './nativeModuleMocks';

const ML_KIT_METHODS = ['openClient', 'getModelStatus', 'generateText', 'downloadModel'] as const;

function setUpAssistant({ isOptedIn = false } = {}) {
  const nativeModule = createMlKitModuleMock();
  const flags = createFlagStorageMock({ isOptedIn });
  const assistant = createMlKitAssistant(nativeModule, flags);

  function getCalledMlKitMethods() {
    return ML_KIT_METHODS.filter((method) => nativeModule[method].mock.calls.length > 0);
  }

  return { assistant, nativeModule, flags, getCalledMlKitMethods };
}

async function callEveryModelMethod(assistant: Assistant) {
  await assistant.isAvailable();
  await assistant.getAvailability();
  await assistant.downloadModel();
  await assistant.ask('Prompt');
}

describe('before opting in', () => {
  it.each([
    ['optInRequired', true],
    ['notEligible', false],
  ])('reports %s when isAiCoreInstalled is %s', async (expected, isInstalled) => {
    const { assistant, nativeModule } = setUpAssistant();
    nativeModule.isAiCoreInstalled.mockResolvedValue(isInstalled);

    expect(await assistant.getAvailability()).toBe(expected);
  });

  it('never calls ML Kit', async () => {
    const { assistant, getCalledMlKitMethods } = setUpAssistant();

    await callEveryModelMethod(assistant);

    expect(getCalledMlKitMethods()).toEqual([]);
  });

  it('fails a question as unavailable', async () => {
    const { assistant } = setUpAssistant();

    expect(await assistant.ask('Prompt')).toEqual({ status: 'failed', reason: 'unavailable' });
  });

  it('fails a download', async () => {
    const { assistant } = setUpAssistant();

    expect(await assistant.downloadModel()).toBe('failed');
  });

  it('treats an unreadable flag as not opted in', async () => {
    const { assistant, flags } = setUpAssistant();
    flags.getFlag.mockRejectedValue(new Error('Read failure'));

    expect(await assistant.getAvailability()).toBe('optInRequired');
  });
});

describe('opting in', () => {
  it('stores the flag', async () => {
    const { assistant, flags } = setUpAssistant();

    await assistant.setOptedIn(true);

    expect(await flags.getFlag('assistantOptIn')).toBe(true);
  });

  it('allows ML Kit calls', async () => {
    const { assistant, getCalledMlKitMethods } = setUpAssistant();
    await assistant.setOptedIn(true);

    await callEveryModelMethod(assistant);

    expect(getCalledMlKitMethods()).toEqual(ML_KIT_METHODS);
  });

  it('rejects when the flag cannot be stored', async () => {
    const { assistant, flags } = setUpAssistant();
    flags.setFlag.mockRejectedValue(new Error('Write failure'));

    await expect(assistant.setOptedIn(true)).rejects.toThrow('Write failure');
  });
});

describe('opting out', () => {
  it('closes the ML Kit client', async () => {
    const { assistant, nativeModule } = setUpAssistant({ isOptedIn: true });

    await assistant.setOptedIn(false);

    expect(nativeModule.closeClient).toHaveBeenCalledTimes(1);
  });

  it('stops ML Kit calls', async () => {
    const { assistant, getCalledMlKitMethods } = setUpAssistant({ isOptedIn: true });
    await assistant.setOptedIn(false);

    await callEveryModelMethod(assistant);

    expect(getCalledMlKitMethods()).toEqual([]);
  });

  it('also happens when the flags are cleared', async () => {
    const { assistant, flags } = setUpAssistant({ isOptedIn: true });
    await assistant.getAvailability();

    await flags.clearFlags();

    expect(await assistant.getAvailability()).toBe('optInRequired');
  });
});
