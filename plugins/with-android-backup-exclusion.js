const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');
const path = require('node:path');

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

async function writeExtractionRules(config) {
  const exclusions = {
    exclude: STORAGE_DOMAINS.map(domain => ({ $: { domain, path: '.' } })),
  };
  await XML.writeXMLAsync({
    path: path.join(
      config.modRequest.platformProjectRoot,
      `app/src/main/res/xml/${RESOURCE_NAME}.xml`,
    ),
    xml: {
      'data-extraction-rules': {
        'cloud-backup': exclusions,
        'device-transfer': exclusions,
      },
    },
  });
  return config;
}

function declareExtractionRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    config.modResults,
  );
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

/** From Android 12, `allowBackup="false"` does not stop a device transfer. */
module.exports = function withAndroidBackupExclusion(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeExtractionRules]),
    declareExtractionRules,
  );
};
