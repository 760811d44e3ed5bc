// Lets Node read the root's TypeScript config.
require('tsx/cjs');

const config = require('../app.config.ts').appConfig('..');

// Expo looks for the favicon from the working folder, not from this project.
module.exports = { ...config, web: { ...config.web, favicon: require.resolve(config.web.favicon) } };
