import * as v from 'valibot';

import { LogEntrySchema } from './LogEntry';

// The contract between the app and the log server, which both import.

export const LOGS_PATH = '/v1/logs';
export const MAX_BATCH_ENTRY_COUNT = 100;

export const LogBatchSchema = v.object({
  entries: v.pipe(v.array(LogEntrySchema), v.minLength(1), v.maxLength(MAX_BATCH_ENTRY_COUNT)),
});

/** `receivedCount` includes the entries that the server already had. */
export const UploadResponseSchema = v.object({ receivedCount: v.number() });
export const DeletionResponseSchema = v.object({ deletedCount: v.number() });
export const ErrorResponseSchema = v.object({ message: v.string() });

export type UploadResponse = v.InferOutput<typeof UploadResponseSchema>;
export type DeletionResponse = v.InferOutput<typeof DeletionResponseSchema>;
