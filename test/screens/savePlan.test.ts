import { screen } from '@testing-library/react-native';
import { createSavedPlan, createSavedPlans } from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  buyPro,
  doubleTapButton,
  enterFieldValue,
  getButton,
  getField,
  openTab,
  pressButton,
  queryButton,
  savePlan,
  typeInField,
} from '../support/userActions';

describe('saving a plan', () => {
  it.each([
    ['  घर का सपना ', 'घर का सपना'],
    ['🏠'.repeat(40), '🏠'.repeat(40)],
  ])('stores "%s" as "%s"', async (text, name) => {
    const { readStored } = await renderApp();

    await savePlan(text);

    expect(await readStored('savedPlans')).toMatchObject([{ name, finalValue: 11_61_695 }]);
  });

  it('returns to Calculate with a toast', async () => {
    await renderApp();

    await savePlan('House Fund');

    expect(screen.getByText('Saved “House Fund”')).toBeOnTheScreen();
    expect(getButton('Year table')).toBeVisible();
  });

  it('fills in a suggested name', async () => {
    await renderApp();
    await pressButton('Save');

    await pressButton('Retirement');

    expect(getField('Plan name')).toHaveDisplayValue('Retirement');
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('refuses the name "%s"', async (name, expectedError) => {
    await renderApp();

    await savePlan(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('stores one row on a double tap', async () => {
    const { readStored } = await renderApp();
    await pressButton('Save');
    typeInField('Plan name', 'House Fund');

    await doubleTapButton('Save plan');

    expect(await readStored('savedPlans')).toHaveLength(1);
  });

  it('keeps the form when the write fails', async () => {
    await renderApp({ scenario: { database: 'writesFail' } });

    await savePlan('House Fund');

    expect(screen.getByText(/Couldn’t save the plan/)).toBeOnTheScreen();
    expect(getField('Plan name')).toHaveDisplayValue('House Fund');
  });

  it('continues after a purchase at the cap', async () => {
    await renderApp({ savedPlans: createSavedPlans(10) });
    await pressButton('Save');

    await buyPro();

    expect(getField('Plan name')).toBeOnTheScreen();
  });
});

describe('a reopened plan', () => {
  const goal = {
    mode: 'goal',
    amount: 50_00_000,
    existingSavings: 2_00_000,
    inflationOn: true,
    inflationPct: 4.5,
  };

  async function reopenPlan() {
    const plan = createSavedPlan({ ...goal, updatedAt: '2027-01-06T12:00:00.000Z' });
    const app = await renderApp({ savedPlans: [plan, ...createSavedPlans(9)] });
    await openTab('Saved');
    await pressButton(/^House Fund/);
    return app;
  }

  it('restores every input', async () => {
    await reopenPlan();

    expect(getField('Target')).toHaveDisplayValue('₹50,00,000');
    expect(getField('Already saved')).toHaveDisplayValue('₹2,00,000');
    expect(getField('Inflation (p.a.)')).toHaveDisplayValue('4.5%');
  });

  it('shows its name', async () => {
    await reopenPlan();

    expect(screen.getByRole('heading', { name: 'House Fund' })).toBeVisible();
  });

  it('offers no Update until it is edited', async () => {
    await reopenPlan();

    expect(queryButton('Update')).toBeNull();
  });

  it('can be updated at the cap', async () => {
    const { readStored } = await reopenPlan();
    await enterFieldValue('Years', '12');

    await pressButton('Update');

    const plans = (await readStored('savedPlans')).filter(({ name }) => name === 'House Fund');
    expect(plans).toMatchObject([{ ...goal, years: 12 }]);
  });

  it('still offers Update when the write fails', async () => {
    const { scenario } = await reopenPlan();
    await enterFieldValue('Years', '12');
    scenario.database = 'writesFail';

    await pressButton('Update');

    expect(screen.getByText(/Couldn’t update the plan/)).toBeOnTheScreen();
    expect(getButton('Update')).toBeVisible();
  });
});
