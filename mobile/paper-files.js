// Tells Paper's Babel plugin which file holds each export. Its own list lacks the theme, and one
// unlisted import brings in the whole library.
const paper = require('react-native-paper/lib/mappings.json');

const MD3LightTheme = { path: 'lib/module/styles/themes/v3/LightTheme', name: 'MD3LightTheme' };

module.exports = { ...paper, mappings: { ...paper.mappings, MD3LightTheme } };
