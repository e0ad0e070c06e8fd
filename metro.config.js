const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// React Native's standard import transform gives a smaller bundle than Expo's experimental one.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
