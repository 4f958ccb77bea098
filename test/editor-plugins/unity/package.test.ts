import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { runProgram } from '../support/runProgram';
import { listPackagePaths } from './unityPackage';

function readGuid(metaPath: string) {
  return readFileSync(metaPath, 'utf8').match(/^guid: ([0-9a-f]{32})$/m)[1];
}

test('every script, including the engine layer, has valid C# syntax', () => {
  expect(() =>
    runProgram(['mcs', '--parse', '-warnaserror', ...listPackagePaths('.cs')]),
  ).not.toThrow();
});

test('the .meta files correspond to the assets and directories that Unity imports', () => {
  const assetPaths = listPackagePaths().filter((path) => !/^\.|\.meta$|~$/.test(basename(path)));
  expect(listPackagePaths('.meta').sort()).toEqual(assetPaths.map((path) => `${path}.meta`).sort());
});

test('every asset has its own GUID', () => {
  const guids = listPackagePaths('.meta').map(readGuid);
  expect(new Set(guids).size).toBe(guids.length);
});

test.each(['ArReplay.cs', 'ReplayExample.cs'])('the example scene references %s', (script) => {
  const [scenePath] = listPackagePaths('Example.unity');
  const [metaPath] = listPackagePaths(`${script}.meta`);
  expect(readFileSync(scenePath, 'utf8')).toContain(`guid: ${readGuid(metaPath)}`);
});
