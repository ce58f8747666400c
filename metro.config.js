const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The transform of a 'use dom' module embeds its absolute path, so checkouts must not share cache entries.
config.cacheVersion = __dirname;

module.exports = config;
