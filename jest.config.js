const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const UNCOMPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@notifee/react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(displayName, preset, testMatch) {
  const { watchPlugins, ...projectOptions } = preset;
  return {
    ...projectOptions,
    displayName,
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The builds for React Native need XMLHttpRequest and WebSocket, which Node lacks.
      '^axios$': require.resolve('axios'),
      '^engine.io-client$': require.resolve('engine.io-client'),
    },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('unit', androidPreset, ['<rootDir>/{src,dev}/**/__tests__/**/*.test.ts?(x)']),
    createProject('android', androidPreset, ['<rootDir>/tests/acceptance/**/*.test.tsx']),
    createProject('ios', iosPreset, ['<rootDir>/tests/acceptance/**/*.test.tsx']),
    { displayName: 'release', roots: ['<rootDir>/tests/release'], transform: {} },
    createProject('benchmarks', androidPreset, ['<rootDir>/benchmarks/**/*.bench.ts?(x)']),
  ],
};
