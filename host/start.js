// `npm run host` starts here. A bundle loads much faster than the tool's TypeScript does file by
// file, and a host runs `check` after every edit.
const path = require("node:path");
const { bundleTool } = require("./bundle-tool");

bundleTool(path.dirname(__dirname), path.join(__dirname, "cli.ts")).then((tool) =>
  tool(require, __dirname),
);
