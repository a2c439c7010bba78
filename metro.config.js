const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Directories without app code, which Metro would otherwise crawl and watch.
const rootPattern = __dirname.replace(/[^\w/]/g, "\\$&");
config.resolver.blockList.push(
  new RegExp(`^${rootPattern}[\\\\/](server|e2e|test-results|dev[\\\\/]\\.state)([\\\\/]|$)`),
);

// Babel inlines this address, and Metro's cache would otherwise keep that of an earlier build.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? "";

module.exports = config;
