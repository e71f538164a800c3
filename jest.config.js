const shared = {
  roots: ['<rootDir>/src'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest misreads this package's export patterns, and Node does not.
    '^chrono-node/en$': require.resolve('chrono-node/en'),
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
};

const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'gifted-charts-core',
  '@exodus',
];

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/__tests__/**/*.test.tsx'],
  resolver: '<rootDir>/src/testing/jest/resolvePhone.js',
  setupFilesAfterEnv: ['<rootDir>/src/testing/jest/setupPhone.js'],
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      roots: ['<rootDir>/src', '<rootDir>/server'],
      testEnvironment: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
      transformIgnorePatterns: ['node_modules/(?!expo|@expo|@exodus)'],
      setupFilesAfterEnv: ['<rootDir>/src/testing/jest/setupLogic.js'],
    },
    phone('ios'),
    phone('android'),
  ],
};
