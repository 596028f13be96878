module.exports = require('./test/support/jestConfig')('ios');
