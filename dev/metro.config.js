const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.join(__dirname, "..")] };
