// Checks the guarantees of docs/privacy.md on the generated native projects and release bundles.
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import notices from '@/screens/settings/notices.json';

import {
  exportBundleSources,
  listExpoModules,
  listNativeDirectories,
  PLATFORMS,
  runPrebuild,
} from './native/expoCli';
import { findPackages } from './native/packages';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const projectDirectory = runPrebuild();
const getPath = (relativePath: string) => path.join(projectDirectory, relativePath);
const readText = (relativePath: string) => readFileSync(getPath(relativePath), 'utf8');

describe('Android project', () => {
  const mainManifestPath = getPath('android/app/src/main/AndroidManifest.xml');
  const libraryManifestPaths = listNativeDirectories('android')
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);

  /** In the manifest merger's order, from the lowest priority to the highest. */
  const getManifestPaths = (buildType: 'debug' | 'release') => [
    ...libraryManifestPaths,
    mainManifestPath,
    getPath(`android/app/src/${buildType}/AndroidManifest.xml`),
  ];

  async function mergePermissions(buildType: 'debug' | 'release'): Promise<string[]> {
    const permissions = new Set<string>();
    for (const manifestPath of getManifestPaths(buildType)) {
      const { manifest } = await readAndroidManifestAsync(manifestPath);
      for (const { $: attributes } of manifest['uses-permission'] ?? []) {
        const name = attributes['android:name'].replace('android.permission.', '');
        if (attributes['tools:node'] === 'remove') permissions.delete(name);
        else permissions.add(name);
      }
    }
    return [...permissions].sort();
  }

  async function readApplicationAttributes() {
    return getMainApplicationOrThrow(await readAndroidManifestAsync(mainManifestPath)).$;
  }

  test('a release has only the permissions in use, and no INTERNET', async () => {
    assert.deepEqual(await mergePermissions('release'), [
      'CAMERA',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('a debug build keeps INTERNET for Metro', async () => {
    assert.ok((await mergePermissions('debug')).includes('INTERNET'));
  });

  test('the storage permissions end at Android 12', () => {
    const manifest = readFileSync(mainManifestPath, 'utf8');
    assert.equal(manifest.match(/_EXTERNAL_STORAGE" android:maxSdkVersion="32"/g)?.length, 2);
  });

  test('no manifest declares a foreground service', () => {
    for (const manifestPath of getManifestPaths('release')) {
      assert.doesNotMatch(readFileSync(manifestPath, 'utf8'), /foregroundServiceType/);
    }
  });

  test('backup is off', async () => {
    assert.equal((await readApplicationAttributes())['android:allowBackup'], 'false');
  });

  test('the manifest names the data extraction rules', async () => {
    const attributes = await readApplicationAttributes();
    assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
  });

  for (const section of ['cloud-backup', 'device-transfer']) {
    test(`${section} excludes the files and the database`, () => {
      const rules = readText('android/app/src/main/res/xml/data_extraction_rules.xml');
      const exclusions = rules.split(section)[1];
      assert.match(exclusions, /<exclude domain="file" path="\."/);
      assert.match(exclusions, /<exclude domain="database" path="\."/);
    });
  }

  test("AsyncStorage's database can grow to 512 MB", () => {
    assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);
  });
});

describe('iOS project', () => {
  const infoPlist = readText('ios/CatMeowDiary/Info.plist');

  test('only the permissions in use have a description', () => {
    assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g)?.sort(), [
      'NSCameraUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test("no permission has a library's default text", () => {
    assert.doesNotMatch(infoPlist, /Allow \$\(PRODUCT_NAME\)/);
  });

  test('there is no background mode', () => {
    assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  });

  test('the documents directory is not shared', () => {
    assert.doesNotMatch(infoPlist, /UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/);
  });

  test('there is no entitlement, such as iCloud or push', () => {
    assert.doesNotMatch(readText('ios/CatMeowDiary/CatMeowDiary.entitlements'), /<key>/);
  });

  test('AsyncStorage keeps its default exclusion from backups', () => {
    assert.doesNotMatch(infoPlist, /RCTAsyncStorageExcludeFromBackup/);
  });

  test('the module that excludes documents from backups is autolinked', () => {
    const backupModule = listExpoModules('ios').find(
      ({ packageName }) => packageName === 'exclude-from-backup',
    );
    assert.deepEqual(backupModule?.appDelegateSubscribers, ['ExcludeFromBackupSubscriber']);
  });
});

for (const platform of PLATFORMS) {
  describe(`${platform} release`, () => {
    const sources = exportBundleSources(platform);

    test('the bundle starts from the native services', () => {
      assert.ok(sources.includes('src/services/native/createNativeServices.ts'));
    });

    test('the bundle has no development or test code', () => {
      const projectSources = sources.filter((source) => !source.includes('node_modules/'));
      const pattern = /^(dev|tests|e2e|benchmarks|scripts)\/|\/mocks\/|\.test\./;
      assert.deepEqual(
        projectSources.filter((source) => pattern.test(source)),
        [],
      );
    });

    test('no over-the-air update module is linked', () => {
      assert.ok(listExpoModules(platform).every((item) => item.packageName !== 'expo-updates'));
    });

    test('each shipped package has a notice (npm run generate:notices)', () => {
      const missingNames = findPackages([...sources, ...listNativeDirectories(platform)])
        .map(({ name }) => name)
        .filter((name) => !notices.some((notice) => notice.name === name));
      assert.deepEqual(missingNames, []);
    });
  });
}
