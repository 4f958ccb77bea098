import { crc32 } from 'node:zlib';

import { createFakeDeviceServices } from '../../dev/fakes/fakeDeviceServices';
import { FakeLocalizationService } from '../../dev/fakes/FakeLocalizationService';
import { MemoryFileSystem } from '../../dev/fakes/MemoryFileSystem';
import { openNodeSqlConnection } from '../../dev/node/openNodeSqlConnection';
import { ReplayArDevice } from '../../dev/replay/ReplayArDevice';
import type { ReplaySource } from '../../dev/replay/ReplaySource';
import type { Services } from '../../src/core/Services';
import { createWalk } from './createWalk';

export type TestServices = ReturnType<typeof createTestServices>;

/**
 * A fresh installation that does no I/O, so it runs under fake timers. Passing the same services
 * to `openToolkit` again is a relaunch.
 */
export function createTestServices(source: ReplaySource = createWalk(60)) {
  return {
    ...createFakeDeviceServices(),
    files: new MemoryFileSystem(),
    cacheFiles: new MemoryFileSystem(),
    sqlConnection: openNodeSqlConnection(':memory:'),
    computeCrc32: crc32,
    arDevice: new ReplayArDevice(source, { isRealtime: true, isLooping: false }),
    imageTranscoder: { transcodeImage: async (bytes, { size }) => ({ bytes, ...size }) },
    createLocalizationService: (connection) => new FakeLocalizationService(connection),
    logSink: null,
    setKeepAwake: jest.fn(async () => {}),
    playWarningHaptic: jest.fn(async () => {}),
    openAppSettings: jest.fn(async () => {}),
    setUncaughtErrorHandler: jest.fn(),
  } satisfies Services;
}
