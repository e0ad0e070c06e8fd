import { loadStores } from '../../src/state/stores';
import { createDeferred } from '../support/deferred';
import { createSavedPlan } from '../support/factories';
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
