const { getConfig } = require("expo/config");
const path = require("node:path");

const { name, slug, version, orientation, userInterfaceStyle, experiments } = getConfig(
  path.join(__dirname, ".."),
  { skipPlugins: true },
).exp;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  web: { favicon: path.join(__dirname, "..", "assets", "favicon.png") },
};
