import type { LogEntry } from './LogEntry';

/** The allow-list of `LogFieldsSchema`, without the fields that only `logError` sets. */
export type LogFields = Omit<LogEntry['fields'], 'errorCode' | 'errorName' | 'stackFrames'> & {
  errorCode?: string | null;
};

/** `eventName` is a constant in snake case. Neither method throws or blocks. */
export interface Logger {
  logEvent(eventName: string, fields?: LogFields): void;
  logError(eventName: string, error: unknown, fields?: LogFields): void;
}
