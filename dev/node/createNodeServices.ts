import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';

import type { Services } from '../../src/core/Services';
import type { ArDevice } from '../../src/core/tracking/ArDevice';
import { createFakeDeviceServices } from '../fakes/fakeDeviceServices';
import { FakeLocalizationService } from '../fakes/FakeLocalizationService';
import { NodeFileSystem } from './NodeFileSystem';
import { nodeImageTranscoder } from './nodeImageTranscoder';
import { openNodeSqlConnection } from './openNodeSqlConnection';

/** Real files and a real database in `dataDirectory`, with fakes for the rest of the phone. */
export function createNodeServices(dataDirectory: string, arDevice: ArDevice): Services {
  const cacheDirectory = join(dataDirectory, 'cache');
  mkdirSync(cacheDirectory, { recursive: true });
  return {
    ...createFakeDeviceServices(),
    files: new NodeFileSystem(dataDirectory),
    cacheFiles: new NodeFileSystem(cacheDirectory),
    sqlConnection: openNodeSqlConnection(join(dataDirectory, 'toolkit.db')),
    computeCrc32: crc32,
    arDevice,
    imageTranscoder: nodeImageTranscoder,
    createLocalizationService: (connection) => new FakeLocalizationService(connection),
    logSink: null,
  };
}
