module.exports = api => ({
  presets: ['babel-preset-expo'],
  // Paper's plugin imports only the components in use; Jest cannot run `import()` as it is.
  plugins: api.env('test')
    ? ['@babel/plugin-transform-dynamic-import']
    : [['react-native-paper/babel', { mappings: require.resolve('./plugins/paperMappings') }]],
});
