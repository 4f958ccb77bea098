import { countErrorsByCode } from '../sessions/requestResults';
import { getSession, listRequests, listSessions } from '../sessions/sessionStorage';
import type { VerifySession } from '../sessions/VerifySession';
import { encodeUtf8 } from '../text/utf8';
import { TimeSlice } from '../TimeSlice';
import type { Toolkit } from '../Toolkit';

export const RECENT_SESSION_COUNT = 10;

type Storage = Pick<Toolkit, 'database'>;

interface SessionHistory {
  session: VerifySession;
  /** The number of failed requests, by error code. */
  errorCounts: Record<string, number>;
  /** One line of JSON for each request, oldest first. */
  requestBytes: Uint8Array;
}

/** The history of one session, or of the most recent ones if `sessionId` is null. */
export async function readRequestHistory(
  storage: Storage,
  sessionId: string | null,
): Promise<SessionHistory[]> {
  const sessions =
    sessionId === null
      ? await listSessions(storage, { limit: RECENT_SESSION_COUNT, offset: 0 })
      : [await getSession(storage, sessionId)].filter((session) => session !== null);
  const histories: SessionHistory[] = [];
  const timeSlice = new TimeSlice();
  for (const session of sessions) {
    histories.push(await readSessionHistory(storage, session, timeSlice));
  }
  return histories;
}

async function readSessionHistory(
  storage: Storage,
  session: VerifySession,
  timeSlice: TimeSlice,
): Promise<SessionHistory> {
  const requests = await listRequests(storage, session.id);
  const lines: string[] = [];
  for (const request of requests) {
    lines.push(`${JSON.stringify(request)}\n`);
    await timeSlice.yieldIfExpired();
  }
  return {
    session,
    errorCounts: Object.fromEntries(countErrorsByCode(requests)),
    requestBytes: encodeUtf8(lines.join('')),
  };
}
