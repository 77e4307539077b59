const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm', 'beatslate');
// Exports inline this variable, so a cached transform would keep the previous address.
if (process.env.NODE_ENV === 'production') {
    config.cacheVersion = process.env.EXPO_PUBLIC_CATALOGUE_URL ?? config.cacheVersion;
}

module.exports = config;
