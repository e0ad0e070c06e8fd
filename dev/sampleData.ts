import dayjs from 'dayjs';
import { createDefaultInputs, DEFAULT_PREFERENCES } from '../src/lib/defaults';
import { toCalendarDate } from '../src/lib/format/dates';
import { CRORE, getCaps, LAKH } from '../src/lib/limits';
import { createPlanDetails } from '../src/lib/plans';
import type { Repository } from '../src/storage/repository';
import type { PlanInputs, SipDetails } from '../src/types/models';
import type { Scenario } from './scenario';

function getPastDate(monthCount: number, dayCount = 0) {
  return toCalendarDate(dayjs().subtract(monthCount, 'month').subtract(dayCount, 'day'));
}

function createPlan(name: string, inputs: Partial<PlanInputs>) {
  return createPlanDetails(name, { ...createDefaultInputs(DEFAULT_PREFERENCES), ...inputs });
}

function createSip(
  name: string,
  monthlyAmount: number,
  startDate: string,
  details: Partial<SipDetails> = {},
): SipDetails {
  return {
    name,
    monthlyAmount,
    startDate,
    fundName: null,
    stopDate: null,
    stepUpPct: 0,
    returnPct: 12,
    horizonYears: 10,
    currentValue: null,
    currentValueAt: details.currentValue === undefined ? null : getPastDate(0),
    ...details,
  };
}

const SAMPLE_PLANS = [
  createPlan('House Fund', { amount: 15_000, years: 15 }),
  createPlan('Retire early', { mode: 'stepup', amount: 12_000, years: 15 }),
  createPlan('College', { mode: 'stepup', amount: 10_000, years: 12, returnPct: 11, stepUpPct: 5 }),
  createPlan('Diwali bonus', { mode: 'lumpsum', amount: 2 * LAKH }),
  createPlan('First crore', { mode: 'goal', amount: CRORE, years: 20 }),
];

const SAMPLE_SIPS = [
  createSip('Index fund', 10_000, getPastDate(36, -2), {
    horizonYears: 15,
    currentValue: 4_31_200,
  }),
  createSip('Tax saver', 5_000, getPastDate(24, -7), { currentValue: 1_32_600 }),
  createSip('Holiday', 2_000, getPastDate(6), { horizonYears: 5 }),
];

const LONGEST_NAME = 'Children’s higher education and weddings';
const LARGEST_TERMS = { stepUpPct: 50, returnPct: 30 };

const DATA_SETS = {
  sample: { plans: SAMPLE_PLANS, sips: SAMPLE_SIPS },
  atCap: {
    plans: [
      ...SAMPLE_PLANS,
      ...['New car', 'Wedding', 'Travel', 'Rainy day', 'Sabbatical'].map((name, index) =>
        createPlan(name, { years: index + 3 }),
      ),
    ],
    sips: SAMPLE_SIPS,
  },
  edgeCases: {
    plans: [
      createPlan(LONGEST_NAME, {
        ...LARGEST_TERMS,
        mode: 'stepup',
        amount: 10 * LAKH,
        years: 40,
        inflationOn: true,
      }),
      createPlan('Largest goal', {
        mode: 'goal',
        amount: 100 * CRORE,
        years: 1,
        inflationOn: true,
      }),
      createPlan('Smallest', { mode: 'lumpsum', amount: 1_000, years: 1, returnPct: 1 }),
    ],
    sips: [
      createSip(LONGEST_NAME, 10 * LAKH, getPastDate(300), {
        ...LARGEST_TERMS,
        fundName: 'Large and Mid Cap Opportunities Index Fund, Direct Plan, Growth Option',
        horizonYears: 40,
        currentValue: 9_999 * CRORE,
      }),
      createSip('Future start', 3_000, getPastDate(-3)),
      createSip('Stale value', 4_000, getPastDate(20), {
        currentValue: 82_000,
        currentValueAt: getPastDate(3),
      }),
      createSip('Loss', 8_000, getPastDate(14), { currentValue: 1_03_500 }),
      createSip('Stopped', 2_500, getPastDate(40), {
        stopDate: getPastDate(10),
        currentValue: 97_400,
      }),
      createSip('Past horizon', 1_000, getPastDate(70), { horizonYears: 5 }),
    ],
  },
};

/** The name serves as the id, so loading a data set twice adds nothing. */
function addMetadata<Details extends { name: string }>(details: Details, ageInDays: number) {
  const timestamp = dayjs().startOf('day').subtract(ageInDays, 'day').toISOString();
  return { ...details, id: details.name, createdAt: timestamp, updatedAt: timestamp };
}

/** Returns `repository` with an `open` that also merges in the scenario's data set. */
export function addSampleData(repository: Repository, scenario: Scenario): Repository {
  return {
    ...repository,
    async open() {
      await repository.open();
      if (scenario.data === 'none') return;
      const { plans, sips } = DATA_SETS[scenario.data];
      const data = {
        preferences: DEFAULT_PREFERENCES,
        savedPlans: plans.map(addMetadata),
        trackedSips: sips.map((sip, index) => addMetadata(sip, sips.length - index)),
      };
      await repository.mergeBackup(data, getCaps(true));
    },
  };
}
