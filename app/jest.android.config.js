module.exports = require('./test/support/jestConfig')('android');
