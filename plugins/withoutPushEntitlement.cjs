const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications adds the APNs entitlement. Local notifications need none, and a free Apple account cannot sign it.
// Mods run in reverse order, so this plugin must be listed before expo-notifications.
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
