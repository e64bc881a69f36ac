import { execSync } from 'node:child_process';
import { globSync } from 'node:fs';

import { XML } from 'expo/config-plugins';

import { setUpPrebuild } from './runPrebuild';

const LIBRARY_MANIFESTS =
  'node_modules/{*,@*/*}/{android,ReactAndroid}/src/main/AndroidManifest.xml';

const runPrebuild = setUpPrebuild();

/** Applies `tools:node="remove"` to the npm libraries' permissions, as Gradle's merger does. */
async function listMergedPermissions(appManifest) {
  const libraries = await Promise.all(
    globSync(LIBRARY_MANIFESTS).map((path) => XML.readXMLAsync({ path })),
  );
  const entries = [appManifest, ...libraries.map(({ manifest }) => manifest)].flatMap(
    (manifest) => manifest['uses-permission'] ?? [],
  );
  const collectNames = (selected) => new Set(selected.map(({ $ }) => $['android:name']));
  const removedNames = collectNames(entries.filter(({ $ }) => $['tools:node'] === 'remove'));
  return [...collectNames(entries).difference(removedNames)].sort();
}

describe('the default build', () => {
  let project;
  beforeAll(async () => {
    project = await runPrebuild();
  });

  test('requests only the Android permissions for reminders, haptics and the lock', async () => {
    expect(await listMergedPermissions(project.manifest)).toEqual([
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  test('is installed as "Dose Diary", which names no treatment on the lock screen', () => {
    expect(project.infoPlist.CFBundleDisplayName).toBe('Dose Diary');
    expect(project.androidStrings).toContain('<string name="app_name">Dose Diary</string>');
  });

  test('has the released identifier, so that an update keeps the diary', () => {
    expect(project.buildGradle).toMatch(/applicationId\W+org\.anticoagulantdiary\.app\b/);
    expect(project.xcodeProject).toMatch(/BUNDLE_IDENTIFIER\W+org\.anticoagulantdiary\.app\b/);
  });

  test('disables Android backup', () => {
    expect(project.manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes app storage from %s', (section) => {
    const domains = ['database', 'external', 'file', 'root', 'sharedpref'];
    expect(project.dataExtractionRules[section]).toEqual([
      { exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) },
    ]);
  });

  test('keeps the class names that native error codes are derived from', () => {
    expect(project.proguardRules).toMatch(/^-keep class \* extends .*\.CodedException$/m);
  });

  test('has the time-sensitive entitlement, and none for push or iCloud', () => {
    expect(project.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('gives iOS a reason for Face ID, without which the lock takes only the code', () => {
    expect(project.infoPlist.NSFaceIDUsageDescription).toBe('Face ID unlocks your diary.');
  });

  test('translates the reason for Face ID', () => {
    expect(project.germanInfoPlistStrings).toContain('Face ID entsperrt Ihr Tagebuch.');
  });

  test('declares no iOS background mode', () => {
    expect(project.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('does not expose the iOS documents directory to file sharing', () => {
    expect(project.infoPlist).not.toHaveProperty('UIFileSharingEnabled', true);
  });
});

test('the development build has the INTERNET permission, to reach Metro', async () => {
  const { manifest } = await runPrebuild('development');
  expect(await listMergedPermissions(manifest)).toContain('android.permission.INTERNET');
});

test('iOS autolinking includes the backup exclusion module', () => {
  const { modules } = JSON.parse(
    execSync('npx expo-modules-autolinking resolve --platform apple --json', { stdio: 'pipe' }),
  );
  const classNames = modules.flatMap((linked) => linked.modules).map((module) => module.class);
  expect(classNames).toContain('BackupExclusionModule');
});
