import type { SqlExecutor, SqlValue } from '../database/Database';
import type { Checkpoint, LocalizationRequest } from './VerifySession';

export type SessionTable =
  'sessions' | 'sessionRequests' | 'sessionCheckpoints' | 'sessionPathPoints';

export type RequestRow = Omit<
  LocalizationRequest,
  'worldFromCamera' | 'mapFromCamera' | 'deviation'
> & { worldFromCameraJson: string; mapFromCameraJson: string; deviationJson: string };

export type CheckpointRow = Omit<Checkpoint, 'worldFromCamera'> & { worldFromCameraJson: string };

/** The keys of `row` are column names. */
export function insertRow(
  executor: SqlExecutor,
  table: SessionTable,
  row: Record<string, SqlValue>,
): Promise<void> {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return executor.execute(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`,
    Object.values(row),
  );
}

export function encodeRequest(request: LocalizationRequest): RequestRow {
  const { worldFromCamera, mapFromCamera, deviation, ...columns } = request;
  return {
    ...columns,
    worldFromCameraJson: JSON.stringify(worldFromCamera),
    mapFromCameraJson: JSON.stringify(mapFromCamera),
    deviationJson: JSON.stringify(deviation),
  };
}

export function decodeRequest(row: RequestRow): LocalizationRequest {
  return {
    id: row.id,
    sessionId: row.sessionId,
    runIndex: row.runIndex,
    elapsedMs: row.elapsedMs,
    frameTimestampUs: row.frameTimestampUs,
    sentAt: row.sentAt,
    latencyMs: row.latencyMs,
    result: row.result,
    errorCode: row.errorCode,
    worldFromCamera: JSON.parse(row.worldFromCameraJson),
    mapFromCamera: JSON.parse(row.mapFromCameraJson),
    deviation: JSON.parse(row.deviationJson),
  };
}

export function encodeCheckpoint({ worldFromCamera, ...columns }: Checkpoint): CheckpointRow {
  return { ...columns, worldFromCameraJson: JSON.stringify(worldFromCamera) };
}

export function decodeCheckpoint(row: CheckpointRow): Checkpoint {
  const { name, runIndex, elapsedMs, timeToFixMs, result } = row;
  const worldFromCamera = JSON.parse(row.worldFromCameraJson);
  return { name, runIndex, elapsedMs, timeToFixMs, result, worldFromCamera };
}
