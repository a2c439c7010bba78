const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Directories without app code, which Metro would otherwise crawl and watch.
const rootPattern = __dirname.replace(/[^\w/]/g, "\\$&");
config.resolver.blockList.push(
  new RegExp(`^${rootPattern}[\\\\/](server|e2e|test-results|dev[\\\\/]\\.state)([\\\\/]|$)`),
);

module.exports = config;
