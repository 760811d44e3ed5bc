module.exports = require('./metro.shared').metroConfig(__dirname);
