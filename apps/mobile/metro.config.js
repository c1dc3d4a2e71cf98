const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// libs/ and node_modules/ are outside this project's directory.
config.watchFolders = [path.resolve(__dirname, '../..')];

// Release builds inline these values, and Metro's cache key does not include them.
const buildSettings = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);
config.cacheVersion += buildSettings.join();

module.exports = config;
