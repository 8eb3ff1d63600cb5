import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Removes the iOS push entitlement that expo-notifications adds. Mods run in reverse order, so
 * app.json must list this plugin before expo-notifications.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

export default withoutPushEntitlement;
