import * as v from 'valibot';

import { FiniteNumberSchema, parseJson } from './parsing';

const PoseSchema = v.pipe(
  v.strictTuple([
    FiniteNumberSchema,
    FiniteNumberSchema,
    FiniteNumberSchema,
    FiniteNumberSchema,
    FiniteNumberSchema,
    FiniteNumberSchema,
    FiniteNumberSchema,
  ]),
  v.readonly(),
);

const EventSchema = v.variant('type', [
  v.object({
    timestampUs: FiniteNumberSchema,
    type: v.literal('localization'),
    result: v.picklist(['localized', 'not_found', 'error']),
    latencyMs: FiniteNumberSchema,
    errorCode: v.nullable(v.string()),
    mapId: v.string(),
    mapFromCamera: v.nullable(PoseSchema),
  }),
  v.object({
    timestampUs: FiniteNumberSchema,
    type: v.literal('drift'),
    translationM: FiniteNumberSchema,
    rotationDeg: FiniteNumberSchema,
  }),
  v.object({ timestampUs: FiniteNumberSchema, type: v.literal('pause') }),
  v.object({ timestampUs: FiniteNumberSchema, type: v.literal('resume') }),
  v.object({ timestampUs: FiniteNumberSchema, type: v.literal('marker') }),
  v.object({ timestampUs: FiniteNumberSchema, type: v.literal('thermal'), state: v.string() }),
]);

const EventTypeSchema = v.object({ type: v.string() });
const KNOWN_TYPES: string[] = EventSchema.options.map((option) => option.entries.type.literal);

/** A line of `events.jsonl`. `localization` and `drift` have the timestamp of the query frame. */
export type RecordingEvent = v.InferOutput<typeof EventSchema>;

/** Returns null for a type that a later release has added. */
export function parseEvent(line: string): RecordingEvent | null {
  const { type } = parseJson(EventTypeSchema, line);
  return KNOWN_TYPES.includes(type) ? parseJson(EventSchema, line) : null;
}
