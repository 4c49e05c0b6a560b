const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
// Android's default of 6 MB holds about 10,000 records; a family may have 100,000.
const DATABASE_SIZE_MB = '256';

module.exports = function withStorageSize(expoConfig) {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: DATABASE_SIZE_MB },
    ];
    return config;
  });
};
