import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runTool } from '../native/runTool';

const MAX_BUNDLE_SIZE_BYTES = 5_000_000;

let outputDirectory;

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'bundles-'));
  runTool('npx', ['expo', 'export', '--source-maps', '--output-dir', outputDirectory]);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

describe.each(['ios', 'android'])('the production bundle for %s', (platform) => {
  let bundlePath;
  let sourcePaths;

  beforeAll(() => {
    const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
    bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    sourcePaths = readJson(`${bundlePath}.map`).sources;
  });

  test('contains the production services', () => {
    expect(sourcePaths).toContain('/src/platform/createProductionServices.ts');
  });

  test('contains no development, test or server file', () => {
    expect(
      sourcePaths.filter((sourcePath) => /^\/(bench|dev|server|test)\//.test(sourcePath)),
    ).toEqual([]);
  });

  test('is Hermes bytecode', () => {
    expect(path.extname(bundlePath)).toBe('.hbc');
  });

  test('is at most 5 MB', () => {
    expect(statSync(bundlePath).size).toBeLessThanOrEqual(MAX_BUNDLE_SIZE_BYTES);
  });
});
