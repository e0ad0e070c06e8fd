import { calculateMerge } from '../../../src/lib/backup/merge';
import { DEFAULT_PREFERENCES } from '../../../src/lib/defaults';
import { FREE_CAPS } from '../../../src/lib/limits';
import { createBackupData, createSavedPlan, createSavedPlans } from '../../support/factories';

const olderPlan = createSavedPlan({ updatedAt: '2026-01-01T00:00:00.000Z' });
const newerPlan = { ...olderPlan, name: 'Renamed', updatedAt: '2026-06-01T00:00:00.000Z' };

function mergeData(local, backup) {
  return calculateMerge(createBackupData(local), createBackupData(backup), FREE_CAPS);
}

it.each([
  ['adds a missing row', [], [olderPlan], { addedRows: [olderPlan], updatedRows: [] }],
  ['replaces an older row', [olderPlan], [newerPlan], { addedRows: [], updatedRows: [newerPlan] }],
  ['keeps a newer row', [newerPlan], [olderPlan], { addedRows: [], updatedRows: [] }],
  ['skips an identical row', [olderPlan], [olderPlan], { addedRows: [], updatedRows: [] }],
])('%s', (_, localPlans, backupPlans, expected) => {
  const merge = mergeData({ savedPlans: localPlans }, { savedPlans: backupPlans });

  expect(merge.savedPlans).toEqual(expected);
});

it('restores only the preferences that are still at their default', () => {
  const merge = mergeData(
    { preferences: { ...DEFAULT_PREFERENCES, defaultYears: 30 } },
    { preferences: { ...DEFAULT_PREFERENCES, defaultYears: 15, defaultAmount: 8_000 } },
  );

  expect(merge.preferences).toMatchObject({ defaultYears: 30, defaultAmount: 8_000 });
});

it.each([
  [4, false],
  [5, true],
])('adding %d plans to 6 exceeds the free cap: %s', (addedCount, expected) => {
  const merge = mergeData(
    { savedPlans: createSavedPlans(6) },
    { savedPlans: createSavedPlans(addedCount) },
  );

  expect(merge.exceedsCaps).toBe(expected);
});

it('allows a merge that adds nothing to a collection already over its cap', () => {
  const data = { savedPlans: createSavedPlans(12) };

  expect(mergeData(data, data).exceedsCaps).toBe(false);
});
