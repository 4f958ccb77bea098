import type { SqlValue } from '../database/Database';
import { TimeSlice } from '../TimeSlice';
import type { Toolkit } from '../Toolkit';
import { decodeCheckpoint, decodeRequest, type SessionTable } from './sessionRows';
import type { Checkpoint, LocalizationRequest, PathPoint, VerifySession } from './VerifySession';

type Storage = Pick<Toolkit, 'database'>;
type SessionRow = Omit<VerifySession, 'isSimulated'> & { isSimulated: number };

/** Few enough rows to be received and decoded within a time slice. */
const PAGE_ROW_COUNT = 250;

const SELECT_SESSIONS = `
  SELECT *,
    (SELECT COUNT(*) FROM sessionRequests WHERE sessionId = sessions.id AND result = 'localized')
      AS localizedCount,
    (SELECT COUNT(*) FROM sessionRequests WHERE sessionId = sessions.id AND result = 'not_found')
      AS notFoundCount,
    (SELECT COUNT(*) FROM sessionRequests WHERE sessionId = sessions.id AND result = 'error')
      AS errorCount
  FROM sessions`;
const HAS_REQUESTS = 'EXISTS (SELECT 1 FROM sessionRequests WHERE sessionId = sessions.id)';
const NEWEST_FIRST = 'ORDER BY startedAt DESC, rowid DESC';

/** The sessions that sent a request, newest first. */
export function listSessions(
  storage: Storage,
  { limit, offset }: { limit: number; offset: number },
): Promise<VerifySession[]> {
  const clauses = `WHERE ${HAS_REQUESTS} ${NEWEST_FIRST} LIMIT ? OFFSET ?`;
  return querySessions(storage, clauses, [limit, offset]);
}

/** The tests of one recording that sent a request, newest first. */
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
export function listRequests(storage: Storage, sessionId: string): Promise<LocalizationRequest[]> {
  return listEntries(storage, 'sessionRequests', sessionId, decodeRequest);
}

export function listCheckpoints(storage: Storage, sessionId: string): Promise<Checkpoint[]> {
  return listEntries(storage, 'sessionCheckpoints', sessionId, decodeCheckpoint);
}

export function listPathPoints(storage: Storage, sessionId: string): Promise<PathPoint[]> {
  return listEntries(storage, 'sessionPathPoints', sessionId, (row: PathPoint) => row);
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
  const rows = await database.query<SessionRow>(`${SELECT_SESSIONS} ${clauses}`, parameters);
  return rows.map((row) => ({ ...row, isSimulated: row.isSimulated === 1 }));
}

async function listEntries<Row, Entry>(
  { database }: Storage,
  table: SessionTable,
  sessionId: string,
  decodeRow: (row: Row) => Entry,
): Promise<Entry[]> {
  const timeSlice = new TimeSlice();
  const entries: Entry[] = [];
  let lastSequenceNumber = -1;
  while (true) {
    const rows = await database.query<Row & { sequenceNumber: number }>(
      `SELECT * FROM ${table} WHERE sessionId = ? AND sequenceNumber > ?
       ORDER BY sequenceNumber LIMIT ?`,
      [sessionId, lastSequenceNumber, PAGE_ROW_COUNT],
    );
    entries.push(...rows.map(decodeRow));
    await timeSlice.yieldIfExpired();
    if (rows.length < PAGE_ROW_COUNT) return entries;
    lastSequenceNumber = rows[rows.length - 1].sequenceNumber;
  }
}
