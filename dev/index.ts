import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { deviceDatabaseFile } from '../src/services/device/deviceDatabaseFile';
import { deviceFiles } from '../src/services/device/deviceFiles';
import { deviceFlagStorage } from '../src/services/device/deviceFlagStorage';
import { NativeDatePicker } from '../src/services/device/NativeDatePicker';
import { createSqliteRepository } from '../src/storage/sqlite/sqliteRepository';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { browserFiles } from './browser/browserFiles';
import { emulateFontScale } from './browser/emulateFontScale';
import { installPolyfills } from './browser/polyfills';
import { DevApp } from './DevApp';
import { createFakeServices } from './fakes/fakeServices';
import { addSampleData } from './sampleData';
import { createScenario } from './scenario';

const isBrowser = Platform.OS === 'web';
const query = isBrowser ? Object.fromEntries(new URLSearchParams(location.search)) : {};

if (isBrowser) installPolyfills();
if (query.fontScale) emulateFontScale(Number(query.fontScale));

const scenario = createScenario(query);
const services = createFakeServices(scenario, {
  repository: addSampleData(createSqliteRepository(deviceDatabaseFile), scenario),
  flags: deviceFlagStorage,
  files: isBrowser ? browserFiles : deviceFiles,
  DatePicker: isBrowser ? BrowserDatePicker : NativeDatePicker,
  createId: randomUUID,
});

registerRootComponent(() => createElement(DevApp, { services, scenario }));
