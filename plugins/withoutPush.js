const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always asks for push. Ours are scheduled on the phone. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
