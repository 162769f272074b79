module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {alias: {'@': './src', '@domain': './domain', '@map': './map/build'}},
    ],
    'react-native-worklets/plugin',
  ],
};
