const { createTransformer } = require("babel-jest");

const babel = createTransformer({ caller: { name: "metro", bundler: "jest" } });
const transformed = new Map();

/** Jest caches for each preset, and would otherwise transform React Native once for each. */
module.exports = {
  getCacheKey: babel.getCacheKey,
  process(source, file, options) {
    if (!transformed.has(file)) transformed.set(file, babel.process(source, file, options));
    return transformed.get(file);
  },
};
