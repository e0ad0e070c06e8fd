import { screen } from '@testing-library/react-native';
import { createTrackedSip } from '../support/factories';
import { advanceTime, renderApp, setAppState } from '../support/renderApp';
import {
  getButton,
  getField,
  openTab,
  pickDate,
  pressButton,
  typeInField,
} from '../support/userActions';

const STALE_VALUE = { currentValue: 6_600, currentValueAt: '2026-10-01' };

async function renderList(...sips) {
  const app = await renderApp({ trackedSips: sips.map(createTrackedSip) });
  await openTab('My SIPs');
  return app;
}

async function renderDetail(sip = {}) {
  const app = await renderList(sip);
  await pressButton(/^Index fund/);
  return app;
}

describe('the list', () => {
  it('says which SIPs the current value covers', async () => {
    await renderList(STALE_VALUE, {});

    expect(screen.getByText('For 1 of 2 SIPs, on ₹6,000 invested')).toBeVisible();
  });

  it.each([
    [{ startDate: '2027-01-08' }, '₹2,000 a month · First instalment today'],
    [{ startDate: '2027-06-01' }, '₹2,000 a month · Starts 1 Jun 2027'],
    [{ startDate: '2025-12-01', stepUpPct: 10 }, '₹2,200 a month · 14 of 120 instalments'],
    [STALE_VALUE, 'Value and gain as of 1 Oct 2026'],
    [{ startDate: '2015-01-08' }, 'Horizon ended in Jan 2025'],
    [{ stopDate: '2026-10-01' }, 'Stopped from 1 Oct 2026 · 3 instalments'],
  ])('describes %j as "%s"', async (sip, expected) => {
    await renderList(sip);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('counts the day’s instalment after midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 23, 59, 50));
    await renderList({});

    await advanceTime(10_000);

    expect(getButton(/invested ₹14,000/)).toBeVisible();
  });

  it('catches up with the date on return to the foreground', async () => {
    await renderList({});
    await setAppState('background');
    jest.setSystemTime(new Date(2027, 2, 1));

    await setAppState('active');

    expect(getButton(/invested ₹16,000/)).toBeVisible();
  });
});

describe('the detail view', () => {
  async function submitValue(text) {
    await pressButton('Add value');
    typeInField('Current value', text);
    await pressButton('Save value');
  }

  it('shows the gain after a value is entered', async () => {
    await renderDetail();

    await submitValue('₹12,600');

    expect(screen.getByLabelText('Gain %: +5.0%')).toBeVisible();
  });

  it('keeps the typed value when the write fails', async () => {
    const { scenario } = await renderDetail();
    scenario.database = 'writesFail';

    await submitValue('12600');

    expect(screen.getByText(/Couldn’t save the change/)).toBeOnTheScreen();
    expect(getField('Current value')).toHaveDisplayValue('12600');
  });

  it('asks for an update of a stale value', async () => {
    await renderDetail(STALE_VALUE);

    expect(screen.getByText(/Time for an update/)).toBeVisible();
  });

  it('dates a confirmed value today', async () => {
    await renderDetail(STALE_VALUE);
    await pressButton('Update value');

    await pressButton('Save value');

    expect(screen.getByText('Updated today')).toBeVisible();
  });

  it('shows XIRR from 12 months of history', async () => {
    await renderDetail({
      startDate: '2026-01-08',
      stopDate: '2026-01-09',
      currentValue: 2_200,
      currentValueAt: '2027-01-08',
    });

    expect(screen.getByText('XIRR +10.0%')).toBeVisible();
  });

  it('stops counting instalments from the stop date', async () => {
    await renderDetail();
    await pressButton('Mark as stopped');
    await pickDate('Stop date', '2026-10-08');

    await pressButton('Save stop date');

    expect(screen.getByLabelText('Invested: ₹6,000')).toBeVisible();
  });

  it.each([
    ['before the start', '2026-07-07', {}],
    ['that leaves a value with no instalment', '2026-07-08', STALE_VALUE],
  ])('refuses a stop date %s', async (_, date, sip) => {
    await renderDetail(sip);
    await pressButton('Mark as stopped');
    await pickDate('Stop date', date);

    await pressButton('Save stop date');

    expect(screen.getByText('This SIP starts on 8 Jul 2026. Pick a later date.')).toBeOnTheScreen();
  });

  it('undoes a stop', async () => {
    await renderDetail({ stopDate: '2026-10-08' });

    await pressButton('Remove stop date');

    expect(screen.getByLabelText('Invested: ₹12,000')).toBeVisible();
  });

  it('extends a horizon that has passed', async () => {
    await renderDetail({ startDate: '2015-01-08' });

    await pressButton('Extend to 17 years');

    expect(screen.getByLabelText('Expected return: 12% for 17 years')).toBeVisible();
  });

  it('returns to the list after a deletion', async () => {
    await renderDetail();

    await pressButton('Delete SIP');

    expect(screen.getByText('Add your first real SIP to track it.')).toBeVisible();
  });

  it('undoes a deletion', async () => {
    await renderDetail();
    await pressButton('Delete SIP');

    await pressButton('Undo');

    expect(getButton(/^Index fund/)).toBeVisible();
  });

  it('stays open when a deletion fails', async () => {
    const { scenario } = await renderDetail();
    scenario.database = 'writesFail';

    await pressButton('Delete SIP');

    expect(getButton('Delete SIP')).toBeVisible();
  });
});
