const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require("expo/config-plugins");

/** AsyncStorage's default is 6 MB. */
const DATABASE_SIZE_MB = 64;

// The rules of expo-secure-store back up shared preferences only, which omits the records in AsyncStorage.
// These rules back up everything except the token.
const TOKEN_EXCLUSION = '<exclude domain="sharedpref" path="SecureStore.xml" />';
const BACKUP_RULES = [
  {
    manifestAttribute: "android:fullBackupContent",
    resourceName: "backup_rules",
    xml: `<full-backup-content>${TOKEN_EXCLUSION}</full-backup-content>`,
  },
  {
    manifestAttribute: "android:dataExtractionRules",
    resourceName: "data_extraction_rules",
    xml: `<data-extraction-rules>
  <cloud-backup>${TOKEN_EXCLUSION}</cloud-backup>
  <device-transfer>${TOKEN_EXCLUSION}</device-transfer>
</data-extraction-rules>`,
  },
];

function withDatabaseSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
}

function withBackupResources(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(outputDirectory, { recursive: true });
      for (const { resourceName, xml } of BACKUP_RULES) {
        await writeFile(path.join(outputDirectory, `${resourceName}.xml`), xml);
      }
      return modConfig;
    },
  ]);
}

function withBackupAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { manifestAttribute, resourceName } of BACKUP_RULES) {
      application.$[manifestAttribute] = `@xml/${resourceName}`;
    }
    return modConfig;
  });
}

/** Raises AsyncStorage's size limit and excludes the token from Android backups. */
module.exports = function withAndroidStorage(config) {
  return withPlugins(config, [withDatabaseSize, withBackupResources, withBackupAttributes]);
};
