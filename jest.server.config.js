const { nodeProject } = require("./dev/jest/node-project");

module.exports = {
  ...nodeProject,
  testMatch: ["**/__tests__/**/*.server.test.ts"],
  testTimeout: 120_000,
  globalSetup: "<rootDir>/dev/jest/start-emulators.js",
  globalTeardown: "<rootDir>/dev/jest/stop-emulators.js",
};
