// Bundling takes as long as a whole `check`, so the bundle is kept until one of its files changes.
const fs = require("node:fs");
const path = require("node:path");
const { deserialize, serialize } = require("node:v8");
const { compileFunction } = require("node:vm");

const PARAMETERS = ["require", "__dirname"];

/** Every command loads these, and each has dozens of files. Node loads the other libraries. */
const BUNDLED_LIBRARIES = ["zod", "es-toolkit", "date-fns"];

const changeTimes = (files) =>
  files.map((file) => fs.statSync(file, { throwIfNoEntry: false })?.ctimeMs);

function readKept(cacheFile, entry) {
  try {
    const kept = deserialize(fs.readFileSync(cacheFile));
    const { files, times } = kept;
    const isCurrent = files.includes(entry) && changeTimes(files).join() === times.join();
    return isCurrent ? kept : undefined;
  } catch {
    return undefined;
  }
}

function keep(cacheFile, bundle) {
  try {
    const unfinished = `${cacheFile}.${process.pid}`;
    fs.mkdirSync(path.dirname(cacheFile), { recursive: true });
    fs.writeFileSync(unfinished, serialize(bundle));
    fs.renameSync(unfinished, cacheFile);
  } catch {
    // In a folder that cannot be written to, the tool is bundled at each start.
  }
}

/** `entry` and its imports as a function of `require` and `__dirname`. `root` holds package.json. */
exports.bundleTool = async function bundleTool(root, entry) {
  const cacheFile = path.join(root, ".cache", "host-tool");
  const kept = readKept(cacheFile, entry);
  if (kept) return compileFunction(kept.code, PARAMETERS, { cachedData: kept.cachedData });

  const startedAt = Date.now();
  const { dependencies, devDependencies } = require(path.join(root, "package.json"));
  const libraries = Object.keys({ ...dependencies, ...devDependencies });
  const { outputFiles, metafile } = await require("esbuild").build({
    absWorkingDir: root,
    entryPoints: [entry],
    bundle: true,
    platform: "node",
    external: libraries.filter((name) => !BUNDLED_LIBRARIES.includes(name)),
    minifyWhitespace: true,
    metafile: true,
    write: false,
  });
  const code = outputFiles[0].text;
  const tool = compileFunction(code, PARAMETERS, { produceCachedData: true });
  const files = ["package.json", "tsconfig.json", __filename, ...Object.keys(metafile.inputs)].map(
    (file) => path.resolve(root, file),
  );
  const times = changeTimes(files);
  // A file that was saved during the build may be newer than the bundle.
  if (times.every((time) => time < startedAt))
    keep(cacheFile, { files, times, code, cachedData: tool.cachedData });
  return tool;
};
