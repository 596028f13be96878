const paper = require('react-native-paper/lib/mappings.json');

// Paper's own table lacks its themes, and one unlisted name brings in the whole library.
const MD3DarkTheme = { path: 'lib/module/styles/themes/v3/DarkTheme', name: 'MD3DarkTheme' };

module.exports = { ...paper, mappings: { ...paper.mappings, MD3DarkTheme } };
