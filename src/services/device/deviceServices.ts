import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createSqliteRepository } from '../../storage/sqlite/sqliteRepository';
import type { Services } from '../services';
import { createOnDeviceAssistant } from './assistant/onDeviceAssistant';
import { createStoreBilling } from './billing/storeBilling';
import { deviceDatabaseFile } from './deviceDatabaseFile';
import { deviceFiles } from './deviceFiles';
import { deviceFlagStorage } from './deviceFlagStorage';
import { createDialogTrackingPrompt } from './dialogTrackingPrompt';
import { createHouseAdBanner } from './houseAdBanner';
import { NativeDatePicker } from './NativeDatePicker';
import { systemTrackingPrompt } from './systemTrackingPrompt';

export function createDeviceServices(): Services {
  return {
    repository: createSqliteRepository(deviceDatabaseFile),
    flags: deviceFlagStorage,
    adBanner: createHouseAdBanner(),
    trackingPrompt: Platform.OS === 'ios' ? systemTrackingPrompt : createDialogTrackingPrompt(),
    billing: createStoreBilling(),
    assistant: createOnDeviceAssistant(deviceFlagStorage),
    files: deviceFiles,
    DatePicker: NativeDatePicker,
    createId: randomUUID,
  };
}
