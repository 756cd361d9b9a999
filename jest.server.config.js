const { nodeProject } = require("./dev/jest/node-project");

module.exports = {
  ...nodeProject,
  testMatch: ["**/__tests__/**/*.server.test.ts"],
  testTimeout: 120_000,
  // They mostly wait for the emulators, so even two cores carry two.
  maxWorkers: 2,
  setupFiles: ["<rootDir>/dev/jest/unref-auth-timers.js"],
  globalSetup: "<rootDir>/dev/jest/start-emulators.js",
  globalTeardown: "<rootDir>/dev/jest/stop-emulators.js",
};
