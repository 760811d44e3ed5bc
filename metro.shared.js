const { getDefaultConfig } = require('expo/metro-config');

/** Metro's settings for either Expo project: the app at the root, or dev/. */
exports.metroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('wasm', 'bin', 'tzjson');
  // A module is then run when it is first used, which keeps other screens' code out of start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
