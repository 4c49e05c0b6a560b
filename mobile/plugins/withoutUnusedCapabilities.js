const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

function removeFetchMode(config) {
  const modes = config.modResults.UIBackgroundModes;
  config.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
  return config;
}

/**
 * Removes the iOS capabilities that expo-notifications and expo-task-manager always add.
 * Expo applies plugins in reverse order, so this one precedes them in app.json.
 */
module.exports = function withoutUnusedCapabilities(expoConfig) {
  return withInfoPlist(withEntitlementsPlist(expoConfig, removePushEntitlement), removeFetchMode);
};
