import type { SqlExecutor, SqlValue } from '../database/Database';
import { TimeSlice } from '../TimeSlice';
import type { Toolkit } from '../Toolkit';
import type {
  Checkpoint,
  LocalizationRequest,
  PathPoint,
  SessionProgress,
  VerifySession,
} from './VerifySession';

export type SessionEntry =
  | { type: 'request'; value: LocalizationRequest }
  | { type: 'checkpoint'; value: Checkpoint }
  | { type: 'path_point'; value: PathPoint };

type Storage = Pick<Toolkit, 'database'>;
type SessionRow = Omit<VerifySession, 'isSimulated'> & { isSimulated: number };

/** Few enough rows to be received and decoded within a time slice. */
const PAGE_ROW_COUNT = 250;

const HAS_REQUESTS = '(localizedCount + notFoundCount + errorCount > 0)';
const NEWEST_FIRST = 'ORDER BY startedAt DESC, rowid DESC';

export function insertSession({ database }: Storage, session: VerifySession): Promise<void> {
  const row: SessionRow = { ...session, isSimulated: Number(session.isSimulated) };
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return database.execute(
    `INSERT INTO sessions (${columns.join()}) VALUES (${placeholders.join()})`,
    Object.values(row),
  );
}

export function updateSessionProgress(
  executor: SqlExecutor,
  sessionId: string,
  progress: SessionProgress,
): Promise<void> {
  const assignments = Object.keys(progress).map((column) => `${column} = ?`);
  const parameters = [...Object.values(progress), sessionId];
  return executor.execute(`UPDATE sessions SET ${assignments.join()} WHERE id = ?`, parameters);
}

export function insertEntry(
  executor: SqlExecutor,
  sessionId: string,
  { type, value }: SessionEntry,
): Promise<void> {
  return executor.execute(
    'INSERT INTO sessionEntries (sessionId, type, entryJson) VALUES (?, ?, ?)',
    [sessionId, type, JSON.stringify(value)],
  );
}

/** The sessions that sent a request, newest first. */
export function listSessions(
  storage: Storage,
  { limit, offset }: { limit: number; offset: number },
): Promise<VerifySession[]> {
  const clauses = `WHERE ${HAS_REQUESTS} ${NEWEST_FIRST} LIMIT ? OFFSET ?`;
  return querySessions(storage, clauses, [limit, offset]);
}

/** The map tests of one recording that sent a request, newest first. */
export function listSessionsOfItem(storage: Storage, itemId: string): Promise<VerifySession[]> {
  const clauses = `WHERE sourceItemId = ? AND ${HAS_REQUESTS} ${NEWEST_FIRST}`;
  return querySessions(storage, clauses, [itemId]);
}

export async function getSession(
  storage: Storage,
  sessionId: string,
): Promise<VerifySession | null> {
  const [session] = await querySessions(storage, 'WHERE id = ?', [sessionId]);
  return session ?? null;
}

/** Oldest first. */
export function listRequests(
  storage: Storage,
  sessionId: string,
  timeSlice?: TimeSlice,
): Promise<LocalizationRequest[]> {
  return listEntries(storage, sessionId, 'request', timeSlice);
}

export function listCheckpoints(
  storage: Storage,
  sessionId: string,
  timeSlice?: TimeSlice,
): Promise<Checkpoint[]> {
  return listEntries(storage, sessionId, 'checkpoint', timeSlice);
}

export function listPathPoints(
  storage: Storage,
  sessionId: string,
  timeSlice?: TimeSlice,
): Promise<PathPoint[]> {
  return listEntries(storage, sessionId, 'path_point', timeSlice);
}

export function deleteSession({ database }: Storage, sessionId: string): Promise<void> {
  return database.execute('DELETE FROM sessions WHERE id = ?', [sessionId]);
}

export function deleteAllSessions({ database }: Storage): Promise<void> {
  return database.execute('DELETE FROM sessions');
}

/** Deletes the ended sessions that sent no request. No list shows them, so the user cannot. */
export function deleteEmptySessions({ database }: Storage): Promise<void> {
  return database.execute(`DELETE FROM sessions WHERE endedAt IS NOT NULL AND NOT ${HAS_REQUESTS}`);
}

async function querySessions(
  { database }: Storage,
  clauses: string,
  parameters: SqlValue[],
): Promise<VerifySession[]> {
  const rows = await database.query<SessionRow>(`SELECT * FROM sessions ${clauses}`, parameters);
  return rows.map((row) => ({ ...row, isSimulated: row.isSimulated === 1 }));
}

async function listEntries<Value>(
  { database }: Storage,
  sessionId: string,
  type: SessionEntry['type'],
  timeSlice = new TimeSlice(),
): Promise<Value[]> {
  const values: Value[] = [];
  let lastSequenceNumber = 0;
  while (true) {
    const rows = await database.query<{ sequenceNumber: number; entryJson: string }>(
      `SELECT sequenceNumber, entryJson FROM sessionEntries
       WHERE sessionId = ? AND type = ? AND sequenceNumber > ? ORDER BY sequenceNumber LIMIT ?`,
      [sessionId, type, lastSequenceNumber, PAGE_ROW_COUNT],
    );
    for (const { entryJson } of rows) values.push(JSON.parse(entryJson));
    await timeSlice.yieldIfExpired();
    if (rows.length < PAGE_ROW_COUNT) return values;
    lastSequenceNumber = rows[rows.length - 1].sequenceNumber;
  }
}
