const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

function declareNavigationChange(config) {
  const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(
    config.modResults,
  ).$;
  const changes = new Set(attributes['android:configChanges'].split('|'));
  changes.add('navigation');
  attributes['android:configChanges'] = [...changes].join('|');
  return config;
}

/**
 * Connecting a keyboard can change the `navigation` configuration. Unless the
 * activity declares that change, Android recreates it, in the middle of a take.
 */
module.exports = function withAndroidNavigationChange(config) {
  return withAndroidManifest(config, declareNavigationChange);
};
