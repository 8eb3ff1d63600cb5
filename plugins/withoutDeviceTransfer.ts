import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } }));
const RULES = {
  'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } },
};

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (projectConfig) => {
      const { platformProjectRoot } = projectConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
        xml: RULES,
      });
      return projectConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });

/**
 * Keeps history on the device. Since Android 12, `allowBackup: false` stops cloud backups but not
 * the transfer to a new phone.
 */
const withoutDeviceTransfer: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesResource, withRulesAttribute]);

export default withoutDeviceTransfer;
