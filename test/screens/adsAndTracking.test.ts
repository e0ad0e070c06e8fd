import { act, fireEvent, screen } from '@testing-library/react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { createTrackedSips } from '../support/factories';
import {
  advanceTime,
  createTestApp,
  launchApp,
  relaunchApp,
  renderApp,
  setAppState,
} from '../support/renderApp';
import {
  getButton,
  moveSlider,
  openTab,
  pressButton,
  queryBanner,
  queryButton,
} from '../support/userActions';

const WITH_DIALOG = { scenario: { tracking: 'dialog' } };

function showKeyboard() {
  for (const [eventName, listener] of KeyboardEvents.addListener.mock.calls) {
    if (eventName === 'keyboardWillShow') act(listener);
  }
}

async function answerPrompt(buttonName, options = {}) {
  const app = await renderApp({ ...WITH_DIALOG, ...options });
  await advanceTime(1_500);
  await pressButton(buttonName);
  return app;
}

describe('the banner', () => {
  it.each(['failed', 'timeout', 'neverResolves'])(
    'collapses when a reload ends in %s',
    async (ad) => {
      const { scenario } = await renderApp();
      scenario.ad = ad;

      await advanceTime(65_000);

      expect(queryBanner()).toBeNull();
    },
  );

  it('is never loaded for a Pro user', async () => {
    const app = createTestApp({ settings: { isPro: true } });
    jest.spyOn(app.services.adBanner, 'load');

    await launchApp(app);

    expect(app.services.adBanner.load).not.toHaveBeenCalled();
  });

  it('hides while the keyboard is open', async () => {
    await renderApp();

    showKeyboard();

    expect(queryBanner()).toBeNull();
  });

  it.each([
    ['Allow', 'Track every SIP you run'],
    ['Decline', 'Compare plans side by side'],
  ])('after %s shows a user with 3 SIPs "%s"', async (answer, expectedAd) => {
    await answerPrompt(answer, { trackedSips: createTrackedSips(3) });

    expect(getButton(`Ad: ${expectedAd}. Get Pro`)).toBeVisible();
  });

  it('explains why it was chosen', async () => {
    await answerPrompt('Allow');

    await pressButton('Why this ad?');

    expect(screen.getByText('It is personalised')).toBeOnTheScreen();
  });
});

describe('the tracking prompt', () => {
  it('waits 1.5 s after the first result', async () => {
    await renderApp(WITH_DIALOG);

    await advanceTime(1_499);

    expect(queryButton('Allow')).toBeNull();
  });

  it('waits while a slider is held', async () => {
    await renderApp(WITH_DIALOG);
    moveSlider('Years', 5);

    await advanceTime(5_000);

    expect(queryButton('Allow')).toBeNull();
  });

  it('waits while the user is typing', async () => {
    await renderApp(WITH_DIALOG);
    showKeyboard();

    await advanceTime(5_000);

    expect(queryButton('Allow')).toBeNull();
  });

  it('waits while the app is in the background', async () => {
    await renderApp(WITH_DIALOG);
    await setAppState('background');

    await advanceTime(5_000);

    expect(queryButton('Allow')).toBeNull();
  });

  it('is not shown again at the next launch', async () => {
    await relaunchApp(await answerPrompt('Decline'));

    await advanceTime(5_000);

    expect(queryButton('Allow')).toBeNull();
  });

  it('treats the back button as a refusal', async () => {
    const { readStored } = await renderApp(WITH_DIALOG);
    await advanceTime(1_500);

    fireEvent(getButton('Allow'), 'requestClose');
    await advanceTime(0);

    expect(await readStored('settings')).toMatchObject({ trackingStatus: 'denied' });
  });

  it('asks again on foreground if the system withheld its prompt', async () => {
    const { scenario, readStored } = await renderApp({ scenario: { tracking: 'unasked' } });
    await advanceTime(1_500);
    scenario.tracking = 'granted';

    await setAppState('background');
    await setAppState('active');
    await advanceTime(1_500);

    expect(await readStored('settings')).toMatchObject({ trackingStatus: 'granted' });
  });

  it('can be answered again from Settings', async () => {
    await answerPrompt('Allow');
    await openTab('Settings');
    await pressButton(/^Ad tracking, Allowed/);

    await pressButton('Decline');

    expect(getButton(/^Ad tracking, Declined/)).toBeVisible();
  });
});
