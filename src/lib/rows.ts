import type { SavedPlan, TrackedSip } from '../types/models';

function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Most recently updated first. */
export function compareSavedPlans(left: SavedPlan, right: SavedPlan): number {
  return compareStrings(right.updatedAt, left.updatedAt) || compareStrings(left.id, right.id);
}

/** In the order in which they were added. */
export function compareTrackedSips(left: TrackedSip, right: TrackedSip): number {
  return compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id);
}

/** `rows` with each of `changedRows` added, or replacing the row that has its id. */
export function upsertById<Row extends { id: string }>(rows: Row[], changedRows: Row[]): Row[] {
  const changedIds = new Set(changedRows.map(({ id }) => id));
  return [...rows.filter(({ id }) => !changedIds.has(id)), ...changedRows];
}
