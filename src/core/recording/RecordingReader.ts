import Papa from 'papaparse';
import * as v from 'valibot';

import { AnnotationSchema, type Annotation } from '../annotations/Annotation';
import { ArchiveFormatError } from '../archive/ArchiveFormatError';
import { readTextBlocks } from '../archive/chunks';
import { ZipReader } from '../archive/ZipReader';
import type { ArchiveServices } from '../archive/ZipWriter';
import type { ReadableFile } from '../files/FileSystem';
import { decodeUtf8 } from '../text/utf8';
import { TimeSlice } from '../TimeSlice';
import type { ImuBatch, ImuSample } from '../tracking/ArDevice';
import { ENTRY_NAMES, formatImageEntryName, parseImageEntryName } from './entryNames';
import { parseEvent, type RecordingEvent } from './events';
import { checkFrameOrder, FRAME_HEADER, parseFrameRow, type FrameRow } from './frameRows';
import { IMU_HEADER, parseImuRow } from './imuRows';
import { ManifestSchema, type Manifest } from './manifest';
import { parseJson, parseValue, parseWithLocation } from './parsing';

const MAX_JSON_BYTES = 10e6;
const MAX_IMAGE_BYTES = 50e6;
const RECORDS_PER_TIME_CHECK = 100;

/** Reads a finished archive. Damaged or unsupported content rejects with `ArchiveFormatError`. */
export class RecordingReader {
  private constructor(
    private readonly file: ReadableFile,
    private readonly zip: ZipReader,
    /** Shared by all reads, because consecutive reads block the thread as one task. */
    private readonly timeSlice: TimeSlice,
    readonly manifest: Manifest,
    /** In ascending order. */
    readonly imageTimestampsUs: readonly number[],
  ) {}

  static async open(services: ArchiveServices, path: string): Promise<RecordingReader> {
    const file = await services.files.openForRead(path);
    try {
      const timeSlice = new TimeSlice();
      const zip = await ZipReader.open(file, services.computeCrc32, timeSlice);
      const manifest = await readJsonEntry(zip, ENTRY_NAMES.manifest, ManifestSchema);
      const imageTimestampsUs = await listImageTimestamps(zip, timeSlice);
      if (imageTimestampsUs.length !== manifest.imageCount) {
        throw new ArchiveFormatError(
          `The archive has ${imageTimestampsUs.length} images; expected ${manifest.imageCount}`,
        );
      }
      return new RecordingReader(file, zip, timeSlice, manifest, imageTimestampsUs);
    } catch (error) {
      await file.close();
      throw error;
    }
  }

  /** Resolves to null if the frame at `timestampUs` has no image. */
  async readImage(timestampUs: number): Promise<Uint8Array | null> {
    const name = formatImageEntryName(timestampUs);
    return this.zip.hasEntry(name) ? this.zip.readEntry(name, MAX_IMAGE_BYTES) : null;
  }

  async readFrames(signal?: AbortSignal): Promise<FrameRow[]> {
    const rows: FrameRow[] = [];
    await this.visitFrames((row) => rows.push(row), signal);
    return rows;
  }

  /** Keeps no row in memory. Rejects within one time slice after `signal` is aborted. */
  async visitFrames(
    handleRow: (row: FrameRow, hasImage: boolean) => void,
    signal?: AbortSignal,
  ): Promise<void> {
    const { imageTimestampsUs } = this;
    let imageIndex = 0;
    let previousTimestampUs: number | null = null;
    await this.readCsv(ENTRY_NAMES.frames, FRAME_HEADER, (cells) => {
      if (signal?.aborted) throw new Error(`Reading ${ENTRY_NAMES.frames} was aborted`);
      const row = parseFrameRow(cells, this.manifest.camera);
      checkFrameOrder(row, previousTimestampUs);
      previousTimestampUs = row.timestampUs;
      while (imageTimestampsUs[imageIndex] < row.timestampUs) imageIndex++;
      handleRow(row, imageTimestampsUs[imageIndex] === row.timestampUs);
    });
    if (previousTimestampUs === null) {
      throw new ArchiveFormatError(`${ENTRY_NAMES.frames} has no rows`);
    }
  }

  async readImuSamples(sensor: keyof ImuBatch): Promise<ImuSample[]> {
    const samples: ImuSample[] = [];
    await this.readCsv(ENTRY_NAMES[sensor], IMU_HEADER, (cells) => {
      samples.push(parseImuRow(cells));
    });
    return samples;
  }

  async readEvents(): Promise<RecordingEvent[]> {
    const events: RecordingEvent[] = [];
    await this.readRows(ENTRY_NAMES.events, splitJsonLines, (line) => {
      const event = parseEvent(line);
      if (event) events.push(event);
    });
    return events;
  }

  /** Only a diagnostic recording must have the entry. */
  async readAnnotations(): Promise<Annotation[]> {
    const name = ENTRY_NAMES.annotations;
    if (this.manifest.type !== 'diagnostic_recording' && !this.zip.hasEntry(name)) return [];
    const annotations: Annotation[] = [];
    const getLocation = (): string => `${name}, index ${annotations.length}`;
    for (const value of await readJsonEntry(this.zip, name, v.array(v.unknown()))) {
      await this.timeSlice.yieldIfExpired();
      annotations.push(parseWithLocation(getLocation, () => parseValue(AnnotationSchema, value)));
    }
    return annotations;
  }

  close(): Promise<void> {
    return this.file.close();
  }

  /** Selects the columns of `header` by name, and passes each row's cells in that order. */
  private readCsv(
    name: string,
    header: string,
    handleCells: (cells: string[]) => void,
  ): Promise<void> {
    let columnIndices: number[] | undefined;
    return this.readRows(name, splitCsvRows, (cells) => {
      if (columnIndices) handleCells(columnIndices.map((index) => cells[index]));
      else columnIndices = header.split(',').map((column) => findColumnIndex(cells, column));
    });
  }

  private async readRows<Row>(
    name: string,
    splitRows: (text: string) => Row[],
    handleRow: (row: Row) => void,
  ): Promise<void> {
    let rowNumber = 0;
    const getLocation = (): string => `${name}, row ${rowNumber}`;
    await readTextBlocks(this.zip.createEntrySource(name), this.timeSlice, (text) =>
      parseWithLocation(getLocation, () => {
        for (const row of splitRows(text)) {
          rowNumber++;
          handleRow(row);
        }
      }),
    );
  }
}

async function readJsonEntry<Output>(
  zip: ZipReader,
  name: string,
  schema: v.GenericSchema<unknown, Output>,
): Promise<Output> {
  const text = decodeUtf8(await zip.readEntry(name, MAX_JSON_BYTES));
  return parseWithLocation(
    () => name,
    () => parseJson(schema, text),
  );
}

async function listImageTimestamps(zip: ZipReader, timeSlice: TimeSlice): Promise<number[]> {
  const timestampsUs: number[] = [];
  let isSorted = true;
  for (const name of zip.listEntryNames()) {
    const timestampUs = parseImageEntryName(name);
    if (timestampUs === null) continue;
    isSorted &&= timestampUs > (timestampsUs.at(-1) ?? -1);
    timestampsUs.push(timestampUs);
    if (timestampsUs.length % RECORDS_PER_TIME_CHECK === 0) await timeSlice.yieldIfExpired();
  }
  // A sort cannot yield, and only an archive that another tool has repacked needs one.
  return isSorted ? timestampsUs : timestampsUs.sort((first, second) => first - second);
}

function splitCsvRows(text: string): string[][] {
  return Papa.parse<string[]>(text, { delimiter: ',', skipEmptyLines: true }).data;
}

function splitJsonLines(text: string): string[] {
  return text.split('\n').filter((line) => line.trim() !== '');
}

function findColumnIndex(headerCells: string[], column: string): number {
  const index = headerCells.indexOf(column);
  if (index < 0) throw new ArchiveFormatError(`The header has no column ${column}`);
  return index;
}
