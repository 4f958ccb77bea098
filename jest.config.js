const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const ES_MODULE_PACKAGES = 'destr|flatqueue|geodesy|lucide-react-native|nanoevents|ofetch|ufo|uuid';

/** Extends the preset's Babel transform to `.mjs` files and to packages that ship ES modules. */
function createTransformOptions(preset) {
  return {
    transform: { ...preset.transform, '\\.mjs$': preset.transform[SOURCE_PATTERN] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

function createPhoneProject(platform, preset) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    ...createTransformOptions(preset),
  };
}

function createNodeProject(displayName, directoryPattern) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/${directoryPattern}/**/*.test.ts`],
    setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
    ...createTransformOptions(iosPreset),
  };
}

module.exports = {
  // The first screen test compiles the whole app when the cache is empty.
  testTimeout: 120_000,
  // Jest retains memory after each test file. This restarts its workers, also if there is only one.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('node', '{src,dev,modules,test/integration}'),
    createPhoneProject('ios', iosPreset),
    createPhoneProject('android', androidPreset),
    createNodeProject('e2e', 'test/e2e'),
    createNodeProject('server', 'server'),
    createNodeProject('native', 'test/native'),
    createNodeProject('bundles', 'test/bundles'),
    createNodeProject('godot', 'test/editor-plugins/godot'),
    createNodeProject('unity', 'test/editor-plugins/unity'),
  ],
};
