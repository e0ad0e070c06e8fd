import { loadStores } from '../../src/state/stores';
import { createDeferred } from '../support/deferred';
import { createSavedPlan, createSavedPlans } from '../support/factories';
import { createTestApp } from '../support/renderApp';

it('cannot undo a deletion after the next addition', async () => {
  const plan = createSavedPlan();
  const { plans } = await loadStores(createTestApp({ savedPlans: [plan] }).services);
  await plans.getState().deleteRow(plan);
  await plans.getState().addRow(createSavedPlan({ name: 'New car' }));

  await plans.getState().undoDeletion();

  expect(plans.getState().rows).toMatchObject([{ name: 'New car' }]);
});

it('keeps a purchase that the store reports during a slow restore', async () => {
  const { services } = createTestApp();
  const slowRestore = createDeferred();
  services.billing.restore = () => slowRestore.promise;
  const { purchase, settings } = await loadStores(services);
  const request = purchase.getState().runRequest('restore');
  await purchase.getState().applyEntitlement('active');

  slowRestore.resolve({ status: 'nothingToRestore' });
  await request;

  expect(settings.getState().settings.isPro).toBe(true);
});

it('keeps both of two overlapping edits of one row', async () => {
  const plan = createSavedPlan();
  const { services, readStored } = createTestApp({ savedPlans: [plan] });
  const { updateRow } = (await loadStores(services)).plans.getState();

  await Promise.all([updateRow(plan, { name: 'Flat' }), updateRow(plan, { years: 15 })]);

  expect(await readStored('savedPlans')).toMatchObject([{ name: 'Flat', years: 15 }]);
});

it('cannot pass the cap by undoing during an addition', async () => {
  const savedPlans = createSavedPlans(10);
  const { services, readStored } = createTestApp({ savedPlans });
  const { addRow, deleteRow, undoDeletion } = (await loadStores(services)).plans.getState();
  await deleteRow(savedPlans[0]);

  await Promise.all([addRow(createSavedPlan()), undoDeletion()]);

  expect(await readStored('savedPlans')).toHaveLength(10);
});
