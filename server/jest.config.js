module.exports = {
  displayName: 'server',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  transform: { '\\.(ts|m?js)$': '@swc/jest' },
  // Jest cannot require a package that ships only ES modules, so those are compiled too.
  transformIgnorePatterns: ['/node_modules/(?!(content-disposition|cookie)/)'],
};
