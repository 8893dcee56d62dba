const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.venv[\\/]/].flat();

// Without inlineRem a phone draws every rem-based size at 14/16 of the browser's.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
