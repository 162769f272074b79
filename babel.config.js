module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {alias: {'@': './src', '@domain': './domain', '@map': './map/build'}},
    ],
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // The plugin also rewrites `process.env`, so it applies to the release entry alone.
      test: filename => filename === `${__dirname}/index.js`,
      plugins: [['module:react-native-dotenv', {quiet: true}]],
    },
  ],
};
