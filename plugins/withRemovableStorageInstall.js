const { withAndroidManifest } = require('expo/config-plugins');

/** Lets Android install or move the app to removable storage. Its private data stays internal. */
module.exports = function withRemovableStorageInstall(config) {
    return withAndroidManifest(config, (manifestConfig) => {
        manifestConfig.modResults.manifest.$['android:installLocation'] = 'auto';
        return manifestConfig;
    });
};
