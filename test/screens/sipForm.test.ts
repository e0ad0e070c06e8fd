import { screen } from '@testing-library/react-native';
import { createTrackedSip, createTrackedSips } from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  buyPro,
  doubleTapButton,
  enterFieldValue,
  getButton,
  getField,
  openTab,
  pickDate,
  pressButton,
} from '../support/userActions';

const VALUE_LABEL = 'Current value (optional)';

async function pressAddSip(options?) {
  const app = await renderApp(options);
  await openTab('My SIPs');
  await pressButton('Add a SIP');
  return app;
}

describe('a new SIP', () => {
  let app;

  beforeEach(async () => {
    app = await pressAddSip();
    await enterFieldValue('Name', ' Holiday ');
    await enterFieldValue('Monthly amount', 'Rs.2,000/-');
  });

  it('previews what is invested', async () => {
    await pickDate('Start date', '2026-07-07');

    expect(screen.getByLabelText('Invested so far: ₹14,000')).toBeVisible();
  });

  it('is stored once on a double tap', async () => {
    await doubleTapButton('Save SIP');

    expect(await app.readStored('trackedSips')).toMatchObject([
      {
        name: 'Holiday',
        fundName: null,
        monthlyAmount: 2_000,
        startDate: '2027-01-08',
        currentValue: null,
      },
    ]);
  });

  it('stores a current value of 0 as a value', async () => {
    await pickDate('Start date', '2026-07-08');
    await enterFieldValue(VALUE_LABEL, '0');

    await pressButton('Save SIP');

    expect(await app.readStored('trackedSips')).toMatchObject([
      { currentValue: 0, currentValueAt: '2027-01-08' },
    ]);
  });

  it.each([
    ['1989-12-31', 'Pick a date from 1 Jan 1990 on.'],
    ['2032-01-09', 'Pick a date within the next 5 years.'],
  ])('refuses the start date %s', async (date, expectedError) => {
    await pickDate('Start date', date);

    await pressButton('Save SIP');

    expect(screen.getByText(expectedError)).toBeVisible();
  });

  it.each([
    ['Name', '', 'Enter a name.'],
    [VALUE_LABEL, '-5', 'The value can’t be negative.'],
    [VALUE_LABEL, '12,5', 'Enter an amount, such as 45,200.'],
    [VALUE_LABEL, '5000', 'Nothing was invested before 8 Jan 2027, so there is no value yet.'],
  ])('refuses a %s of "%s"', async (label, text, expectedError) => {
    await enterFieldValue(label, text);

    await pressButton('Save SIP');

    expect(screen.getByText(expectedError)).toBeVisible();
  });

  it('clamps the horizon with a note', async () => {
    await enterFieldValue('Horizon', '60');

    expect(getField('Horizon')).toHaveDisplayValue('40');
    expect(screen.getByText('The maximum is 40 years.')).toBeVisible();
  });

  it('keeps the last valid amount in place of text', async () => {
    await enterFieldValue('Monthly amount', 'abc');

    expect(getField('Monthly amount')).toHaveDisplayValue('2000');
  });

  it('keeps the form when the write fails', async () => {
    app.scenario.database = 'writesFail';

    await pressButton('Save SIP');

    expect(screen.getByText(/Couldn’t save the SIP/)).toBeOnTheScreen();
    expect(getField('Monthly amount')).toHaveDisplayValue('2000');
  });

  it('is kept when the user chooses to keep editing', async () => {
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(getField('Monthly amount')).toHaveDisplayValue('2000');
  });

  it('is discarded after a confirmation', async () => {
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByText('Add your first real SIP to track it.')).toBeVisible();
  });
});

describe('editing', () => {
  it.each([
    ['Name', 'Renamed', '2026-10-01'],
    [VALUE_LABEL, '13000', '2027-01-08'],
    [VALUE_LABEL, '', null],
  ])('setting %s to "%s" leaves currentValueAt at %s', async (label, text, currentValueAt) => {
    const sip = createTrackedSip({ currentValue: 6_600, currentValueAt: '2026-10-01' });
    const { readStored } = await renderApp({ trackedSips: [sip] });
    await openTab('My SIPs');
    await pressButton(/^Index fund/);
    await pressButton('Edit SIP');
    await enterFieldValue(label, text);

    await pressButton('Save SIP');

    expect(await readStored('trackedSips')).toMatchObject([{ id: sip.id, currentValueAt }]);
  });
});

describe('at the cap', () => {
  beforeEach(() => pressAddSip({ trackedSips: createTrackedSips(3) }));

  it('opens the Paywall before the form', () => {
    expect(screen.getByText(/You have used all 3 free SIPs/)).toBeVisible();
  });

  it('opens the form after a purchase', async () => {
    await buyPro();

    expect(getButton('Save SIP')).toBeVisible();
  });

  it('returns to the list without a purchase', async () => {
    await pressButton('Close');

    expect(screen.getByText('3 of 3 free SIPs')).toBeVisible();
  });
});
