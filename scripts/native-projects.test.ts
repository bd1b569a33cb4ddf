import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { fromRoot } from './lib/commands.mjs';
import { expoCli, expoEnv, mobileDir } from './lib/expo.mjs';

// What Expo generates from app.config.ts. Generating it takes no native SDK.

const project = mkdtempSync(join(tmpdir(), 'tracker-native-'));
const generated = (file) => readFileSync(join(project, file), 'utf8');
const env = {
  ...process.env,
  ...expoEnv,
  CI: '1',
  API_URL: 'https://sign-in.example.com',
  GOOGLE_MAPS_API_KEY: 'map-key',
  BUILD_NUMBER: '42',
  ANDROID_KEYSTORE_PASSWORD: 'kept-secret',
};
const expo = (...args) =>
  execFileSync(process.execPath, [expoCli, ...args], { cwd: project, env, encoding: 'utf8' });

let config;

beforeAll(() => {
  for (const part of ['package.json', 'app.config.ts', 'plugins', 'assets']) {
    cpSync(join(mobileDir, part), join(project, part), { recursive: true });
  }
  symlinkSync(fromRoot('node_modules'), join(project, 'node_modules'), 'junction');
  config = JSON.parse(expo('config', '--type', 'introspect', '--json'));
  expo('prebuild', '--no-install', '--template', fromRoot('node_modules/expo/template.tgz'));
}, 240_000);

afterAll(() => rmSync(project, { recursive: true }));

test('the service address and the map key come from the environment', () => {
  expect(config.extra).toMatchObject({
    apiUrl: 'https://sign-in.example.com',
    googleMapsKey: 'map-key',
  });
  expect(generated('android/app/src/main/AndroidManifest.xml')).toMatch(
    /geo\.API_KEY" android:value="map-key"/,
  );
  expect(generated('ios/ReactiveDogTracker/AppDelegate.swift')).toContain(
    'provideAPIKey("map-key")',
  );
});

test('both stores get the build number, which must be a whole number', () => {
  expect(generated('android/app/build.gradle')).toContain('versionCode 42');
  expect(config._internal.modResults.ios.infoPlist.CFBundleVersion).toBe('42');
  const options = { cwd: project, env: { ...env, BUILD_NUMBER: '1.2' }, stdio: 'pipe' } as const;
  expect(() => execFileSync(process.execPath, [expoCli, 'config'], options)).toThrow(
    'BUILD_NUMBER must be a whole number',
  );
}, 60_000);

describe('Android', () => {
  const manifest = () => config._internal.modResults.android.manifest.manifest;
  const permissions = (removed) =>
    manifest()
      ['uses-permission'].filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('asks only for what the app uses', () => {
    expect(permissions(false)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('strikes out what its libraries would add', () => {
    expect(permissions(true)).toEqual([
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('gets no other permission from a library’s own manifest', () => {
    const { dependencies } = JSON.parse(generated('package.json'));
    const declared = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((file) => existsSync(join(project, file)))
      .flatMap((file) => [...generated(file).matchAll(/<uses-permission[^>]*name="[^"]*\.(\w+)"/g)])
      .map(([, permission]) => permission);
    const known = [...permissions(false), ...permissions(true)];
    expect(declared.filter((name) => !known.includes(name))).toEqual(['ACCESS_NETWORK_STATE']);
  });

  test('signs a release with the key in the environment, and writes no password down', () => {
    const gradle = generated('android/app/build.gradle');
    expect(gradle.match(/signingConfig[ =]+signingConfigs\.\w+/g)?.at(-1)).toMatch(/release$/);
    expect(gradle).toContain('storePassword = releaseKey.ANDROID_KEYSTORE_PASSWORD');
    expect(gradle + JSON.stringify(config)).not.toContain('kept-secret');
  });

  test('keeps every file out of backups and transfers', () => {
    expect(manifest().application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/no_backup_rules',
    });
    const rules = generated('android/app/src/main/res/xml/no_backup_rules.xml');
    for (const kind of ['cloud-backup', 'device-transfer']) {
      expect(rules.split(kind)[1]).toContain('<exclude domain="file" path="." />');
    }
  });
});

describe('iOS', () => {
  const infoPlist = () => config._internal.modResults.ios.infoPlist;

  test('gives a reason for what the app uses, and for what its libraries only link', () => {
    const reasons = Object.entries(infoPlist()).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringContaining('route of a walk'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('dog’s profile'),
      NSCameraUsageDescription: expect.stringContaining('never asks'),
      NSMotionUsageDescription: expect.stringContaining('never asks'),
    });
    expect(infoPlist().UIBackgroundModes).toEqual(['location']);
  });

  test('has no call in the app that would ask for the camera or motion', () => {
    const askers = /launchCamera|CameraPermission|MotionActivity|useAnimatedSensor/;
    const sources = ['app', 'components', 'hooks', 'lib', 'stores'].flatMap((folder) =>
      readdirSync(join(mobileDir, folder), { recursive: true, encoding: 'utf8' })
        .filter((name) => /\.tsx?$/.test(name))
        .map((name) => join(mobileDir, folder, name)),
    );
    expect(sources.filter((file) => askers.test(readFileSync(file, 'utf8')))).toEqual([]);
  });

  test('excludes the log and the photos from backups before the app starts', () => {
    expect(generated('ios/ReactiveDogTracker/AppDelegate.swift')).toMatch(
      /\["SQLite", "photos"\].*isExcludedFromBackup = true.*startReactNative/s,
    );
  });
});
