import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directory = mkdtempSync(join(tmpdir(), 'editor-plugins-'));
let pathCount = 0;

afterAll(() => rmSync(directory, { recursive: true }));

/** Returns an unused path, which is deleted after the current test file. */
export function createTestPath(name: string) {
  return join(directory, `${pathCount++} ${name}`);
}
