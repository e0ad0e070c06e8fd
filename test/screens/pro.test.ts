import { act, screen } from '@testing-library/react-native';
import { createDeferred } from '../support/deferred';
import { createTrackedSips } from '../support/factories';
import {
  advanceTime,
  createTestApp,
  launchApp,
  renderApp,
  setAppState,
} from '../support/renderApp';
import {
  buyPro,
  doubleTapButton,
  getButton,
  getHeadline,
  openTab,
  pressButton,
  queryBanner,
} from '../support/userActions';

const BUY_LABEL = 'Get Pro for ₹299.00';
const PRO_SETTINGS = { isPro: true, proCheckedAt: '2026-12-01T00:00:00.000Z' };

async function renderPaywall(scenario = {}) {
  const app = await renderApp({ scenario });
  await pressButton(/^Ad: /);
  return app;
}

describe('the Paywall', () => {
  it('cannot sell before the price has loaded', async () => {
    await renderPaywall({ price: 'neverResolves' });

    expect(getButton('Getting the price…')).toBeDisabled();
  });

  it('loads the price on Retry', async () => {
    const { scenario } = await renderPaywall({ price: 'offline' });
    scenario.price = 'loaded';

    await pressButton('Retry');

    expect(getButton(BUY_LABEL)).toBeEnabled();
  });

  it.each([
    ['offline', /You seem to be offline/],
    ['notAllowed', /Purchases are turned off/],
    ['unverified', /couldn’t verify/],
    ['cancelled', /Nothing has changed/],
    ['pending', /Payment pending/],
  ])('explains the result %s without changing the settings', async (purchase, expectedText) => {
    const { readStored } = await renderPaywall({ purchase });

    await pressButton(BUY_LABEL);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(await readStored('settings')).toMatchObject({ isPro: false, proCheckedAt: null });
  });

  it.each([
    [{ purchase: 'alreadyOwned' }, BUY_LABEL],
    [{ restore: 'restored' }, 'Restore purchases'],
    [{ database: 'writesFail' }, BUY_LABEL],
  ])('unlocks Pro in the scenario %j', async (scenario, buttonName) => {
    await renderPaywall(scenario);

    await pressButton(buttonName);

    expect(screen.getByText('You’re Pro!')).toBeVisible();
  });

  it('unlocks Pro when a pending payment is approved', async () => {
    const { services } = await renderPaywall({ purchase: 'pending' });
    await pressButton(BUY_LABEL);

    await act(async () => services.billing.emitEntitlement('active'));

    expect(screen.getByText('You’re Pro!')).toBeVisible();
  });

  it('starts one purchase on a double tap', async () => {
    const { services } = await renderPaywall();
    jest.spyOn(services.billing, 'buyPro');

    await doubleTapButton(BUY_LABEL);

    expect(services.billing.buyPro).toHaveBeenCalledTimes(1);
  });

  it('keeps a purchase that completes after it was closed', async () => {
    const { services, readStored } = await renderPaywall();
    const purchase = createDeferred();
    services.billing.buyPro = () => purchase.promise;
    await pressButton(BUY_LABEL);
    await pressButton('Close');

    purchase.resolve({ status: 'purchased' });
    await advanceTime(0);

    expect(await readStored('settings')).toMatchObject({ isPro: true });
  });
});

it.each([
  ['nothingToRestore', /Nothing to restore/],
  ['offline', /You seem to be offline/],
])('reports the restore result %s in Settings', async (restore, expectedText) => {
  await renderApp({ scenario: { restore } });
  await openTab('Settings');

  await pressButton('Restore purchases');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('the entitlement check', () => {
  it('does not delay the first screen', async () => {
    await renderApp({ scenario: { entitlement: 'neverResolves' } });

    expect(getHeadline()).toBeVisible();
  });

  it.each(['unknown', 'pending', 'neverResolves'])(
    'keeps the last status on %s',
    async (entitlement) => {
      const { readStored } = await renderApp({ settings: PRO_SETTINGS, scenario: { entitlement } });

      expect(await readStored('settings')).toMatchObject(PRO_SETTINGS);
    },
  );

  it('records a refund on return to the foreground', async () => {
    const { scenario, readStored } = await renderApp({ settings: PRO_SETTINGS });
    await setAppState('background');
    scenario.entitlement = 'inactive';

    await setAppState('active');

    expect(await readStored('settings')).toMatchObject({
      isPro: false,
      proCheckedAt: new Date().toISOString(),
    });
  });

  it('hides nothing after a refund', async () => {
    await renderApp({
      settings: PRO_SETTINGS,
      scenario: { entitlement: 'inactive' },
      trackedSips: createTrackedSips(4),
    });

    await openTab('My SIPs');

    expect(screen.getAllByRole('button', { name: /^SIP \d/ })).toHaveLength(4);
  });

  it('does not overwrite a newer purchase', async () => {
    const app = createTestApp();
    const slowCheck = createDeferred();
    app.services.billing.isProActive = () => slowCheck.promise;
    await launchApp(app);
    await pressButton(/^Ad: /);
    await buyPro();

    slowCheck.resolve('inactive');
    await advanceTime(0);

    expect(queryBanner()).toBeNull();
  });
});
