const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB unless the build asks for more. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((entry) => entry.key !== KEY),
      { type: 'property', key: KEY, value: String(megabytes) },
    ];
    return gradle;
  });
