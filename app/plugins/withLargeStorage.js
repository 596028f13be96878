const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

// Android caps AsyncStorage at 6 MB; the largest programme is held twice while it is replaced.
module.exports = config =>
  withGradleProperties(config, mod => {
    const others = mod.modResults.filter(entry => entry.key !== KEY);
    return { ...mod, modResults: [...others, { type: 'property', key: KEY, value: '128' }] };
  });
