import { screen } from '@testing-library/react-native';
import { createDeferred } from '../support/deferred';
import { advanceTime, relaunchApp, renderApp } from '../support/renderApp';
import {
  askQuestion,
  doubleTapButton,
  getButton,
  getField,
  getHeadline,
  openTab,
  pressButton,
  pressElement,
  toggleSwitch,
  typeInField,
} from '../support/userActions';

const WHAT_IF = '10k for 20 years?';
const OPEN_QUESTION = 'Any tips to stay calm?';
const COMPUTED_ANSWER = /^₹10,000 a month for 20 years at 12% could grow to ₹99.9 lakh/;

async function renderAsk(scenario = {}) {
  const app = await renderApp({ scenario });
  await openTab('Ask');
  return app;
}

describe('an answer', () => {
  it('is phrased by the model', async () => {
    await renderAsk();

    await askQuestion(WHAT_IF);

    expect(screen.getByLabelText(/^Good question! .*₹99.9 lakh/)).toBeVisible();
  });

  it('carries the estimates note', async () => {
    await renderAsk();

    await pressButton('When do I reach ₹1 crore?');

    expect(screen.getByText('Estimates, not financial advice.')).toBeVisible();
  });

  it.each([
    { model: 'notEligible' },
    { reply: 'inventedFigure' },
    { reply: 'refused' },
    { reply: 'busy' },
    { reply: 'timeout' },
  ])('comes from the calculator in the scenario %j', async (scenario) => {
    await renderAsk(scenario);

    await askQuestion(WHAT_IF);

    expect(screen.getByLabelText(COMPUTED_ANSWER)).toBeVisible();
    expect(screen.getByText('From the calculator')).toBeVisible();
  });

  it('opens a follow-up’s scenario in Calculate', async () => {
    await renderAsk();
    await askQuestion(WHAT_IF);
    await askQuestion('and for 25 years?');

    await pressElement(screen.getAllByRole('button', { name: 'Open in Calculate' })[0]);

    expect(getHeadline()).toHaveTextContent('Value in 25 years₹1.90 Cr');
  });
});

describe('a question', () => {
  it('cannot be blank', async () => {
    await renderAsk();

    typeInField('Your question', '   ');

    expect(getButton('Send')).toBeDisabled();
  });

  it('leaves the box once it is sent', async () => {
    await renderAsk();

    await askQuestion(WHAT_IF);

    expect(getField('Your question')).toHaveDisplayValue('');
  });

  it('is sent once on a double tap', async () => {
    const { readStored } = await renderAsk();

    await doubleTapButton('Explain my plan');

    expect(await readStored('chatMessages')).toMatchObject([
      { role: 'user' },
      { role: 'assistant' },
    ]);
  });

  it('stays in the box when it cannot be stored', async () => {
    await renderAsk({ database: 'writesFail' });

    await askQuestion(WHAT_IF);

    expect(getField('Your question')).toHaveDisplayValue(WHAT_IF);
  });

  it('can be retried after the model fails', async () => {
    const { scenario } = await renderAsk({ reply: 'modelError' });
    await askQuestion(OPEN_QUESTION);
    scenario.reply = 'answered';

    await pressButton('Retry');

    expect(screen.getByLabelText(/^Good question!/)).toBeVisible();
  });

  it('offers Retry after the app was closed before the answer', async () => {
    const app = await renderAsk({ reply: 'neverResolves' });
    await askQuestion(WHAT_IF);

    await relaunchApp(app);
    await openTab('Ask');

    expect(getButton('Retry')).toBeVisible();
  });
});

describe('clearing', () => {
  async function clearChat() {
    await pressButton('Clear chat');
    await pressButton('Clear');
  }

  async function deleteAllData() {
    await openTab('Settings');
    await pressButton('Delete all data');
    await pressButton('Delete everything');
  }

  it.each([clearChat, deleteAllData])('%p drops a pending reply', async (clearMessages) => {
    const { services, readStored } = await renderAsk();
    const reply = createDeferred();
    services.assistant.ask = () => reply.promise;
    await askQuestion(WHAT_IF);
    await clearMessages();

    reply.resolve({ status: 'answered', text: 'A late reply.' });
    await advanceTime(0);

    expect(await readStored('chatMessages')).toEqual([]);
  });

  it('keeps the thread when the write fails', async () => {
    const { scenario } = await renderAsk();
    await askQuestion(WHAT_IF);
    scenario.database = 'writesFail';

    await clearChat();

    expect(screen.getByText(WHAT_IF)).toBeVisible();
  });
});

describe('the model', () => {
  const OPT_IN_LABEL = 'Use this phone’s AI model';

  async function acceptOptIn() {
    await renderAsk({ model: 'optInRequired' });
    await pressButton(OPT_IN_LABEL);
    await toggleSwitch('I am 18 or over');
    await pressButton('Turn on');
  }

  it('cannot be turned on without the age confirmation', async () => {
    await renderAsk({ model: 'optInRequired' });

    await pressButton(OPT_IN_LABEL);

    expect(getButton('Turn on')).toBeDisabled();
  });

  it('is used after the opt-in', async () => {
    await acceptOptIn();

    await askQuestion(WHAT_IF);

    expect(screen.getByText('Worded by this phone’s AI model')).toBeVisible();
  });

  it('can be turned off in Settings', async () => {
    await acceptOptIn();
    await openTab('Settings');

    await pressButton(/^This phone’s AI model/);
    await openTab('Ask');

    expect(getButton(OPT_IN_LABEL)).toBeVisible();
  });

  it('is downloaded on the user’s press', async () => {
    await renderAsk({ model: 'downloadable' });

    await pressButton('Download the model');

    expect(screen.queryByText(/^The AI model/)).toBeNull();
  });

  it('offers the download again after a failure', async () => {
    await renderAsk({ model: 'downloadable', download: 'failed' });

    await pressButton('Download the model');

    expect(screen.getByText(/Couldn’t download/)).toBeOnTheScreen();
    expect(getButton('Download the model')).toBeVisible();
  });
});
