import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from '@expo/plist';
import { preparedWeights } from '@tallyslip/ocr/weights';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { version } from '../../apps/mobile/package.json';
import { APP, expoTool, linkedModules, ROOT } from '../../dev/phone-build';

// Prebuild writes beside the configuration, so it runs on a copy.
const folder = mkdtempSync(join(tmpdir(), 'tallyslip-prebuild-'));
const copy = join(folder, 'app');
const written = (path: string) => readFileSync(join(copy, path), 'utf8');
const installed = (path: string) => readFileSync(join(ROOT, 'node_modules', path), 'utf8');

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(APP, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  await expoTool('cli', ['prebuild', '--no-install'], copy);
});
afterAll(() => rmSync(folder, { recursive: true }));

/** What is left when manifests merge: a removal in the app's own outranks any library. */
function mergedPermissions(manifests: string[]) {
  const tags = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? []);
  const nameIn = (tag: string) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)![1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
  return [...new Set(tags.map(nameIn))].filter((name) => !removed.includes(name)).sort();
}

async function libraryManifests() {
  const { modules } = await linkedModules('android');
  const others = await expoTool('autolinking', ['react-native-config', '-p', 'android', '--json']);
  return [
    ...modules.map((each) => each.packageName),
    ...Object.keys(JSON.parse(others).dependencies),
  ]
    .flatMap((name) => [join(ROOT, 'node_modules', name), join(APP, 'modules', name)])
    .map((library) => join(library, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
}

describe('Android', () => {
  const manifest = (variant = 'main') => written(`android/app/src/${variant}/AndroidManifest.xml`);

  test('a release asks for the camera alone, and a debug build can reach Metro', async () => {
    const shared = [manifest(), ...(await libraryManifests())];
    expect(mergedPermissions([...shared, manifest('release')])).toEqual(['CAMERA']);
    expect(mergedPermissions([...shared, manifest('debug')])).toContain('INTERNET');
  });

  test('nothing goes to a cloud backup or to a new phone', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = written('android/app/src/main/res/xml/data_extraction_rules.xml');
    for (const way of ['cloud-backup', 'device-transfer']) {
      for (const domain of ['root', 'file', 'database', 'sharedpref']) {
        expect(rules.split(way)[1]).toContain(`<exclude domain="${domain}" path="." />`);
      }
    }
  });

  test('the web view reports nothing, and no update is looked for', () => {
    expect(manifest()).toContain('WebView.MetricsOptOut" android:value="true"');
    expect(manifest()).toContain('WebView.EnableSafeBrowsing" android:value="false"');
    expect(manifest()).toContain('updates.ENABLED" android:value="false"');
  });

  test('it starts at Android 10, where the camera needs no storage permission', () => {
    expect(written('android/gradle.properties')).toContain('android.minSdkVersion=29');
  });

  test.each([
    ['image-picker', 'ImagePickerConstants', 'CACHE_DIR_NAME = "ImagePicker"'],
    ['image-picker', 'ImagePickerModule', 'tempFile = createOutputFile(cacheDirectory'],
    ['image-picker', 'ImagePickerModule', 'OnActivityDestroys'],
    ['print', 'PrintModule', 'runningTasks[options] = renderTask'],
  ])('expo-%s has what we rely on in %s: %s', (library, file, code) => {
    const path = `android/src/main/java/expo/modules/${library.replace('-', '')}/${file}.kt`;
    expect(installed(`expo-${library}/${path}`)).toContain(code);
  });

  test('it has its identifier, version and adaptive icon', () => {
    expect(written('android/app/build.gradle')).toContain("applicationId 'app.tallyslip'");
    expect(written('android/app/build.gradle')).toContain(`versionName "${version}"`);
    const icon = written('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');
    expect(icon).toMatch(/<foreground.*<monochrome/s);
  });

  test.each(['detection', 'recognition', 'alphabet'])(
    'its assets hold the %s file',
    async (role) => {
      const bytes = readFileSync(join(copy, 'android/app/src/main/assets/weights', role));
      expect(bytes.equals(await preparedWeights(role))).toBe(true);
    },
  );
});

describe('iOS', () => {
  const parsed = (name: string) => plist.parse(written(`ios/Tallyslip/${name}`));

  test('it explains the camera and the photos, and asks for nothing else', () => {
    const reasons = Object.entries(parsed('Info.plist')).filter(([key]) => /UsageDesc/.test(key));
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('stay on this device'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('stays on this device'),
    });
  });

  test('its documents are not shown in Files, and it has no iCloud entitlement', () => {
    expect(parsed('Info.plist')).not.toHaveProperty('UIFileSharingEnabled');
    expect(parsed('Info.plist')).not.toHaveProperty('LSSupportsOpeningDocumentsInPlace');
    expect(parsed('Tallyslip.entitlements')).toEqual({});
  });

  test('the database is in the folder that we keep out of backups, and the settings stay out', () => {
    expect(installed('expo-sqlite/ios/SQLiteModule.swift')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
    expect(installed('@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm')).toContain(
      'isExcludedFromBackup = @YES',
    );
    expect(parsed('Info.plist')).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
  });

  test('the picker and the share sheet are patched to close before we act on their answer', () => {
    const picker = installed('expo-image-picker/ios/ImagePickerHandler.swift');
    expect(picker.match(/dismiss\(animated: true\) \{ self.handlePickedMedia/g)).toHaveLength(2);
    expect(installed('expo-sharing/ios/SharingModule.swift')).toContain('?.dismiss(');
    expect(existsSync(join(ROOT, 'node_modules/expo-sharing/prebuilds'))).toBe(false);
  });

  test('the privacy manifest declares no tracking, no collection and four reasons', () => {
    const { NSPrivacyAccessedAPITypes: uses, ...rest } = parsed('PrivacyInfo.xcprivacy');
    expect(rest).toEqual({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
    const reasons = uses.flatMap((use) => use.NSPrivacyAccessedAPITypeReasons);
    expect(reasons).toEqual(['C617.1', 'E174.1', 'CA92.1', '35F9.1']);
  });

  test('it has its identifier and version, and the scenes without which iOS 27 stops it', () => {
    expect(written('ios/Tallyslip.xcodeproj/project.pbxproj')).toContain('"app.tallyslip"');
    expect(parsed('Info.plist').CFBundleShortVersionString).toBe(version);
    expect(parsed('Info.plist')).toHaveProperty('UIApplicationSceneManifest');
  });
});

describe.each([
  ['apple', ['file-sharing', 'private-storage', 'source-pages', 'text-recognition']],
  ['android', ['file-sharing', 'source-pages', 'text-recognition']],
] as const)('autolinking for %s', (platform, ours) => {
  test('finds our modules, and builds the patched libraries from their source', async () => {
    const { modules, configuration } = await linkedModules(platform);
    const names = modules.map(({ packageName }) => packageName);
    expect(names.filter((name) => !/^@?expo/.test(name)).sort()).toEqual(ours);
    expect(configuration?.buildFromSource).toEqual(['expo-image-picker', 'expo-print']);
  });
});

test('the picker is patched', () => {
  const source = (path: string) => installed(`expo-image-picker/${path}`);
  expect(source('ios/MediaHandler.swift')).toContain('contains(.livePhotos) && itemProvider');
  expect(
    source('android/src/main/java/expo/modules/imagepicker/contracts/CameraContract.kt'),
  ).toContain('FLAG_GRANT_WRITE_URI_PERMISSION');
});
