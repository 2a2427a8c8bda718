const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications adds the push entitlement, which local reminders do not need. Mods run in reverse order, so
// app.json must list this plugin before expo-notifications.
const withoutPushEntitlement = (config) =>
    withEntitlementsPlist(config, (modConfig) => {
        delete modConfig.modResults['aps-environment'];
        return modConfig;
    });

module.exports = withoutPushEntitlement;
