const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * Allows `http` for a sync server on a private network. Android cannot limit cleartext traffic to an address range,
 * so the app does: it refuses an `http` server address that is not loopback or private.
 */
module.exports = function withAndroidCleartextTraffic(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$["android:usesCleartextTraffic"] = "true";
    return modConfig;
  });
};
