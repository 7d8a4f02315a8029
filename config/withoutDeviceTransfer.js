const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const RULES_XML = `<data-extraction-rules><device-transfer>${EXCLUSIONS}</device-transfer></data-extraction-rules>`;

async function writeRulesFile(config) {
  const xmlDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(xmlDirectory, { recursive: true });
  await writeFile(path.join(xmlDirectory, 'data_extraction_rules.xml'), RULES_XML);
  return config;
}

function referenceRulesFile(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** From Android 12, `allowBackup: false` no longer stops the transfer of app data to a new device. */
module.exports = function withoutDeviceTransfer(appConfig) {
  return withAndroidManifest(
    withDangerousMod(appConfig, ['android', writeRulesFile]),
    referenceRulesFile,
  );
};
