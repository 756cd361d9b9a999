const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const config = getDefaultConfig(__dirname);
// The barcode decoder for browsers.
config.resolver.assetExts.push("wasm");

module.exports = { ...config, watchFolders: [path.join(__dirname, "..")] };
