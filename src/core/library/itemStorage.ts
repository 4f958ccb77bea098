import type { SqlExecutor, SqlValue } from '../database/Database';
import type { Item, ItemStats, ItemType } from './Item';
import { createUniqueName, foldCase, normalizeTypedText } from './itemName';

/**
 * What launch recovery has to do for an item. It is stored before the files change and cleared
 * afterwards, so a launch visits only interrupted items.
 * - `finalize`: complete the archive from the journals.
 * - `reconcile`: make the files match the record, and reset an interrupted export.
 * - `delete`: remove the files and the record.
 */
type PendingOperation = 'finalize' | 'reconcile' | 'delete';

export type ItemChanges = Partial<
  Item & { pendingOperation: PendingOperation | null; stats: ItemStats }
>;

export interface ItemQuery {
  types: readonly ItemType[];
  /** Matches any part of a name, in any letter case. */
  searchText?: string;
  limit: number;
  offset: number;
}

type ItemRow = Omit<Item, 'location'> & { locationJson: string | null };

export async function insertItem(
  database: SqlExecutor,
  item: Item,
  pendingOperation: PendingOperation | null,
): Promise<void> {
  const columns = convertToColumns({ ...item, pendingOperation });
  const names = Object.keys(columns);
  await database.execute(
    `INSERT INTO items (${names.join(', ')}) VALUES (${createPlaceholders(names)})`,
    Object.values(columns),
  );
}

export async function updateItem(
  database: SqlExecutor,
  id: string,
  changes: ItemChanges,
): Promise<void> {
  const columns = convertToColumns(changes);
  const assignments = Object.keys(columns).map((name) => `${name} = ?`);
  await database.execute(`UPDATE items SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(columns),
    id,
  ]);
}

export function deleteItemRecord(database: SqlExecutor, id: string): Promise<void> {
  return database.execute('DELETE FROM items WHERE id = ?', [id]);
}

export async function getItem(database: SqlExecutor, id: string): Promise<Item | null> {
  const [item] = await selectItems(database, 'WHERE id = ?', [id]);
  return item ?? null;
}

/** Newest first. */
export function listItems(
  database: SqlExecutor,
  { types, searchText = '', limit, offset }: ItemQuery,
): Promise<Item[]> {
  return selectItems(
    database,
    `WHERE type IN (${createPlaceholders(types)}) AND instr(foldedName, ?) > 0
     ORDER BY createdAt DESC, foldedName DESC LIMIT ? OFFSET ?`,
    [...types, foldCase(normalizeTypedText(searchText)), limit, offset],
  );
}

export async function listItemIds(
  database: SqlExecutor,
  selection: 'all' | 'pending',
): Promise<string[]> {
  const filter = selection === 'pending' ? 'WHERE pendingOperation IS NOT NULL' : '';
  const rows = await database.query<{ id: string }>(`SELECT id FROM items ${filter}`);
  return rows.map((row) => row.id);
}

export async function getPendingOperation(
  database: SqlExecutor,
  id: string,
): Promise<PendingOperation | null> {
  const [row] = await database.query<{ pendingOperation: PendingOperation | null }>(
    'SELECT pendingOperation FROM items WHERE id = ?',
    [id],
  );
  return row?.pendingOperation ?? null;
}

export async function getItemStats(database: SqlExecutor, id: string): Promise<ItemStats> {
  const [row] = await database.query<{ statsJson: string | null }>(
    'SELECT statsJson FROM items WHERE id = ?',
    [id],
  );
  return row?.statsJson ? JSON.parse(row.statsJson) : { captureStats: null, streamGaps: [] };
}

export async function getItemTotal(
  database: SqlExecutor,
  column: 'itemCount' | 'usedBytes',
): Promise<number> {
  const [row] = await database.query<{ total: number }>(
    `SELECT ${column} AS total FROM itemTotals`,
  );
  return row.total;
}

/** Returns `name`, with a suffix if another item of the same type has it. */
export function findUniqueName(
  database: SqlExecutor,
  { id, type }: Pick<Item, 'id' | 'type'>,
  name: string,
): Promise<string> {
  return createUniqueName(name, async (candidate) => {
    const rows = await database.query(
      'SELECT 1 FROM items WHERE foldedName = ? AND type = ? AND id != ?',
      [foldCase(candidate), type, id],
    );
    return rows.length > 0;
  });
}

async function selectItems(
  database: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<Item[]> {
  const rows = await database.query<ItemRow>(
    `SELECT id, type, name, createdAt, durationS, sizeBytes, filePath, state, locationJson,
       sessionId, stopReason, thumbnailRotationDeg
     FROM items ${clauses}`,
    parameters,
  );
  return rows.map(({ locationJson, ...fields }) => ({
    ...fields,
    location: locationJson === null ? null : JSON.parse(locationJson),
  }));
}

function convertToColumns({ location, stats, ...fields }: ItemChanges): Record<string, SqlValue> {
  const columns: Record<string, SqlValue> = fields;
  if (fields.name) columns.foldedName = foldCase(fields.name);
  if (location) columns.locationJson = JSON.stringify(location);
  if (stats) columns.statsJson = JSON.stringify(stats);
  return columns;
}

function createPlaceholders(values: readonly unknown[]): string {
  return values.map(() => '?').join(', ');
}
