const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

/** Android limits AsyncStorage to 6 MB by default, which a large catalogue exceeds. */
module.exports = (expoConfig) =>
  withGradleProperties(expoConfig, (config) => {
    config.modResults = [...config.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY];
    return config;
  });
