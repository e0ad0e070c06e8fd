import { createStore } from 'zustand';
import { toCalendarDate } from '../lib/format/dates';
import { logError } from '../lib/logError';
import { compareSavedPlans, compareTrackedSips } from '../lib/rows';
import type { Services } from '../services/services';
import type { StoredData } from '../storage/repository';
import type { PlanDetails, SipDetails } from '../types/models';
import { createCalculatorStore } from './calculatorStore';
import { createCelebrationStore } from './celebrationStore';
import { createChatStore } from './chatStore';
import { createCollectionStore } from './collectionStore';
import { createModelStore } from './modelStore';
import { createPurchaseStore } from './purchaseStore';
import { createSettingsStore } from './settingsStore';
import { createTrackingStore } from './trackingStore';

function createStores(services: Services, data: StoredData) {
  const { repository, createId } = services;
  const clock = createStore(() => ({ currentDate: toCalendarDate(new Date()) }));
  const settings = createSettingsStore(repository, data.settings);
  const { getCaps } = settings.getState();

  const celebration = createCelebrationStore(repository);
  const calculator = createCalculatorStore(data.settings, (previousInputs, nextInputs) => {
    celebration.getState().checkMilestones(previousInputs, nextInputs).catch(logError);
  });
  settings.subscribe((state) => calculator.getState().applyDefaults(state.settings));

  const plans = createCollectionStore<PlanDetails>({
    initialRows: data.savedPlans,
    compareRows: compareSavedPlans,
    createId,
    getMaxCount: () => getCaps().savedPlans,
    insertRow: repository.insertSavedPlan,
    updateRow: repository.updateSavedPlan,
    deleteRow: repository.deleteSavedPlan,
  });

  const sips = createCollectionStore<SipDetails>({
    initialRows: data.trackedSips,
    compareRows: compareTrackedSips,
    createId,
    getMaxCount: () => getCaps().trackedSips,
    insertRow: repository.insertTrackedSip,
    updateRow: repository.updateTrackedSip,
    deleteRow: repository.deleteTrackedSip,
  });

  const model = createModelStore(services.assistant);
  const chat = createChatStore(services, {
    initialMessages: data.chatMessages,
    isModelAvailable: () => model.getState().availability === 'available',
    getUserData: () => ({
      currentInputs: calculator.getState().inputs,
      savedPlans: plans.getState().rows,
      trackedSips: sips.getState().rows,
      currentDate: clock.getState().currentDate,
    }),
  });

  return {
    clock,
    settings,
    calculator,
    celebration,
    plans,
    sips,
    chat,
    model,
    purchase: createPurchaseStore(services.billing, settings),
    tracking: createTrackingStore(services.trackingPrompt, settings),
  };
}

export type Stores = ReturnType<typeof createStores>;

/** Opens the database and starts a session. Rejects if the stored data cannot be read. */
export async function loadStores(services: Services): Promise<Stores> {
  await services.repository.open();
  const data = await services.repository.readAll();
  services.repository.deleteSeenMilestones().catch(logError);
  return createStores(services, data);
}
