const { availableParallelism } = require('node:os');

// A zone far from the festival's, so that no rule can lean on the device's clock unnoticed.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  projects: ['<rootDir>/{core,server,app}/jest*.config.js'],
  // Of two cores, Jest would use only one.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 90_000,
};
