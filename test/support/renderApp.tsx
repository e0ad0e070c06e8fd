import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AppState } from 'react-native';
import { BrowserDatePicker } from '../../dev/browser/BrowserDatePicker';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createScenario } from '../../dev/scenario';
import { App } from '../../src/App';
import { DEFAULT_SETTINGS } from '../../src/lib/defaults';
import { deviceFlagStorage } from '../../src/services/device/deviceFlagStorage';
import { createInMemoryRepository } from './inMemoryRepository';

const appStateListeners = new Set();

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
  await AsyncStorage.clear();

  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  // The app logs each failure that a test injects.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setAppState(state: string) {
  return act(async () => {
    AppState.currentState = state;
    for (const listener of appStateListeners) listener(state);
  });
}

/** Calls the last listener that the mock `addListener` received for `eventName`. */
export function emitMockedEvent(addListener, eventName: string, payload?) {
  const [, listener] = addListener.mock.calls.findLast(([name]) => name === eventName);
  act(() => void listener(payload));
}

/** `scenario` overrides the fakes' outcomes. The other options are the stored data. */
export function createTestApp({ scenario: overrides, settings, ...rows } = {}) {
  const scenario = createScenario(overrides);
  const repository = createInMemoryRepository({
    settings: { ...DEFAULT_SETTINGS, ...settings },
    ...rows,
  });
  const files = {
    captureImage: jest.fn(async () => 'file:///card.png'),
    shareImage: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    pickTextFile: jest.fn(async () => null),
    clearCachedFiles: jest.fn(async () => {}),
  };
  const services = createFakeServices(scenario, {
    repository,
    files,
    flags: deviceFlagStorage,
    DatePicker: BrowserDatePicker,
    createId: randomUUID,
  });
  return {
    scenario,
    services,
    files,
    readStored: async (key) => (await repository.readAll())[key],
  };
}

export async function launchApp(app) {
  render(<App services={app.services} />);
  await advanceTime(0);
  return app;
}

/** Renders the whole app, with its real navigator, on 8 January 2027. */
export function renderApp(options?) {
  return launchApp(createTestApp(options));
}

export function relaunchApp(app) {
  screen.unmount();
  return launchApp(app);
}
