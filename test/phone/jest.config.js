const { join } = require('node:path');

const rootDir = join(__dirname, '../..');
const SCRIPTS = '\\.[jt]sx?$';

function project(preset) {
  const [transformer, options] = preset.transform[SCRIPTS];
  const babel = {
    presets: ['babel-preset-expo'],
    plugins: [require.resolve('./device/require-context')],
  };
  const { watchPlugins, ...settings } = preset;
  return {
    ...settings,
    rootDir,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.phone.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
      // Metro takes their sources too. Their built files do not compile to sound worklets.
      '^(@gorhom/bottom-sheet|react-native-sortables)$': '<rootDir>/node_modules/$1/src',
    },
    transform: { ...preset.transform, [SCRIPTS]: [transformer, { ...options, ...babel }] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@gorhom|p-timeout|'),
    ),
    setupFilesAfterEnv: ['<rootDir>/test/phone/device/install.tsx'],
  };
}

module.exports = {
  rootDir,
  testTimeout: 300_000,
  projects: [
    project(require('jest-expo/ios/jest-preset')),
    project(require('jest-expo/android/jest-preset')),
  ],
};
