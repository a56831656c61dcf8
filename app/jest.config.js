const { join } = require('node:path');

// Far from the network's zone, so that any use of the phone's own shows.
process.env.TZ = 'America/Los_Angeles';

/** Packages that ship ES modules or Flow. */
const UNCOMPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@notifee',
  '@reduxjs',
  '@tanstack',
  'immer',
  'react-redux',
  'unicode-segmenter',
];

const project = (platform, testMatch) => ({
  displayName: platform,
  rootDir: __dirname,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch,
  testPathIgnorePatterns: process.env.TTR_REAL_DATA ? [] : ['\\.real\\.test'],
  setupFilesAfterEnv: ['<rootDir>/test/native-modules.js'],
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { configFile: join(__dirname, 'babel.config.js') },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
});

module.exports = {
  // A first run compiles React Native.
  testTimeout: 400_000,
  projects: [
    project('ios', ['**/*.test.{ts,tsx}']),
    // Only what differs between the platforms runs on both.
    project('android', ['**/*.phone.test.{ts,tsx}']),
  ],
};
