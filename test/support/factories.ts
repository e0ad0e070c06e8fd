import { randomUUID } from 'node:crypto';
import type { BackupData } from '../../src/lib/backup/backupFile';
import { DEFAULT_PREFERENCES } from '../../src/lib/defaults';
import type { ChatMessage, PlanInputs, SavedPlan, TrackedSip } from '../../src/types/models';

const CREATED_AT = '2027-01-05T12:00:00.000Z';

export function createPlanInputs(overrides: Partial<PlanInputs> = {}): PlanInputs {
  return {
    mode: 'sip',
    amount: 5_000,
    returnPct: 12,
    years: 10,
    stepUpPct: 10,
    inflationOn: false,
    inflationPct: 6,
    existingSavings: 0,
    ...overrides,
  };
}

export function createSavedPlan(overrides: Partial<SavedPlan> = {}): SavedPlan {
  return {
    ...createPlanInputs(),
    id: randomUUID(),
    name: 'House Fund',
    finalValue: 11_61_695,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createTrackedSip(overrides: Partial<TrackedSip> = {}): TrackedSip {
  return {
    id: randomUUID(),
    name: 'Index fund',
    fundName: null,
    monthlyAmount: 2_000,
    startDate: '2026-07-08',
    stopDate: null,
    stepUpPct: 0,
    returnPct: 12,
    horizonYears: 10,
    currentValue: null,
    currentValueAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createChatMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: randomUUID(),
    role: 'user',
    text: 'What is a SIP?',
    scenarioInputs: null,
    answerSource: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createBackupData(overrides: Partial<BackupData> = {}): BackupData {
  return { preferences: DEFAULT_PREFERENCES, savedPlans: [], trackedSips: [], ...overrides };
}

/** Plans named "Plan 1" to "Plan `count`". */
export function createSavedPlans(count: number): SavedPlan[] {
  return Array.from({ length: count }, (_, index) =>
    createSavedPlan({ name: `Plan ${index + 1}` }),
  );
}

/** SIPs named "SIP 1" to "SIP `count`". */
export function createTrackedSips(count: number): TrackedSip[] {
  return Array.from({ length: count }, (_, index) =>
    createTrackedSip({ name: `SIP ${index + 1}` }),
  );
}
