const { nodeProject } = require("./dev/jest/node-project");

module.exports = {
  ...nodeProject,
  testMatch: ["**/__tests__/**/*.server.test.ts"],
  testTimeout: 120_000,
  // They mostly wait for the emulators, so even two cores carry two.
  maxWorkers: 2,
  // Firebase Auth leaves a 30 s timer running after each request.
  forceExit: true,
  globalSetup: "<rootDir>/dev/jest/start-emulators.js",
  globalTeardown: "<rootDir>/dev/jest/stop-emulators.js",
};
