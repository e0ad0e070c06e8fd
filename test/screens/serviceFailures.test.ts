import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { advanceTime, createTestApp, launchApp, renderApp } from '../support/renderApp';
import { askQuestion, getButton, openTab, pressButton, toggleSwitch } from '../support/userActions';

function launchWithFailure(serviceName, methodName, scenario = {}) {
  const app = createTestApp({ scenario });
  app.services[serviceName] = {
    ...app.services[serviceName],
    [methodName]: () => Promise.reject(new Error(`${methodName} failed`)),
  };
  return launchApp(app);
}

it.each([
  ['repository', 'deleteSeenMilestones'],
  ['billing', 'isProActive'],
  ['adBanner', 'load'],
  ['trackingPrompt', 'status'],
  ['trackingPrompt', 'request'],
  ['assistant', 'isOptedIn'],
  ['assistant', 'getAvailability'],
])('still answers a question when %s.%s rejects', async (serviceName, methodName) => {
  await launchWithFailure(serviceName, methodName);
  await advanceTime(1_500);
  await openTab('Ask');

  await askQuestion('10k for 20 years');

  expect(screen.getByLabelText(/could grow to ₹99.9 lakh/)).toBeVisible();
});

it('offers Retry when assistant.ask rejects', async () => {
  await launchWithFailure('assistant', 'ask');
  await openTab('Ask');

  await askQuestion('10k for 20 years');

  expect(getButton('Retry')).toBeVisible();
});

it('shows an error when the opt-in cannot be stored', async () => {
  await launchWithFailure('assistant', 'setOptedIn', { model: 'optInRequired' });
  await openTab('Ask');
  await pressButton('Use this phone’s AI model');
  await toggleSwitch('I am 18 or over');

  await pressButton('Turn on');

  expect(screen.getByText(/Couldn’t turn on the model/)).toBeOnTheScreen();
});

it.each([
  ['flags', 'clearFlags'],
  ['files', 'clearCachedFiles'],
])('reports an incomplete deletion when %s.%s rejects', async (serviceName, methodName) => {
  await launchWithFailure(serviceName, methodName);
  await openTab('Settings');
  await pressButton('Delete all data');

  await pressButton('Delete everything');

  expect(screen.getByText(/some temporary files remain/)).toBeOnTheScreen();
});

it('withdraws ad consent even when the answer cannot be stored', async () => {
  await renderApp({ scenario: { tracking: 'dialog' } });
  await advanceTime(1_500);
  await pressButton('Allow');
  await openTab('Settings');
  await pressButton(/^Ad tracking/);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('setItem failed'));

  await pressButton('Decline');

  expect(getButton(/^Ad tracking, Declined/)).toBeVisible();
});
