import * as fc from 'fast-check';
import { parseBackup, serializeBackup } from '../../src/lib/backup/backupFile';
import { calculateProjection } from '../../src/lib/calculations/projection';
import { getCaps, INPUT_LIMITS } from '../../src/lib/limits';
import { normalizeName } from '../../src/lib/names';
import { createSqliteRepository } from '../../src/storage/sqlite/sqliteRepository';
import { THEME_PREFERENCES } from '../../src/types/models';
import {
  createValueArbitrary,
  planInputsArbitrary,
  PROPERTY_OPTIONS,
} from '../support/arbitraries';
import { createSavedPlan, createTrackedSip } from '../support/factories';
import { createSqlJsFile } from '../support/sqlJsFile';

const nameArbitrary = fc
  .string({ unit: 'binary', maxLength: 40 })
  .map(normalizeName)
  .filter(Boolean);

const planArbitrary = fc
  .tuple(nameArbitrary, planInputsArbitrary)
  .map(([name, inputs]) =>
    createSavedPlan({ name, ...inputs, finalValue: calculateProjection(inputs).finalValue }),
  );

const sipArbitrary = fc
  .record({
    name: nameArbitrary,
    fundName: fc.option(nameArbitrary),
    monthlyAmount: createValueArbitrary(INPUT_LIMITS.monthlyAmount),
    startDate: fc.constantFrom('1990-01-01', '2024-02-29', '2025-12-31'),
    stopDate: fc.constantFrom(null, '2026-06-01'),
    stepUpPct: createValueArbitrary(INPUT_LIMITS.stepUpPct),
    currentValue: fc.option(createValueArbitrary(INPUT_LIMITS.currentValue)),
  })
  .map((sip) =>
    createTrackedSip({ ...sip, currentValueAt: sip.currentValue === null ? null : '2027-01-08' }),
  );

const backupArbitrary = fc.record({
  preferences: fc.record({
    defaultAmount: createValueArbitrary(INPUT_LIMITS.monthlyAmount),
    defaultReturn: createValueArbitrary(INPUT_LIMITS.returnPct),
    defaultYears: createValueArbitrary(INPUT_LIMITS.years),
    defaultInflation: createValueArbitrary(INPUT_LIMITS.inflationPct),
    celebrationsOn: fc.boolean(),
    themePreference: fc.constantFrom(...THEME_PREFERENCES),
  }),
  savedPlans: fc.array(planArbitrary),
  trackedSips: fc.array(sipArbitrary),
});

it('restores any exported data into a new database unchanged', async () => {
  const repository = createSqliteRepository(await createSqlJsFile());

  await fc.assert(
    fc.asyncProperty(backupArbitrary, async ({ preferences, ...rows }) => {
      await repository.deleteDatabase();
      await repository.open();
      const text = serializeBackup({ preferences, ...rows }, '2027-01-08T00:00:00.000Z');

      await repository.mergeBackup(parseBackup(text).backup, getCaps(true));

      expect(await repository.readAll()).toMatchObject({ settings: preferences, ...rows });
    }),
    PROPERTY_OPTIONS,
  );
});
