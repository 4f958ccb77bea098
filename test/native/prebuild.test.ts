import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

import { MODULE_DIRECTORY, PROJECT_DIRECTORY, runTool } from './runTool';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

let buildDirectory;

beforeAll(() => {
  buildDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'modules', 'plugins']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(buildDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(buildDirectory, 'node_modules'),
  );
  runTool('npx', ['expo', 'prebuild', '--no-install'], { cwd: buildDirectory });
});

afterAll(() => rmSync(buildDirectory, { recursive: true }));

function readBuildFile(filePath) {
  return readFileSync(path.join(buildDirectory, filePath), 'utf8');
}

function listLinkedModules(platform) {
  const commandArguments = [
    'expo-modules-autolinking',
    'resolve',
    '--platform',
    platform,
    '--json',
  ];
  return JSON.parse(runTool('npx', commandArguments, { cwd: buildDirectory })).modules;
}

async function readManifest(projectDirectory) {
  return (await XML.readXMLAsync({ path: path.join(projectDirectory, MANIFEST_PATH) })).manifest;
}

describe('the iOS project', () => {
  const readInfoPlist = () => plist.parse(readBuildFile('ios/ARFieldToolkit/Info.plist'));

  test('links both modules of field-ar', () => {
    expect(
      listLinkedModules('apple').find(({ packageName }) => packageName === 'field-ar'),
    ).toMatchObject({
      pods: [{ podName: 'FieldAr' }],
      modules: [{ class: 'FieldArModule' }, { class: 'FileUtilitiesModule' }],
    });
  });

  test('describes only the permissions that the app uses', () => {
    expect(Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  test('has no default permission text', () => {
    expect(Object.values(readInfoPlist())).not.toContainEqual(
      expect.stringMatching(/Allow \$\(PRODUCT_NAME\)|Expo Dev Launcher/),
    );
  });

  test('supports only upright portrait, which label projection assumes', () => {
    expect(readInfoPlist().UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('adopts the scene life cycle, which Xcode 27 requires', () => {
    expect(readInfoPlist()).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
  });

  test('allows cleartext traffic to no host outside the local network', () => {
    expect(readInfoPlist().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('has a build phase that removes the local network exception', () => {
    expect(readBuildFile('ios/ARFieldToolkit.xcodeproj/project.pbxproj')).toContain(
      'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false',
    );
  });
});

describe('the Android project', () => {
  let appManifest;
  let application;

  beforeAll(async () => {
    appManifest = await readManifest(path.join(buildDirectory, 'android/app'));
    [application] = appManifest.application;
  });

  /** Approximates Gradle's manifest merger, without the manifests of Maven dependencies. */
  async function listMergedPermissions() {
    const libraryManifests = await Promise.all(
      listLinkedModules('android')
        .flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir))
        .filter((directory) => existsSync(path.join(directory, MANIFEST_PATH)))
        .map(readManifest),
    );
    const permissions = new Set();
    for (const manifest of [...libraryManifests, appManifest]) {
      for (const { $: attributes } of manifest['uses-permission'] ?? []) {
        const name = attributes['android:name'].replace('android.permission.', '');
        if (attributes['tools:node'] === 'remove') permissions.delete(name);
        else permissions.add(name);
      }
    }
    return [...permissions].sort();
  }

  test('links both modules of field-ar', () => {
    const { projects } = listLinkedModules('android').find(
      ({ packageName }) => packageName === 'field-ar',
    );
    expect(projects[0].modules.map(({ classifier }) => classifier)).toEqual([
      'expo.modules.fieldar.FieldArModule',
      'expo.modules.fieldar.FileUtilitiesModule',
    ]);
  });

  test('requests only the permissions that the app uses', async () => {
    expect(await listMergedPermissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('declares ARCore as optional', async () => {
    const manifest = await readManifest(path.join(MODULE_DIRECTORY, 'android'));
    expect(manifest.application[0]['meta-data']).toEqual([
      { $: { 'android:name': 'com.google.ar.core', 'android:value': 'optional' } },
    ]);
  });

  test('is locked to portrait', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  test('keeps the portrait lock on the large screens of Android 16', async () => {
    const manifest = await readManifest(path.join(MODULE_DIRECTORY, 'android'));
    expect(manifest.application[0].property[0].$).toEqual({
      'android:name': 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY',
      'android:value': 'true',
    });
  });

  test('forbids cleartext traffic', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
  });

  test('turns cloud backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('transfers only shared preferences to a new phone', async () => {
    const resourcePath = application.$['android:dataExtractionRules'].replace('@', '');
    const rules = await XML.parseXMLAsync(
      readBuildFile(`node_modules/expo-secure-store/android/src/main/res/${resourcePath}.xml`),
    );
    const [{ include }] = rules['data-extraction-rules']['device-transfer'];
    expect(include.map(({ $: attributes }) => attributes.domain)).toEqual(['sharedpref']);
  });
});
