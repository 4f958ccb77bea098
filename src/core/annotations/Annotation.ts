import * as v from 'valibot';

import {
  GeodeticPositionSchema,
  PositionSchema,
  RotationSchema,
} from '../localization/poseSchemas';

/** Per file and per map. */
export const MAX_ANNOTATION_COUNT = 5000;
export const MAX_ANNOTATION_FILE_BYTES = 5e6;

const MAX_TEXT_LENGTH = 200;

const TextSchema = v.pipe(
  v.string(),
  // A label has one line, so a line break would hide the rest of it.
  v.transform((text) => text.replace(/[\s\p{Cc}]+/gu, ' ')),
  v.trim(),
  v.normalize('NFC'),
  v.nonEmpty(),
  v.maxLength(MAX_TEXT_LENGTH),
);

/** A label that the user types. */
export const AnnotationLabelSchema = v.message(TextSchema, ({ type }) =>
  type === 'max_length' ? `Use at most ${MAX_TEXT_LENGTH} characters.` : 'Enter a name.',
);

/** Exporters write IDs and room numbers as JSON numbers. */
const FileTextSchema = v.message(
  v.pipe(
    v.union([v.string(), v.pipe(v.number(), v.safeInteger())]),
    v.transform(String),
    TextSchema,
  ),
  `must be text of 1 to ${MAX_TEXT_LENGTH} characters`,
);

/** An entry of an annotations file. The messages follow the name of a field. */
export const AnnotationSchema = v.object(
  {
    id: FileTextSchema,
    label: FileTextSchema,
    position: PositionSchema,
    rotation: v.nullish(RotationSchema, { x: 0, y: 0, z: 0, w: 1 }),
    geoOrigin: v.nullish(GeodeticPositionSchema),
  },
  'must be an object with id, label and position',
);

/** A labeled pose in the map frame, or in the local frame at `geoOrigin` if it has one. */
export type Annotation = v.InferOutput<typeof AnnotationSchema>;

export type AnnotationSource = 'url' | 'file' | 'device';

export interface StoredAnnotation extends Annotation {
  source: AnnotationSource;
}
