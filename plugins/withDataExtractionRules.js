const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// From Android 12, `allowBackup: false` no longer prevents device-to-device transfer. The rules that do are a
// resource of modules/privacy, which Gradle merges into the app.
const withDataExtractionRules = (config) =>
    withAndroidManifest(config, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        application.$['android:dataExtractionRules'] = '@xml/oakrise_data_extraction_rules';
        return modConfig;
    });

module.exports = withDataExtractionRules;
