const path = require('node:path');

const { port } = require('./stubServerAddress.json');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const ENTRY_PATH = 'test/detox/entry.tsx';
const APK_DIRECTORY = path.join(PROJECT_ROOT, 'android/app/build/outputs/apk');

/** Release builds embed the bundle that ENTRY_FILE names, and need no Metro server. */
const formatBuildCommand = (platform, nativeCommand) =>
  [
    `cd "${PROJECT_ROOT}"`,
    'export APP_VARIANT=detox',
    `npx expo prebuild --platform ${platform}`,
    `cd ${platform}`,
    nativeCommand,
  ].join(' && ');

module.exports = {
  testRunner: { args: { $0: 'jest', config: 'jest.config.js' } },
  configurations: {
    ios: {
      device: { type: 'ios.simulator', device: { type: process.env.IOS_SIMULATOR ?? 'iPhone 17' } },
      app: {
        type: 'ios.app',
        build: formatBuildCommand(
          'ios',
          `ENTRY_FILE="${PROJECT_ROOT}/${ENTRY_PATH}" xcodebuild -workspace DiaryDetox.xcworkspace ` +
            '-scheme DiaryDetox -configuration Release -sdk iphonesimulator -derivedDataPath build',
        ),
        binaryPath: `${PROJECT_ROOT}/ios/build/Build/Products/Release-iphonesimulator/DiaryDetox.app`,
      },
    },
    android: {
      device: { type: 'android.attached', device: { adbName: '.*' } },
      app: {
        type: 'android.apk',
        build: formatBuildCommand(
          'android',
          `ENTRY_FILE=${ENTRY_PATH} ./gradlew :app:assembleRelease :app:assembleAndroidTest`,
        ),
        binaryPath: `${APK_DIRECTORY}/release/app-release.apk`,
        testBinaryPath: `${APK_DIRECTORY}/androidTest/release/app-release-androidTest.apk`,
        reversePorts: [port],
      },
    },
  },
};
