const path = require('node:path');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const { getMetroCacheVersion } = require('../scripts/metro-cache-version');

// Fast Refresh calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const repositoryRoot = path.dirname(__dirname);
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
config.cacheVersion = getMetroCacheVersion();
config.watchFolders = [repositoryRoot];
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]\.(venv|data|mypy_cache|git)[\\/]/,
].flat();

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'global.css'),
  configPath: path.join(repositoryRoot, 'tailwind.config.js'),
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});
