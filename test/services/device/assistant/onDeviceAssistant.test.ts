import { createOnDeviceAssistant } from '../../../../src/services/device/assistant/onDeviceAssistant';
import {
  createAppleModuleMock,
  createFlagStorageMock,
  createMlKitModuleMock,
} from './nativeModuleMocks';

jest.mock('../../../../modules/on-device-assistant', () => ({}));

function createAssistantWithModules(modules: object) {
  const defaults = { appleAssistantModule: null, mlKitAssistantModule: null };
  Object.assign(jest.requireMock('../../../../modules/on-device-assistant'), defaults, modules);
  return createOnDeviceAssistant(createFlagStorageMock());
}

describe('createOnDeviceAssistant', () => {
  it('uses the Apple module when it is linked', async () => {
    const appleAssistantModule = createAppleModuleMock();

    await createAssistantWithModules({ appleAssistantModule }).ask('Prompt');

    expect(appleAssistantModule.generateText).toHaveBeenCalledWith('Prompt');
  });

  it('uses the ML Kit module when it is linked', async () => {
    const assistant = createAssistantWithModules({ mlKitAssistantModule: createMlKitModuleMock() });

    expect(await assistant.getAvailability()).toBe('optInRequired');
  });

  describe('without a native module', () => {
    it.each([
      ['isAvailable', false],
      ['getAvailability', 'notEligible'],
      ['downloadModel', 'failed'],
      ['isOptedIn', false],
    ] as const)('resolves %s with %s', async (method, expected) => {
      expect(await createAssistantWithModules({})[method]()).toBe(expected);
    });

    it('fails a question as unavailable', async () => {
      const reply = await createAssistantWithModules({}).ask('Prompt');

      expect(reply).toEqual({ status: 'failed', reason: 'unavailable' });
    });
  });
});
