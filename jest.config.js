const expoPreset = require('jest-expo/jest-preset');

const esModulePackages = ['p-queue', 'p-timeout', 'magvar', 'csv-stringify'];

// Looking Math up through Jest's sandbox makes the ephemeris five times slower.
const sandboxInjectedGlobals = ['Math'];

const nodeProject = {
  testEnvironment: 'node',
  sandboxInjectedGlobals,
  transform: expoPreset.transform,
  transformIgnorePatterns: [`/node_modules/(?!(${esModulePackages.join('|')})/)`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.reference\\.test\\.ts$'],
    },
    {
      ...nodeProject,
      displayName: 'reference',
      testMatch: ['<rootDir>/src/**/*.reference.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['<rootDir>/server/**/*.test.ts'],
    },
    {
      displayName: 'components',
      preset: 'jest-expo',
      sandboxInjectedGlobals,
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '<rootDir>/test/setUpComponents.ts',
      ],
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${[...esModulePackages, '@gorhom'].join('|')}|`),
      ),
    },
  ],
};
