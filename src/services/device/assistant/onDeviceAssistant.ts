import {
  appleAssistantModule,
  mlKitAssistantModule,
} from '../../../../modules/on-device-assistant';
import type { Assistant } from '../../assistant';
import type { FlagStorage } from '../../flagStorage';
import { createAppleAssistant } from './appleAssistant';
import { createMlKitAssistant } from './mlKitAssistant';

/** For a binary built without the native module, such as Expo Go. */
const ASSISTANT_WITHOUT_MODULE: Assistant = {
  isAvailable: () => Promise.resolve(false),
  getAvailability: () => Promise.resolve('notEligible'),
  ask: () => Promise.resolve({ status: 'failed', reason: 'unavailable' }),
  downloadModel: () => Promise.resolve('failed'),
  isOptedIn: () => Promise.resolve(false),
  setOptedIn: () => Promise.resolve(),
};

export function createOnDeviceAssistant(flags: FlagStorage): Assistant {
  if (appleAssistantModule) return createAppleAssistant(appleAssistantModule);
  if (mlKitAssistantModule) return createMlKitAssistant(mlKitAssistantModule, flags);
  return ASSISTANT_WITHOUT_MODULE;
}
