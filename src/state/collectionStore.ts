import { createStore } from 'zustand';
import { upsertById } from '../lib/rows';
import { createTaskQueue } from '../lib/taskQueue';
import type { InsertResult } from '../storage/repository';
import type { RowMetadata } from '../types/models';

interface CollectionOptions<Row> {
  initialRows: Row[];
  compareRows(left: Row, right: Row): number;
  createId(): string;
  getMaxCount(): number;
  insertRow(row: Row, maxCount: number): Promise<InsertResult>;
  updateRow(row: Row): Promise<void>;
  deleteRow(id: string): Promise<void>;
}

/** Actions run one at a time. Each rejects if its write fails, and the state is then unchanged. */
export interface CollectionState<Fields, Row = Fields & RowMetadata> {
  rows: Row[];
  /** The row that `undoDeletion` restores. An addition clears it, so Undo cannot pass the cap. */
  deletedRow: Row | null;
  addRow(fields: Fields): Promise<InsertResult>;
  updateRow(row: Row, changes: Partial<Fields>): Promise<void>;
  deleteRow(row: Row): Promise<void>;
  undoDeletion(): Promise<void>;
  /** Adopts rows that are already stored, after a restore or "Delete all data". */
  replaceRows(rows: Row[]): void;
}

/** The store behind both saved plans and tracked SIPs. */
export function createCollectionStore<Fields>(options: CollectionOptions<Fields & RowMetadata>) {
  type Row = Fields & RowMetadata;

  const enqueueTask = createTaskQueue();

  function sortRows(rows: Row[]): Row[] {
    return [...rows].sort(options.compareRows);
  }

  return createStore<CollectionState<Fields>>((set, get) => {
    /** A caller's `row` can predate an update that was still queued. */
    function getLatestRow(row: Row): Row {
      return get().rows.find(({ id }) => id === row.id) ?? row;
    }

    async function insertRow(row: Row, maxCount: number) {
      const result = await options.insertRow(row, maxCount);
      if (result === 'inserted') get().replaceRows(upsertById(get().rows, [row]));
      return result;
    }

    function addRow(fields: Fields) {
      const now = new Date().toISOString();
      const row = { ...fields, id: options.createId(), createdAt: now, updatedAt: now };
      return insertRow(row, options.getMaxCount());
    }

    async function updateRow(row: Row, changes: Partial<Fields>) {
      const updatedRow = { ...getLatestRow(row), ...changes, updatedAt: new Date().toISOString() };
      await options.updateRow(updatedRow);
      set({ rows: sortRows(upsertById(get().rows, [updatedRow])) });
    }

    async function deleteRow(row: Row) {
      const deletedRow = getLatestRow(row);
      await options.deleteRow(row.id);
      set({ rows: get().rows.filter(({ id }) => id !== row.id), deletedRow });
    }

    async function undoDeletion() {
      const { deletedRow } = get();
      // No cap applies: a user who has lost Pro can hold more rows than the free cap.
      if (deletedRow) await insertRow(deletedRow, Infinity);
    }

    return {
      rows: sortRows(options.initialRows),
      deletedRow: null,
      addRow: (fields) => enqueueTask(() => addRow(fields)),
      updateRow: (row, changes) => enqueueTask(() => updateRow(row, changes)),
      deleteRow: (row) => enqueueTask(() => deleteRow(row)),
      undoDeletion: () => enqueueTask(undoDeletion),
      replaceRows: (rows) => set({ rows: sortRows(rows), deletedRow: null }),
    };
  });
}
