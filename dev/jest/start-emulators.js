const { ensureEmulators } = require("../tools/emulators");

module.exports = async () => {
  globalThis.stopEmulators = await ensureEmulators();
};
