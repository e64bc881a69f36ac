import { execSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

const INPUT_PATHS = ['package.json', 'app.config.ts', 'assets', 'modules', 'plugins'];

/**
 * Gives the calling file a temporary copy of the project. The returned function generates the native
 * projects there. Its calls share Expo's cache of resized icons, which take most of the time.
 */
export function setUpPrebuild() {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  afterAll(() => rmSync(projectRoot, { recursive: true }));
  for (const inputPath of INPUT_PATHS) {
    cpSync(inputPath, path.join(projectRoot, inputPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectRoot, 'node_modules'), 'junction');
  return (appVariant) => runPrebuild(projectRoot, appVariant);
}

/** Returns the parsed configuration of the generated projects. */
async function runPrebuild(projectRoot, appVariant) {
  const readOutput = (pattern) =>
    readFileSync(globSync(path.join(projectRoot, pattern))[0], 'utf8');
  execSync('npm run -s expo -- prebuild --clean --no-install', {
    cwd: projectRoot,
    env: { ...process.env, APP_VARIANT: appVariant },
    stdio: 'pipe',
  });

  const { manifest } = await XML.parseXMLAsync(
    readOutput('android/app/src/main/AndroidManifest.xml'),
  );
  const rules = await XML.parseXMLAsync(
    readOutput('android/app/src/main/res/xml/data_extraction_rules.xml'),
  );
  return {
    manifest,
    dataExtractionRules: rules['data-extraction-rules'],
    androidStrings: readOutput('android/app/src/main/res/values/strings.xml'),
    buildGradle: readOutput('android/app/build.gradle'),
    xcodeProject: readOutput('ios/*.xcodeproj/project.pbxproj'),
    proguardRules: readOutput('android/app/proguard-rules.pro'),
    entitlements: plist.parse(readOutput('ios/*/*.entitlements')),
    germanInfoPlistStrings: readOutput('ios/*/Supporting/de.lproj/InfoPlist.strings'),
    infoPlist: plist.parse(readOutput('ios/*/Info.plist')),
  };
}
