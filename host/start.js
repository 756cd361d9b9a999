// `npm run host` starts here. Bundling the tool in memory takes half as long as loading its
// TypeScript file by file, and a host runs `check` after every edit.
const path = require("node:path");
const { compileFunction } = require("node:vm");
const { build } = require("esbuild");

build({
  entryPoints: [path.join(__dirname, "cli.ts")],
  bundle: true,
  platform: "node",
  packages: "external",
  write: false,
}).then(({ outputFiles: [bundle] }) =>
  compileFunction(bundle.text, ["require", "__dirname"])(require, __dirname),
);
