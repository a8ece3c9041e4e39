/** Dependencies that are published as ES modules, Flow or TypeScript. */
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'sonner-native',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      // The Node builds: the React Native ones need XMLHttpRequest and a native WebSocket.
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws'),
    },
    // The preset's transform, plus the React Compiler that the app is built with.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/server/globalSetup.js',
  globalTeardown: '<rootDir>/test/server/globalTeardown.js',
  testTimeout: 60_000,
};
