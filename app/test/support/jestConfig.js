const { join } = require('node:path');

const app = join(__dirname, '../..');
const SHIPPED_AS_MODULES =
  '@?react-native|@?expo|@react-navigation|standard-navigation|@sentry|@gorhom|@shopify|@reduxjs|immer|react-redux|twrnc';

/** The app's Jest project for `ios` or `android`. */
module.exports = platform => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [scripts, [, babelOptions]] = Object.entries(preset.transform).find(
    ([, by]) => by[0] === 'babel-jest',
  );
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: app,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      [scripts]: ['babel-jest', { ...babelOptions, configFile: join(app, 'babel.config.js') }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${SHIPPED_AS_MODULES})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.(png|ttf)$': '<rootDir>/test/fakes/asset.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@gorhom/bottom-sheet$': join(
        require.resolve('@gorhom/bottom-sheet/package.json'),
        '../src',
      ),
      // There is no XMLHttpRequest here, so requests reach the stand-in through Node.
      '^axios$': require.resolve('axios'),
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/installFakes.js',
    ],
  };
};
