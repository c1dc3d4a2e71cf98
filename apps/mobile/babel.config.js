module.exports = {
  presets: ['babel-preset-expo'],
  // Metro does not remove unused exports, so this plugin imports only the components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
