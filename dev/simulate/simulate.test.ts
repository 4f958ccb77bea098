import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readArchive } from '../../test/support/recording/readArchive';
import { parseCommand } from './parseCommand';
import { runCommand } from './runCommand';

const SAMPLE_PATH = join(__dirname, '../sample/room.zip');

let dataDirectory;
beforeEach(() => (dataDirectory = mkdtempSync(join(tmpdir(), 'simulate-'))));
afterEach(() => rmSync(dataDirectory, { recursive: true }));

function runSimulation(...commandArguments) {
  return runCommand(parseCommand([...commandArguments, '--data-directory', dataDirectory]));
}

function readItemArchive(item) {
  return readArchive(readFileSync(join(dataDirectory, item.filePath)));
}

test('the sample is at most 6 MB', () => {
  expect(statSync(SAMPLE_PATH).size).toBeLessThanOrEqual(6e6);
});

test('record drops no frame, image or IMU sample of its input', async () => {
  const input = await readArchive(readFileSync(SAMPLE_PATH));
  const output = await readItemArchive(await runSimulation('record', '--input', SAMPLE_PATH));
  const { frameTimestampsUs, imageTimestampsUs, gyroscopeTimestampsUs } = input;
  expect(output).toMatchObject({ frameTimestampsUs, imageTimestampsUs, gyroscopeTimestampsUs });
});

test('capture returns the statistics with the item', async () => {
  const item = await runSimulation('capture', '--input', SAMPLE_PATH);
  expect(item.captureStats).toMatchObject({ quality: 'good', trackingLossCount: 1 });
});

test('verify records the results of the fake service', async () => {
  const { events } = await readItemArchive(await runSimulation('verify', '--input', SAMPLE_PATH));
  expect(new Set(events.map((event) => event.result))).toEqual(new Set(['localized', 'not_found']));
});

test('list returns the items of earlier commands', async () => {
  const item = await runSimulation('record', '--input', SAMPLE_PATH);
  expect(await runSimulation('list')).toEqual([item]);
});

test.each([
  [[]],
  [['record', '--data-directory', 'data']],
  [['list', '--data-directory', 'data', '--realtime']],
])('rejects the arguments %j with the usage text', (commandArguments) => {
  expect(() => parseCommand(commandArguments)).toThrow(/^Usage:/);
});
