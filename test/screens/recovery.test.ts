import { screen } from '@testing-library/react-native';
import { createSavedPlan } from '../support/factories';
import { createTestApp, launchApp, renderApp } from '../support/renderApp';
import { getHeadline, pressButton } from '../support/userActions';

const UNREADABLE = { scenario: { database: 'unreadable' }, savedPlans: [createSavedPlan()] };

it('opens the app when Retry succeeds', async () => {
  const { scenario } = await renderApp(UNREADABLE);
  scenario.database = 'ok';

  await pressButton('Retry');

  expect(getHeadline()).toBeVisible();
});

it('says so when Retry fails', async () => {
  await renderApp(UNREADABLE);

  await pressButton('Retry');

  expect(screen.getByText('Your data still won’t open')).toBeVisible();
});

it('asks for an update when the database is newer than the app', async () => {
  await renderApp({ scenario: { database: 'newerVersion' } });

  expect(screen.getByText(/Update the app to open it/)).toBeVisible();
});

it.each([
  ['Keep my data', 1],
  ['Erase everything', 0],
])('answering the erase confirmation with "%s" leaves %d plans', async (buttonName, planCount) => {
  const { readStored } = await renderApp(UNREADABLE);
  await pressButton('Erase and start afresh');

  await pressButton(buttonName);

  expect(await readStored('savedPlans')).toHaveLength(planCount);
});

it('recovers from a render error on Try again', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const app = createTestApp();
  app.services.adBanner.AdView = () => {
    throw new Error('AdView failed to render');
  };
  await launchApp(app);
  app.scenario.ad = 'failed';

  await pressButton('Try again');

  expect(getHeadline()).toBeVisible();
});
