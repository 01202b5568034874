const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // By name instead of by absolute path, so that checkouts share Metro's transform cache.
  transformer: { asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire' },
});
