import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runTool } from '../native/runTool';

export const MAX_BUNDLE_SIZE_BYTES = 5_000_000;

/** Returns the path of each platform's production bundle. Its source map is beside it. */
export function exportBundles(outputDirectory: string): Record<'ios' | 'android', string> {
  runTool('npx', ['expo', 'export', '--source-maps', '--output-dir', outputDirectory]);
  const metadataPath = path.join(outputDirectory, 'metadata.json');
  const { ios, android } = JSON.parse(readFileSync(metadataPath, 'utf8')).fileMetadata;
  return {
    ios: path.join(outputDirectory, ios.bundle),
    android: path.join(outputDirectory, android.bundle),
  };
}
