import { screen } from '@testing-library/react-native';
import { createSavedPlan, createSavedPlans } from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  getButton,
  getField,
  openTab,
  pressButton,
  pressElement,
  queryButton,
  savePlan,
  typeInField,
} from '../support/userActions';

const plan = createSavedPlan({ updatedAt: '2027-01-06T12:00:00.000Z' });

async function renderSaved(options = { savedPlans: [plan] }) {
  const app = await renderApp(options);
  await openTab('Saved');
  return app;
}

async function renamePlan(name) {
  await pressButton('Options for House Fund');
  await pressButton('Rename');
  typeInField('Plan name', name);
  await pressButton('Save name');
}

async function deletePlan() {
  await pressButton('Options for House Fund');
  await pressButton('Delete');
}

it('shows the empty text', async () => {
  await renderSaved({});

  expect(screen.getByText('No saved plans yet — save one from Calculate.')).toBeVisible();
});

it('shows how much of the free cap is used', async () => {
  await renderSaved({ savedPlans: createSavedPlans(7) });

  expect(screen.getByText('7 of 10 free plans')).toBeVisible();
});

it('renames a plan', async () => {
  await renderSaved();

  await renamePlan('Flat');

  expect(getButton('Flat, SIP, ₹11.6 lakh, updated 8 Jan 2027')).toBeVisible();
});

it('keeps the new name in the form when a rename fails', async () => {
  await renderSaved({ savedPlans: [plan], scenario: { database: 'writesFail' } });

  await renamePlan('Flat');

  expect(getField('Plan name')).toHaveDisplayValue('Flat');
});

describe('deleting', () => {
  it('works without a swipe', async () => {
    const { readStored } = await renderSaved();

    await deletePlan();

    expect(await readStored('savedPlans')).toEqual([]);
  });

  it('can be undone, even past the cap of a user who has lost Pro', async () => {
    const { readStored } = await renderSaved({ savedPlans: [plan, ...createSavedPlans(11)] });
    await deletePlan();

    await pressButton('Undo');

    expect(await readStored('savedPlans')).toContainEqual(plan);
  });

  it('stops offering Undo at the next addition', async () => {
    await renderSaved();
    await deletePlan();
    await openTab('Calculate');

    await savePlan('New car');

    expect(queryButton('Undo')).toBeNull();
  });

  it('keeps the row when the write fails', async () => {
    await renderSaved({ savedPlans: [plan], scenario: { database: 'writesFail' } });

    await deletePlan();

    expect(screen.getByText(/Couldn’t delete “House Fund”/)).toBeOnTheScreen();
    expect(getButton(/^House Fund/)).toBeVisible();
  });

  it('offers to retry a failed Undo', async () => {
    const { scenario, readStored } = await renderSaved();
    await deletePlan();
    scenario.database = 'writesFail';
    await pressButton('Undo');
    scenario.database = 'ok';

    await pressButton('Retry');

    expect(await readStored('savedPlans')).toEqual([plan]);
  });
});

describe('Compare', () => {
  const bonus = createSavedPlan({
    name: 'Bonus',
    mode: 'lumpsum',
    amount: 1_00_000,
    years: 5,
    finalValue: 1_76_234,
  });

  async function selectPlans(...names) {
    await renderSaved({
      savedPlans: [plan, bonus, ...createSavedPlans(2)],
      settings: { isPro: true },
    });
    await pressButton('Compare');
    for (const name of names) {
      await pressElement(screen.getByRole('checkbox', { name: new RegExp(`^${name},`) }));
    }
  }

  it('is not offered to a free user', async () => {
    await renderSaved({ savedPlans: [plan, bonus] });

    expect(queryButton('Compare')).toBeNull();
  });

  it('needs two plans', async () => {
    await selectPlans('Bonus');

    expect(getButton('Pick 2 or 3 plans')).toBeDisabled();
  });

  it('takes at most three plans', async () => {
    await selectPlans('Bonus', 'House Fund', 'Plan 1', 'Plan 2');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  });

  it.each([
    '“House Fund” ends ₹9.9 lakh ahead of “Bonus”, for ₹5.0 lakh more invested. It takes 5 years longer.',
    'Bonus could reach ₹1.8 lakh in 5 years. House Fund could reach ₹11.6 lakh in 10 years.',
    'Monthly: Bonus —, House Fund ₹5,000',
  ])('describes mixed modes and durations as "%s"', async (label) => {
    await selectPlans('Bonus', 'House Fund');

    await pressButton('Compare 2 plans');

    expect(screen.getByLabelText(label)).toBeVisible();
  });
});
