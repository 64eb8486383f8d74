import { NODE_ARGUMENTS } from './tests/helpers/nodeArguments.js';

// Workers are forked with these arguments.
process.execArgv.push(...NODE_ARGUMENTS);

export default {
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/tests/native/*.test.tsx'],
    testEnvironment: '<rootDir>/tests/native/environment.js',
    // Without a Babel preset, the platform presets fail on React Native's Flow syntax.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    // Reading a global is slow in Jest's sandbox, so modules receive the most used ones as arguments.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set', 'String', 'Symbol'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/tests/api/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/native/nativeModules.ts'],
  })),
};
