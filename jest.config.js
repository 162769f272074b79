const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  'lucide-react-native',
  '@?firebase',
];

const nodeProject = {
  testEnvironment: 'node',
  transform: {'\\.[jt]sx?$': 'babel-jest'},
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/test/{domain,map,scripts}/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'backend',
      testMatch: ['<rootDir>/test/{functions,rules}/**/*.test.ts'],
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/test/{screens,app,native}/**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
      moduleNameMapper: {
        '^@gorhom/bottom-sheet$':
          '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      },
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: [
        `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      ],
    },
  ],
};
