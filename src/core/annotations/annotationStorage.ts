import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';

import type { SqlExecutor } from '../database/Database';
import { UserFacingError } from '../errors';
import type { PickedFile } from '../files/FilePicker';
import type { Pose } from '../geometry/pose';
import { convertFromPose } from '../localization/poseSchemas';
import type { MapTarget } from '../profiles/Profile';
import { formatBytes } from '../text/format';
import { TimeSlice } from '../TimeSlice';
import type { Toolkit } from '../Toolkit';
import {
  AnnotationLabelSchema,
  MAX_ANNOTATION_COUNT,
  MAX_ANNOTATION_FILE_BYTES,
  type Annotation,
  type AnnotationSource,
  type StoredAnnotation,
} from './Annotation';
import { parseAnnotations } from './parseAnnotations';

const BATCH_SIZE = 250;

type Storage = Pick<Toolkit, 'database'>;

/** Annotations placed on the device come first, then imported ones, then downloaded ones. */
export function listAnnotations(
  { database }: Storage,
  mapRefId: string,
): Promise<StoredAnnotation[]> {
  // Each batch is a short task, and the transaction keeps a download from changing the rows.
  return database.runTransaction(async (transaction) => {
    const annotations: StoredAnnotation[] = [];
    const totalCount = await countAnnotations(transaction, mapRefId);
    for (let offset = 0; offset < totalCount; offset += BATCH_SIZE) {
      const rows = await transaction.query<{ annotationJson: string }>(
        `SELECT annotationJson FROM annotations WHERE mapRefId = ?
         ORDER BY source, rowid LIMIT ? OFFSET ?`,
        [mapRefId, BATCH_SIZE, offset],
      );
      annotations.push(...rows.map((row) => JSON.parse(row.annotationJson) as StoredAnnotation));
    }
    return annotations;
  });
}

/**
 * Replaces the cached annotations from the map's URL. Does nothing for a map without a URL, and
 * keeps the cache if it rejects.
 */
export async function refreshAnnotations(
  toolkit: Pick<Toolkit, 'database' | 'createLocalizationService'>,
  { profile: { provider, endpoint }, map }: MapTarget,
): Promise<void> {
  if (map.annotationsUrl === null) return;
  const anonymousConnection = { provider, endpoint, appKey: '', appSecret: '' };
  const service = toolkit.createLocalizationService(anonymousConnection);
  const annotations = await service.fetchAnnotations(map.annotationsUrl);
  await toolkit.database.runTransaction(async (transaction) => {
    // The user can edit or remove the map during the download.
    const unchangedMaps = await transaction.query(
      'SELECT id FROM mapRefs WHERE id = ? AND annotationsUrl = ?',
      [map.id, map.annotationsUrl],
    );
    if (unchangedMaps.length === 0) return;
    await deleteAnnotationsFromSource({ database: transaction }, map.id, 'url');
    await writeAnnotations(transaction, map.id, 'url', annotations);
  });
}

/** Adds the file's annotations, which replace those with the same IDs. A bad file changes nothing. */
export async function importAnnotations(
  { database }: Storage,
  mapRefId: string,
  file: PickedFile,
): Promise<{ addedCount: number; replacedCount: number }> {
  assertFileSize(file.sizeBytes);
  const fileBytes = await file.readBytes();
  // A document provider that does not know the size reports 0.
  assertFileSize(fileBytes.length);
  const annotations = await parseAnnotations(fileBytes);
  return database.runTransaction(async (transaction) => {
    const previousCount = await countAnnotations(transaction, mapRefId);
    await writeAnnotations(transaction, mapRefId, 'file', annotations);
    const addedCount = (await countAnnotations(transaction, mapRefId)) - previousCount;
    return { addedCount, replacedCount: annotations.length - addedCount };
  });
}

export async function addAnnotation(
  { database }: Storage,
  mapRefId: string,
  label: string,
  mapFromAnnotation: Pose,
): Promise<StoredAnnotation> {
  const validLabel = v.safeParse(AnnotationLabelSchema, label);
  if (!validLabel.success) throw new UserFacingError(validLabel.issues[0].message);
  const annotation = {
    id: createUuid(),
    label: validLabel.output,
    ...convertFromPose(mapFromAnnotation),
  };
  await database.runTransaction((transaction) =>
    writeAnnotations(transaction, mapRefId, 'device', [annotation]),
  );
  return { ...annotation, source: 'device' };
}

export function deleteAnnotation(
  { database }: Storage,
  mapRefId: string,
  annotationId: string,
): Promise<void> {
  return database.execute('DELETE FROM annotations WHERE mapRefId = ? AND id = ?', [
    mapRefId,
    annotationId,
  ]);
}

export function deleteAnnotationsFromSource(
  { database }: { database: SqlExecutor },
  mapRefId: string,
  source: AnnotationSource,
): Promise<void> {
  return database.execute('DELETE FROM annotations WHERE mapRefId = ? AND source = ?', [
    mapRefId,
    source,
  ]);
}

/** Rejects, which rolls `transaction` back, if the map would exceed its limit. */
async function writeAnnotations(
  transaction: SqlExecutor,
  mapRefId: string,
  source: AnnotationSource,
  annotations: Annotation[],
): Promise<void> {
  // A download runs unattended, so it must not overwrite what the user imported or placed.
  const conflictResolution = source === 'url' ? 'IGNORE' : 'REPLACE';
  const timeSlice = new TimeSlice();
  for (let offset = 0; offset < annotations.length; offset += BATCH_SIZE) {
    const batch = annotations
      .slice(offset, offset + BATCH_SIZE)
      .map((annotation): StoredAnnotation => ({ ...annotation, source }));
    await transaction.execute(
      `INSERT OR ${conflictResolution} INTO annotations (mapRefId, id, source, annotationJson)
       SELECT ?, value ->> 'id', value ->> 'source', value FROM json_each(?)`,
      [mapRefId, JSON.stringify(batch)],
    );
    await timeSlice.yieldIfExpired();
  }
  const totalCount = await countAnnotations(transaction, mapRefId);
  if (totalCount > MAX_ANNOTATION_COUNT) {
    throw new UserFacingError(
      `This map would have ${totalCount} annotations. The limit is ${MAX_ANNOTATION_COUNT}.`,
    );
  }
}

async function countAnnotations(transaction: SqlExecutor, mapRefId: string): Promise<number> {
  const [{ count }] = await transaction.query<{ count: number }>(
    'SELECT COUNT(*) AS count FROM annotations WHERE mapRefId = ?',
    [mapRefId],
  );
  return count;
}

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_ANNOTATION_FILE_BYTES) return;
  throw new UserFacingError(
    `The annotations file is larger than ${formatBytes(MAX_ANNOTATION_FILE_BYTES)}.`,
  );
}
