import type {
  LanguageModelModule,
  MlKitAssistantModule,
} from '../../../../modules/on-device-assistant';
import type { FlagStorage } from '../../../../src/services/flagStorage';

export function createAppleModuleMock(): jest.Mocked<LanguageModelModule> {
  return {
    getModelStatus: jest.fn().mockResolvedValue('available'),
    generateText: jest.fn().mockResolvedValue({ code: 'success', text: 'Model reply' }),
    cancelGeneration: jest.fn().mockResolvedValue(undefined),
  };
}

export function createMlKitModuleMock(): jest.Mocked<MlKitAssistantModule> {
  return {
    ...createAppleModuleMock(),
    getModelStatus: jest.fn().mockResolvedValue('AVAILABLE'),
    isAiCoreInstalled: jest.fn().mockResolvedValue(true),
    openClient: jest.fn().mockResolvedValue(undefined),
    closeClient: jest.fn().mockResolvedValue(undefined),
    downloadModel: jest.fn().mockResolvedValue(true),
  };
}

export function createFlagStorageMock({ isOptedIn = false } = {}): jest.Mocked<FlagStorage> {
  const values = new Map([['assistantOptIn', isOptedIn]]);
  return {
    getFlag: jest.fn(async (key) => values.get(key) ?? false),
    setFlag: jest.fn(async (key, value) => {
      values.set(key, value);
    }),
    clearFlags: jest.fn(async () => values.clear()),
  };
}
