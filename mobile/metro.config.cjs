const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    // common/ and the hoisted node_modules are outside the project root.
    watchFolders: [path.resolve(__dirname, '..')],
    // Babel inlines the API URL, so a cached transform is valid for one URL only.
    cacheVersion: `api-url:${process.env.CHALKBELL_API_URL}`,
});
