const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const { version } = require("../package.json");

const config = getDefaultConfig(__dirname);
// The barcode decoder for browsers.
config.resolver.assetExts.push("wasm");
// Shorter names give most of the gain. Compressing is slow, and would save only another 5%.
config.transformer.minifierConfig.compress = false;

module.exports = {
  ...config,
  // Expo writes the app's version into a module of the web build, and Metro caches that module.
  cacheVersion: version,
  watchFolders: [path.join(__dirname, "..")],
};
