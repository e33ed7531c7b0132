const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = function createMetroConfig(projectRoot, tailwindConfigName) {
  const config = getDefaultConfig(projectRoot);
  // The web build serves the QR decoder itself instead of loading it from a CDN.
  config.resolver.assetExts.push('wasm');
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(projectRoot, tailwindConfigName),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
