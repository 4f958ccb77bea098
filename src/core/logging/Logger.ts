/** The only fields that a log entry can hold. */
export interface LogFields {
  itemId?: string;
  itemType?: string;
  sessionId?: string;
  provider?: string;
  result?: string;
  errorCode?: string | null;
  stopReason?: string;
  latencyMs?: number;
  durationMs?: number;
  sizeBytes?: number;
  count?: number;
}

/** `eventName` is a constant in snake case. Neither method throws or blocks. */
export interface Logger {
  logEvent(eventName: string, fields?: LogFields): void;
  logError(eventName: string, error: unknown, fields?: LogFields): void;
}
