// Lets Node read the root's TypeScript config, as Expo's guide to dynamic configs advises.
require('tsx/cjs');

module.exports = require('../app.config.ts').appConfig('..');
