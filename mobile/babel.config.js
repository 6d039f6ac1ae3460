const onlyUsedPaper = ['react-native-paper/babel', { mappings: require.resolve('./paper-files') }];

module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: ['babel-preset-expo'],
    plugins: web ? [onlyUsedPaper] : [],
    // Metro handles import() itself, and Jest can't.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
