import { buf as computeSignedCrc32 } from 'crc-32';
import { Asset } from 'expo-asset';

import { RecordingReader } from '../../src/core/recording/RecordingReader';
import type { Services } from '../../src/core/Services';
import { openSqlConnection } from '../../src/platform/sqlConnection';
import { createFakeBackends } from '../fakes/createFakeBackends';
import { createFakeDeviceServices } from '../fakes/fakeDeviceServices';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { loadReplaySource } from '../replay/loadReplaySource';
import { ReplayArDevice } from '../replay/ReplayArDevice';
import type { ReplaySource } from '../replay/ReplaySource';
import { browserFilePicker, canvasImageTranscoder, downloadShareSheet } from './browserAdapters';
import { BrowserFileSystem } from './BrowserFileSystem';

/** A phone whose camera loops the sample, and whose data lasts until the page reloads. */
export async function createBrowserServices(): Promise<Services & { arDevice: ReplayArDevice }> {
  return {
    ...createFakeDeviceServices(),
    ...createFakeBackends(),
    files: new BrowserFileSystem(),
    cacheFiles: new BrowserFileSystem(),
    sqlConnection: await openSqlConnection(':memory:'),
    computeCrc32,
    arDevice: new ReplayArDevice(await loadSample(), { isRealtime: true, isLooping: true }),
    imageTranscoder: canvasImageTranscoder,
    shareSheet: downloadShareSheet,
    filePicker: browserFilePicker,
  };
}

function computeCrc32(bytes: Uint8Array): number {
  return computeSignedCrc32(bytes) >>> 0;
}

async function loadSample(): Promise<ReplaySource> {
  const response = await fetch(Asset.fromModule(require('../sample/room.zip')).uri);
  const files = new MemoryFileSystem();
  await files.writeFile('room.zip', new Uint8Array(await response.arrayBuffer()));
  return loadReplaySource(await RecordingReader.open({ files, computeCrc32 }, 'room.zip'));
}
