const BILLING_FAILURES = [
  'offline',
  'timeout',
  'storeUnavailable',
  'productUnavailable',
  'notAllowed',
  'unverified',
  'storeError',
] as const;

/** The outcomes that each fake can produce. The first of each list is the default. */
export const SCENARIO_OPTIONS = {
  data: ['none', 'sample', 'atCap', 'edgeCases'],
  database: ['ok', 'writesFail', 'unreadable', 'newerVersion'],
  entitlement: ['unknown', 'active', 'inactive', 'pending', 'neverResolves'],
  price: ['loaded', 'neverResolves', ...BILLING_FAILURES],
  purchase: [
    'purchased',
    'alreadyOwned',
    'pending',
    'cancelled',
    'neverResolves',
    ...BILLING_FAILURES,
  ],
  restore: [
    'nothingToRestore',
    'restored',
    'pending',
    'cancelled',
    'neverResolves',
    ...BILLING_FAILURES,
  ],
  ad: ['loaded', 'failed', 'timeout', 'neverResolves'],
  tracking: ['denied', 'granted', 'unasked', 'dialog'],
  model: ['available', 'notEligible', 'notEnabled', 'optInRequired', 'downloadable', 'downloading'],
  download: ['downloaded', 'failed', 'neverResolves'],
  reply: [
    'answered',
    'inventedFigure',
    'neverResolves',
    'refused',
    'busy',
    'timeout',
    'modelError',
  ],
  files: ['ok', 'captureFails', 'shareFails', 'pickFails'],
} as const;

export type ScenarioKey = keyof typeof SCENARIO_OPTIONS;

/** The fakes read it on every call, so an assignment takes effect at once. */
export type Scenario = { [Key in ScenarioKey]: (typeof SCENARIO_OPTIONS)[Key][number] };

/** Keys that are not scenario keys are ignored. */
export function createScenario(overrides: Record<string, string | undefined> = {}): Scenario {
  const entries = Object.entries<readonly string[]>(SCENARIO_OPTIONS).map(([key, options]) => {
    const value = overrides[key];
    if (value !== undefined && !options.includes(value)) {
      throw new Error(`Unknown ${key} scenario "${value}"; expected one of ${options.join(', ')}`);
    }
    return [key, value ?? options[0]];
  });
  return Object.fromEntries(entries);
}

/** The `neverResolves` outcome. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}
