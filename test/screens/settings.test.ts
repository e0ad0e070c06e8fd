import { screen } from '@testing-library/react-native';
import { deviceFlagStorage } from '../../src/services/device/deviceFlagStorage';
import backupV1 from '../fixtures/backup-v1.json';
import {
  createChatMessage,
  createSavedPlan,
  createSavedPlans,
  createTrackedSip,
} from '../support/factories';
import { relaunchApp, renderApp } from '../support/renderApp';
import {
  buyPro,
  enterFieldValue,
  getButton,
  getField,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../support/userActions';

async function renderSettings(options?) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

describe('default inputs', () => {
  it('apply to an untouched calculator at once', async () => {
    await renderSettings();
    await enterFieldValue('Years', '25');

    await openTab('Calculate');

    expect(getField('Years')).toHaveDisplayValue('25');
  });

  it('leave an edited calculator alone', async () => {
    await renderApp();
    await enterFieldValue('Monthly amount', '6000');
    await openTab('Settings');
    await enterFieldValue('Years', '25');

    await openTab('Calculate');

    expect(getField('Years')).toHaveDisplayValue('10');
  });

  it('apply at the next launch', async () => {
    const app = await renderSettings();
    await enterFieldValue('Monthly amount', '8000');

    await relaunchApp(app);

    expect(getField('Monthly amount')).toHaveDisplayValue('₹8,000');
  });
});

it('switches to the dark theme', async () => {
  await renderSettings();

  await selectOption('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#DCE9F8' });
});

it('leaves a switch as it was when the write fails', async () => {
  await renderSettings({ scenario: { database: 'writesFail' } });

  await toggleSwitch('Celebrations');

  expect(screen.getByText(/Couldn’t save that setting/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Celebrations' })).toBeChecked();
});

describe('Delete all data', () => {
  async function requestDeletion(buttonName, scenario = {}) {
    const app = await renderSettings({
      savedPlans: [createSavedPlan()],
      trackedSips: [createTrackedSip()],
      chatMessages: [createChatMessage()],
      settings: { defaultYears: 25 },
      scenario,
    });
    await pressButton('Delete all data');
    await pressButton(buttonName);
    await openTab('Saved');
    return app;
  }

  it.each([
    ['Saved', 'House Fund'],
    ['My SIPs', 'Index fund'],
    ['Ask', 'What is a SIP?'],
  ])('empties %s', async (tab, text) => {
    await requestDeletion('Delete everything');

    await openTab(tab);

    expect(screen.queryByText(text)).toBeNull();
  });

  it('withdraws the opt-in to the model', async () => {
    await deviceFlagStorage.setFlag('assistantOptIn', true);

    await requestDeletion('Delete everything');

    expect(await deviceFlagStorage.getFlag('assistantOptIn')).toBe(false);
  });

  it('resets the calculator', async () => {
    await requestDeletion('Delete everything');

    await openTab('Calculate');

    expect(getField('Years')).toHaveDisplayValue('10');
  });

  it('clears the cached exports', async () => {
    const { files } = await requestDeletion('Delete everything');

    expect(files.clearCachedFiles).toHaveBeenCalled();
  });

  it.each([
    ['is not confirmed', 'Keep my data', {}],
    ['fails', 'Delete everything', { database: 'writesFail' }],
  ])('leaves everything when it %s', async (_, buttonName, scenario) => {
    await requestDeletion(buttonName, scenario);

    expect(getButton(/^House Fund/)).toBeVisible();
  });
});

describe('backup', () => {
  async function pickFile({ files }, text = JSON.stringify(backupV1)) {
    files.pickTextFile.mockResolvedValue({ byteCount: text.length, readText: async () => text });
    await pressButton(/^Restore a backup/);
  }

  it('moves a plan to another phone', async () => {
    const { files } = await renderSettings({ savedPlans: [createSavedPlan()] });
    await pressButton(/^Back up/);
    screen.unmount();

    await pickFile(await renderSettings(), files.shareText.mock.lastCall[0].text);
    await pressButton('Restore');
    await openTab('Saved');

    expect(getButton(/^House Fund/)).toBeVisible();
  });

  it('shows what the file holds before restoring', async () => {
    await pickFile(await renderSettings({ savedPlans: [backupV1.savedPlans[0]] }));

    expect(screen.getByText('4 saved plans')).toBeOnTheScreen();
    expect(screen.getByText('3 to add')).toBeOnTheScreen();
  });

  it('names the cause when it refuses a file', async () => {
    await pickFile(await renderSettings(), '{}');

    expect(screen.getByText('This file isn’t a Boond backup.')).toBeOnTheScreen();
  });

  it('opens the Paywall in place of passing a cap', async () => {
    const app = await renderSettings({ savedPlans: createSavedPlans(7) });
    await pickFile(app);

    await pressButton('Get Pro to restore');

    expect(screen.getByText(/This backup would take you past/)).toBeVisible();
    expect(await app.readStored('savedPlans')).toHaveLength(7);
  });

  it('continues after a purchase', async () => {
    const app = await renderSettings({ savedPlans: createSavedPlans(7) });
    await pickFile(app);
    await pressButton('Get Pro to restore');
    await buyPro();

    await pressButton('Restore');

    expect(await app.readStored('savedPlans')).toHaveLength(11);
  });

  it('says so when the restore fails', async () => {
    await pickFile(await renderSettings({ scenario: { database: 'writesFail' } }));

    await pressButton('Restore');

    expect(screen.getByText(/Couldn’t restore the backup/)).toBeOnTheScreen();
  });

  it.each([
    ['shareFails', /^Back up/, /Couldn’t create the backup/],
    ['pickFails', /^Restore a backup/, /Couldn’t read that file/],
  ])('shows an error when %s', async (files, buttonName, expectedError) => {
    await renderSettings({ scenario: { files } });

    await pressButton(buttonName);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});
