const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // babel.config.js inlines these, so files cached under other values must not be reused.
  cacheVersion: `${process.env.TIDEWREN_HOST} ${process.env.TIDEWREN_DEV_URL}`,
});
