const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const generateFonts = require('./scripts/generateFonts');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');
// Public settings are inlined into modules, so a changed one must miss the cache.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
);

generateFonts();

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
