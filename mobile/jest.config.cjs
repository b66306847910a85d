const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@sentry',
  'tamagui',
  '@tamagui',
  'uuid',
  '@noble',
];

function project(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['<rootDir>/test/**/*.test.js?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/support/devices.jsx'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60000 };
