import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { getTrackingPermissionsAsync } from 'expo-tracking-transparency';
import { Platform } from 'react-native';
import { createDeviceServices } from '../../../src/services/device/deviceServices';
import { systemTrackingPrompt } from '../../../src/services/device/systemTrackingPrompt';
import { launchApp } from '../../support/renderApp';
import { createSqlJsFile } from '../../support/sqlJsFile';
import { getHeadline, queryBanner } from '../../support/userActions';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-tracking-transparency', () => ({ getTrackingPermissionsAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

it('opens the app on a result with a house ad', async () => {
  openDatabaseAsync.mockImplementation((await createSqlJsFile()).open);
  getTrackingPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

  await launchApp({ services: createDeviceServices() });

  expect(getHeadline()).toHaveTextContent(/₹11.6 L$/);
  expect(queryBanner()).toBeVisible();
});

describe('the tracking prompt', () => {
  it.each([
    [{ status: 'undetermined', granted: false }, 'unasked'],
    [{ status: 'denied', granted: false }, 'denied'],
    [{ status: 'granted', granted: true }, 'granted'],
  ])('reads the system response %j as %s', async (response, expected) => {
    getTrackingPermissionsAsync.mockResolvedValue(response);

    expect(await systemTrackingPrompt.status()).toBe(expected);
  });

  it('trusts the system’s "granted" only on iOS', async () => {
    getTrackingPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });

    const status = await createDeviceServices().trackingPrompt.status();

    expect(status).toBe(Platform.select({ ios: 'granted', android: 'unasked' }));
  });
});

describe('the date picker', () => {
  function renderPicker(onChange) {
    const { DatePicker } = createDeviceServices();
    render(<DatePicker value="2026-07-08" onChange={onChange} onClose={jest.fn()} />);
    return Platform.OS === 'ios' ? screen.root.props : DateTimePickerAndroid.open.mock.lastCall[0];
  }

  it('opens at local noon', () => {
    expect(renderPicker(jest.fn()).value).toEqual(new Date(2026, 6, 8, 12));
  });

  it.each([0, 23])('reports the local date of a pick at %d:30', (hour) => {
    const onChange = jest.fn();

    renderPicker(onChange).onValueChange({}, new Date(2024, 1, 29, hour, 30));

    expect(onChange).toHaveBeenCalledWith('2024-02-29');
  });
});
