// expo-notifications claims Apple's push service, which local notifications do not need.
// Plugins act in reverse order, so this one is listed before it.
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
