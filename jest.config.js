const alias = { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' };

/** `*.test.tsx` drives screens or phone adapters, once as iOS and once as Android. */
const phone = (os) => ({
  displayName: os,
  preset: `jest-expo/${os}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/src/testing/phone/jest-setup.ts'],
  moduleNameMapper: {
    ...alias,
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|sonner-native))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  // The first screen test of a cold run compiles React Native.
  testTimeout: 120_000,
  // By default a two-core machine gets one worker.
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  projects: [
    {
      // `*.test.ts` is plain TypeScript.
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/src'],
      testMatch: ['**/*.test.ts'],
      moduleNameMapper: alias,
    },
    phone('ios'),
    phone('android'),
  ],
};
