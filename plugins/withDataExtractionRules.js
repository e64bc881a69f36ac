const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

async function copyRulesFile(config) {
  const fileName = `${RESOURCE_NAME}.xml`;
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await cp(path.join(__dirname, fileName), path.join(outputDirectory, fileName));
  return config;
}

function setRulesAttribute(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

/** From Android 12, `allowBackup="false"` does not disable device-to-device transfer. */
module.exports = function withDataExtractionRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', copyRulesFile]),
    setRulesAttribute,
  );
};
