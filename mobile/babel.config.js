const onlyUsedPaper = ['react-native-paper/babel', { mappings: require.resolve('./paper-files') }];

module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === 'web');
  return { presets: ['babel-preset-expo'], plugins: web ? [onlyUsedPaper] : [] };
};
