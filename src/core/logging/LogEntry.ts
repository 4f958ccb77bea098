import * as v from 'valibot';

export const MAX_STACK_FRAME_COUNT = 12;

// Every string is printable ASCII, so none holds the NUL or lone surrogate that PostgreSQL rejects.
const UuidSchema = v.pipe(v.string(), v.uuid());
const IdentifierSchema = v.pipe(v.string(), v.regex(/^\w{1,64}$/));
const ProductNameSchema = v.pipe(v.string(), v.regex(/^[ -~]{1,64}$/));
const QuantitySchema = v.pipe(v.number(), v.finite());
const StackFramesSchema = v.pipe(
  v.array(v.pipe(v.string(), v.regex(/^[\w$.<>]{0,64}@\d{1,9}:\d{1,9}$/))),
  v.maxLength(MAX_STACK_FRAME_COUNT),
);
const UtcTimeSchema = v.pipe(
  v.string(),
  v.check(
    (text) => /^[12]/.test(text) && new Date(text).toJSON() === text,
    'Expected a UTC time such as 2027-01-07T14:05:09.000Z',
  ),
);

/** An invalid value is omitted, so that the rest of its entry is still logged. */
function omitIfInvalid<Value>(schema: v.GenericSchema<Value>): v.GenericSchema<Value | undefined> {
  return v.fallback(v.optional(schema), undefined);
}

/**
 * The allow-list of the log files, the upload and the server: parsing removes every other field.
 * No field accepts a URL, a path or a sentence.
 */
export const LogFieldsSchema = v.partial(
  v.object({
    itemId: omitIfInvalid(UuidSchema),
    itemType: omitIfInvalid(IdentifierSchema),
    sessionId: omitIfInvalid(UuidSchema),
    provider: omitIfInvalid(IdentifierSchema),
    result: omitIfInvalid(IdentifierSchema),
    errorCode: omitIfInvalid(IdentifierSchema),
    stopReason: omitIfInvalid(IdentifierSchema),
    latencyMs: omitIfInvalid(QuantitySchema),
    durationMs: omitIfInvalid(QuantitySchema),
    sizeBytes: omitIfInvalid(QuantitySchema),
    count: omitIfInvalid(QuantitySchema),
    errorName: omitIfInvalid(IdentifierSchema),
    stackFrames: omitIfInvalid(StackFramesSchema),
  }),
);

export const LogEntrySchema = v.object({
  id: UuidSchema,
  loggedAt: UtcTimeSchema,
  level: v.picklist(['info', 'error']),
  eventName: IdentifierSchema,
  appVersion: omitIfInvalid(ProductNameSchema),
  deviceModel: omitIfInvalid(ProductNameSchema),
  os: omitIfInvalid(ProductNameSchema),
  fields: LogFieldsSchema,
});

export type LogEntry = v.InferOutput<typeof LogEntrySchema>;
