import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const PACKAGE_DIRECTORY = join(__dirname, '../../../editor-plugins/unity');

/** Lists the files and directories below `subdirectory` whose names end with `suffix`. */
export function listPackagePaths(suffix = '', subdirectory = '') {
  const directory = join(PACKAGE_DIRECTORY, subdirectory);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(suffix))
    .map((path) => join(directory, path));
}
