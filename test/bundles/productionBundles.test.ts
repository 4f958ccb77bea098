import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exportBundles, MAX_BUNDLE_SIZE_BYTES } from './exportBundles';

let outputDirectory;
let bundlePaths;

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'bundles-'));
  bundlePaths = exportBundles(outputDirectory);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the production bundle for %s', (platform) => {
  let bundlePath;
  let sourcePaths;

  beforeAll(() => {
    bundlePath = bundlePaths[platform];
    sourcePaths = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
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
