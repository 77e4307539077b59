const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// Release transforms inline this variable, so a cached one would keep the previous address.
config.cacheVersion = process.env.EXPO_PUBLIC_CATALOGUE_URL ?? config.cacheVersion;

module.exports = config;
