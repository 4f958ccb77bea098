import { cpSync } from 'node:fs';
import { basename, join } from 'node:path';

import { runProgram } from '../support/runProgram';

const GODOT_PATH = process.env.GODOT_PATH ?? 'godot';
const SOURCE_DIRECTORY = join(__dirname, '../../../editor-plugins/godot');
const DRIVER_DIRECTORY = join(__dirname, 'driver');

/** Copies the example project, adds the test drivers, and registers the scripts' classes. */
export function createGodotProject(projectDirectory: string): void {
  cpSync(SOURCE_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (path) => basename(path) !== '.godot',
  });
  cpSync(DRIVER_DIRECTORY, join(projectDirectory, 'addons/driver'), { recursive: true });
  runHeadless(projectDirectory, ['--script', 'addons/driver/configure_project.gd']);
  runHeadless(projectDirectory, ['--import']);
}

export function runHeadless<Output>(projectDirectory: string, options: string[]): Output[] {
  return runProgram([GODOT_PATH, '--path', projectDirectory, '--headless', ...options]);
}

/** On Linux the window opens on a virtual display, so no desktop is needed. */
export function runWithRenderer<Output>(projectDirectory: string, options: string[]): Output[] {
  const launcher = process.platform === 'linux' ? ['xvfb-run', '--auto-servernum'] : [];
  const godot = [GODOT_PATH, '--path', projectDirectory, '--audio-driver', 'Dummy'];
  return runProgram([...launcher, ...godot, ...options]);
}
