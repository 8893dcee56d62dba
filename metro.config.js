const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');
const { require: requireTypeScript } = require('tsx/cjs/api');

const { getMetroCacheVersion } = require('./scripts/metro-cache-version');

const { parseApiOrigin } = requireTypeScript('./app/configuration.ts', module.filename);

// Web exports and native builds all load this file, so none of them can embed an insecure address.
try {
  parseApiOrigin(process.env.EXPO_PUBLIC_API_URL);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
config.cacheVersion = getMetroCacheVersion();
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.venv[\\/]/].flat();

module.exports = withNativeWind(config, {
  input: './global.css',
  // Otherwise a build rewrites tsconfig.json.
  disableTypeScriptGeneration: true,
  // Otherwise a phone draws every rem-based size at 14/16 of the browser's.
  inlineRem: 16,
});
