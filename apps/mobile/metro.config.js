const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// libs/ and node_modules/ are outside this project's directory.
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = config;
