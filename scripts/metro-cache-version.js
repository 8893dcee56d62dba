/** Metro inlines EXPO_PUBLIC_ values into cached modules, but its cache key ignores them. */
function getMetroCacheVersion() {
  const entries = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return JSON.stringify(entries.sort());
}

module.exports = { getMetroCacheVersion };
