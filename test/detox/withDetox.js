const { cp } = require('node:fs/promises');
const path = require('node:path');

const { withAppBuildGradle, withDangerousMod, withPlugins } = require('expo/config-plugins');

const TEST_CLASS_PATH = 'app/src/androidTest/java/org/anticoagulantdiary/detox/DetoxTest.java';

async function copyTestClass(config) {
  const outputPath = path.join(config.modRequest.platformProjectRoot, TEST_CLASS_PATH);
  await cp(path.join(__dirname, 'DetoxTest.java'), outputPath);
  return config;
}

function applyGradleScript(config) {
  config.modResults.contents += '\napply from: "$rootDir/../test/detox/detox.gradle"\n';
  return config;
}

/** Adds Detox to the Android project. The iOS project needs no change. */
module.exports = function withDetox(config) {
  return withPlugins(config, [
    [withDangerousMod, ['android', copyTestClass]],
    [withAppBuildGradle, applyGradleScript],
    // Detox connects without TLS, and reaches React Native's classes by reflection.
    [
      'expo-build-properties',
      { android: { usesCleartextTraffic: true, enableMinifyInReleaseBuilds: false } },
    ],
  ]);
};
