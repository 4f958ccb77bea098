import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MODULE_DIRECTORY, runTool } from './runTool';

function listSourcePaths(extension) {
  return readdirSync(MODULE_DIRECTORY, { recursive: true }).filter(
    (filePath) => filePath.endsWith(extension) && !filePath.includes('build'),
  );
}

test('the Swift sources parse', () => {
  const parseSources = () =>
    runTool('swiftc', ['-frontend', '-parse', ...listSourcePaths('.swift')], {
      cwd: MODULE_DIRECTORY,
    });
  expect(parseSources).not.toThrow();
});

test('the Kotlin sources pass ktlint', () => {
  const lintSources = () => runTool('ktlint', listSourcePaths('.kt'), { cwd: MODULE_DIRECTORY });
  expect(lintSources).not.toThrow();
});

test.each(['.swift', '.kt'])('no %s file force-unwraps a value', (extension) => {
  const offendingPaths = listSourcePaths(extension).filter((filePath) =>
    /[\w)\]]!(?!=)/.test(readFileSync(path.join(MODULE_DIRECTORY, filePath), 'utf8')),
  );
  expect(offendingPaths).toEqual([]);
});
