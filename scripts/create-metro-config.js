const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Inline requires defer each module until its first use, which keeps launch and each category light.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // The address is inlined at transform time, so a cached transform would keep the previous one.
  config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';
  return config;
};
