import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import { MODULE_DIRECTORY, runTool } from './runTool';

const SOURCE_DIRECTORY = path.join(MODULE_DIRECTORY, 'android/src/main/java/expo/modules/fieldar');
const PADDING_BYTE = 255;

let classDirectory;

beforeAll(() => {
  classDirectory = mkdtempSync(path.join(tmpdir(), 'kotlin-classes-'));
  runTool('kotlinc', [
    path.join(SOURCE_DIRECTORY, 'FrameClock.kt'),
    path.join(SOURCE_DIRECTORY, 'Nv21Packer.kt'),
    path.join(__dirname, 'KotlinDriver.kt'),
    '-d',
    classDirectory,
  ]);
});

afterAll(() => rmSync(classDirectory, { recursive: true }));

/** Makes all calls in one process, because starting the JVM takes about a second. */
function callKotlin(functionName, argumentLists) {
  const output = runTool(
    'kotlin',
    ['-classpath', classDirectory, 'expo.modules.fieldar.KotlinDriverKt', functionName],
    { input: argumentLists.map((argumentList) => argumentList.join(' ')).join('\n') },
  );
  return output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

describe('packNv21', () => {
  const Y_ROWS = [
    [1, 2, 3, 4],
    [5, 6, 7, 8],
    [9, 10, 11, 12],
    [13, 14, 15, 16],
  ];
  const U_ROWS = [
    [21, 22],
    [23, 24],
  ];
  const V_ROWS = [
    [31, 32],
    [33, 34],
  ];
  const EXPECTED_BYTES = [...Y_ROWS.flat(), 31, 21, 32, 22, 33, 23, 34, 24];

  /** As in Android's planes, nothing follows the last sample of the last row. */
  function createPlane(rows, { rowPadding, pixelStride }) {
    const rowStride = rows[0].length * pixelStride + rowPadding;
    const bytes = [];
    rows.forEach((row, rowIndex) => {
      row.forEach((sample, columnIndex) => {
        bytes[rowIndex * rowStride + columnIndex * pixelStride] = sample;
      });
    });
    return [Array.from(bytes, (byte) => byte ?? PADDING_BYTE), rowStride, pixelStride];
  }

  function createArguments({ yRows, uRows, vRows, rowPadding, pixelStride }) {
    return [
      yRows[0].length,
      yRows.length,
      ...createPlane(yRows, { rowPadding, pixelStride: 1 }),
      ...createPlane(uRows, { rowPadding, pixelStride }),
      ...createPlane(vRows, { rowPadding, pixelStride }),
    ];
  }

  function createRowsArbitrary(columnCount, rowCount) {
    const row = fc.array(fc.nat(254), { minLength: columnCount, maxLength: columnCount });
    return fc.array(row, { minLength: rowCount, maxLength: rowCount });
  }

  test.each([
    ['puts V before U after the Y samples', { rowPadding: 0, pixelStride: 1 }],
    ['skips the padding after each row', { rowPadding: 3, pixelStride: 1 }],
    ['skips the bytes between chroma samples', { rowPadding: 0, pixelStride: 2 }],
  ])('%s', (_title, layout) => {
    const image = { yRows: Y_ROWS, uRows: U_ROWS, vRows: V_ROWS, ...layout };
    expect(callKotlin('packNv21', [createArguments(image)])).toEqual([EXPECTED_BYTES]);
  });

  test('keeps every sample for any size, row stride and pixel stride', () => {
    const chromaLength = fc.integer({ min: 1, max: 12 });
    const imageArbitrary = fc.tuple(chromaLength, chromaLength).chain(([width, height]) =>
      fc.record({
        yRows: createRowsArbitrary(width * 2, height * 2),
        uRows: createRowsArbitrary(width, height),
        vRows: createRowsArbitrary(width, height),
        rowPadding: fc.nat(16),
        pixelStride: fc.integer({ min: 1, max: 3 }),
      }),
    );
    const images = fc.sample(imageArbitrary, 100);
    const expectedResults = images.map(({ yRows, uRows, vRows }) => [
      ...yRows.flat(),
      ...vRows.flat().flatMap((vSample, index) => [vSample, uRows.flat()[index]]),
    ]);

    expect(callKotlin('packNv21', images.map(createArguments))).toEqual(expectedResults);
  });
});

describe('FrameClock', () => {
  function acceptFrames({ framesPerSecond, frameStride }, cameraTimestampsMs) {
    const timestampsNs = cameraTimestampsMs.map((timestampMs) => timestampMs * 1e6);
    return callKotlin('acceptFrame', [[framesPerSecond, frameStride, timestampsNs]])[0];
  }

  test('measures microseconds from the first frame', () => {
    const timestampsUs = acceptFrames({ framesPerSecond: 30, frameStride: 1 }, [9000, 9033, 9067]);
    expect(timestampsUs).toEqual([0, 33_000, 67_000]);
  });

  test('rejects a frame that is not later than the previous one', () => {
    const timestampsUs = acceptFrames({ framesPerSecond: 30, frameStride: 1 }, [9000, 9000, 8967]);
    expect(timestampsUs).toEqual([0, null, null]);
  });

  test('accepts every second frame of a 60 fps camera with a stride of 2', () => {
    const timestampsUs = acceptFrames({ framesPerSecond: 60, frameStride: 2 }, [9000, 9017, 9033]);
    expect(timestampsUs).toEqual([0, null, 33_000]);
  });

  test('accepts every frame when a 60 fps camera slows to 30 fps', () => {
    const timestampsUs = acceptFrames({ framesPerSecond: 60, frameStride: 2 }, [9000, 9033, 9067]);
    expect(timestampsUs).toEqual([0, 33_000, 67_000]);
  });
});

describe('convertToSensorClock', () => {
  const SENSOR_CLOCK_NS = 7_200e9;
  const MONOTONIC_CLOCK_NS = 600e9;
  const LATENCY_NS = 80e6;

  test.each([
    ['keeps a timestamp of the sensor clock', SENSOR_CLOCK_NS],
    ['adds the sleep time to a timestamp of the monotonic clock', MONOTONIC_CLOCK_NS],
  ])('%s', (_title, cameraClockNs) => {
    const [timestampNs] = callKotlin('convertToSensorClock', [
      [cameraClockNs - LATENCY_NS, SENSOR_CLOCK_NS, MONOTONIC_CLOCK_NS],
    ]);
    expect(timestampNs).toBe(SENSOR_CLOCK_NS - LATENCY_NS);
  });
});
